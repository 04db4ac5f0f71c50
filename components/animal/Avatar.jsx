import { memo } from 'react';
import { View } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { Face } from '@/components/shell/Face';
import { Caption } from '@/components/ui/Text';
import { pickCoat } from '@/lib/herd/face';

const MAX_ROW_AVATARS = 6;

export const Avatar = memo(function Avatar({ animal, size = 40 }) {
	const face = <Face coat={pickCoat(animal.id)} size={size} />;
	if (!animal.photoKey) return <View>{face}</View>;
	return <Photo photoKey={animal.photoKey} size={size} isRound placeholder={face} />;
});

export function AvatarRow({ animals }) {
	const hiddenCount = animals.length - MAX_ROW_AVATARS;
	return (
		<View className="flex-row flex-wrap items-center gap-1.5">
			{animals.slice(0, MAX_ROW_AVATARS).map((animal) => (
				<Avatar key={animal.id} animal={animal} size={36} />
			))}
			{hiddenCount > 0 && <Caption>+{hiddenCount}</Caption>}
		</View>
	);
}
