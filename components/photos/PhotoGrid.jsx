import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useOverlays } from '@/components/ui/OverlayHost';
import { Touchable } from '@/components/ui/Touchable';
import { Photo } from './Photo';
import { PhotoViewerSheet } from './PhotoViewerSheet';

export function PhotoGrid({ photoKeys, onRemove }) {
	const { openSheet } = useOverlays();
	if (photoKeys.length === 0) return null;

	return (
		<View className="flex-row flex-wrap gap-2">
			{photoKeys.map((photoKey, index) => (
				<View key={photoKey}>
					<Touchable
						aria-label={`View photo ${index + 1}`}
						onPress={() =>
							openSheet(<PhotoViewerSheet photoKeys={photoKeys} initialIndex={index} />)
						}
					>
						<Photo photoKey={photoKey} size={76} />
					</Touchable>
					{onRemove && (
						<Touchable
							aria-label={`Remove photo ${index + 1}`}
							className="absolute right-0 top-0 w-11 items-end p-1"
							onPress={() => onRemove(photoKey)}
						>
							<View className="rounded-full bg-scrim p-1">
								<Icon as={X} tone="onMedia" size={14} />
							</View>
						</Touchable>
					)}
				</View>
			))}
		</View>
	);
}
