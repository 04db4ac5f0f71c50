import { Image } from 'expo-image';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageIcon from 'lucide-react-native/icons/image';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Caption } from '@/components/ui/Text';
import { CARD_RADIUS } from '@/constants/layout';
import { usePhoto } from '@/hooks/usePhoto';

function PendingUploadBadge({ isCompact }) {
	if (isCompact) {
		return (
			<View
				accessible
				role="img"
				aria-label="Pending upload"
				className="absolute -bottom-0.5 -right-0.5 rounded-full bg-scrim p-1"
			>
				<Icon as={CloudUpload} tone="onMedia" size={12} />
			</View>
		);
	}
	return (
		<View className="absolute inset-x-0 bottom-0 rounded-b-card bg-scrim px-1">
			<Caption tone="onMedia" maxFontSizeMultiplier={1} className="text-center">
				Pending upload
			</Caption>
		</View>
	);
}

/** A thumbnail. `placeholder` shows until the file is on this phone. */
export function Photo({ photoKey, size, isRound = false, placeholder = <Icon as={ImageIcon} /> }) {
	const { uri, isMissing, isPendingUpload } = usePhoto(photoKey, 'thumbnail');
	const style = { width: size, height: size, borderRadius: isRound ? size / 2 : CARD_RADIUS };
	return (
		<View className="items-center justify-center bg-raised" style={style}>
			{uri ? (
				<Image source={{ uri }} accessibilityLabel="" cachePolicy="memory" style={style} />
			) : (
				isMissing && placeholder
			)}
			{isPendingUpload && <PendingUploadBadge isCompact={isRound} />}
		</View>
	);
}
