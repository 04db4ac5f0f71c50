import { Image } from 'expo-image';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { usePhoto } from '@/hooks/usePhoto';

export function PhotoViewerSheet({ photoKeys, initialIndex = 0 }) {
	const [index, setIndex] = useState(initialIndex);
	const { uri, isMissing } = usePhoto(photoKeys[index], 'full');
	const photoCount = photoKeys.length;
	const title = photoCount > 1 ? `Photo ${index + 1} of ${photoCount}` : 'Photo';

	return (
		<Sheet title={title}>
			<View className="flex-1 justify-center bg-media">
				{uri ? (
					<Image
						source={{ uri }}
						accessibilityLabel={title}
						cachePolicy="none"
						contentFit="contain"
						style={StyleSheet.absoluteFill}
					/>
				) : null}
				{isMissing && (
					<Text tone="onMedia" className="p-8 text-center">
						This photo is not on this phone yet. It will arrive with the next backup.
					</Text>
				)}
			</View>
			{photoCount > 1 && (
				<View className="flex-row justify-between p-2">
					<IconButton
						label="Previous photo"
						icon={ChevronLeft}
						onPress={() => setIndex((index + photoCount - 1) % photoCount)}
					/>
					<IconButton
						label="Next photo"
						icon={ChevronRight}
						onPress={() => setIndex((index + 1) % photoCount)}
					/>
				</View>
			)}
		</Sheet>
	);
}
