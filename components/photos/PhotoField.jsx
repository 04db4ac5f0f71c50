import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/form/Field';
import { getUserMessage } from '@/lib/errors';
import { PhotoGrid } from './PhotoGrid';
import { usePhotoPicker } from './usePhotoPicker';

/** Edits one key or `null` when `maxCount` is 1, and otherwise a list of keys. */
export function PhotoField({ name, maxCount = 1 }) {
	const { field, fieldState } = useController({ name });
	const photoKeys = [field.value ?? []].flat();
	const changeKeys = (keys) => field.onChange(maxCount === 1 ? (keys[0] ?? null) : keys);
	const { addPhotos, isBusy, error } = usePhotoPicker({
		photoKeys,
		maxCount,
		onChange: changeKeys,
	});
	const buttonProps = { variant: 'secondary', isBusy, className: 'grow' };

	return (
		<FieldFrame
			label={maxCount === 1 ? 'Photo' : `Photos (up to ${maxCount})`}
			errorMessage={error ? getUserMessage(error) : fieldState.error?.message}
		>
			<PhotoGrid
				photoKeys={photoKeys}
				onRemove={(removedKey) => changeKeys(photoKeys.filter((key) => key !== removedKey))}
			/>
			<View className="flex-row flex-wrap gap-2">
				<Button
					label="Take photo"
					icon={Camera}
					onPress={() => addPhotos('camera')}
					{...buttonProps}
				/>
				<Button
					label="Choose photo"
					icon={Images}
					onPress={() => addPhotos('library')}
					{...buttonProps}
				/>
			</View>
		</FieldFrame>
	);
}
