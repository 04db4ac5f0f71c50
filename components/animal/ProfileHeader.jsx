import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { PhotoViewerSheet } from '@/components/photos/PhotoViewerSheet';
import { Icon } from '@/components/ui/Icon';
import { useOverlays } from '@/components/ui/OverlayHost';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/context/ClockProvider';
import { useHerd } from '@/context/HerdProvider';
import { formatArchiveStatus, formatKeyFacts } from '@/lib/herd/animalFacts';
import { joinDetails } from '@/lib/textFormat';
import { AboutSheet } from './AboutSheet';
import { Avatar } from './Avatar';

export function ProfileHeader({ animal }) {
	const herd = useHerd();
	const today = useToday();
	const { openSheet } = useOverlays();
	const avatar = <Avatar animal={animal} size={68} />;

	return (
		<View className="flex-row items-center gap-3 px-4 pb-1">
			{animal.photoKey ? (
				<Touchable
					aria-label="View photo"
					onPress={() => openSheet(<PhotoViewerSheet photoKeys={[animal.photoKey]} />)}
				>
					{avatar}
				</Touchable>
			) : (
				avatar
			)}
			<Touchable
				accessibilityHint="Shows all details"
				className="flex-1 flex-row items-center"
				onPress={() => openSheet(<AboutSheet animal={animal} />)}
			>
				<View className="flex-1">
					<Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.3}>
						{animal.name}
					</Text>
					<Caption numberOfLines={2}>
						{joinDetails([formatArchiveStatus(animal, today), formatKeyFacts(animal, herd, today)])}
					</Caption>
				</View>
				<Icon as={ChevronRight} />
			</Touchable>
		</View>
	);
}
