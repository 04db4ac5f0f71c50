import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Row';

function Checkmark({ isChecked }) {
	return (
		<View
			className={clsx(
				'h-6 w-6 items-center justify-center rounded-full border-2',
				isChecked ? 'border-primary bg-primary' : 'border-muted-foreground',
			)}
		>
			{isChecked && <Icon as={Check} tone="onPrimary" size={16} />}
		</View>
	);
}

export function CheckboxRow({ isChecked, leading, ...rowProps }) {
	return (
		<Row
			role="checkbox"
			aria-checked={isChecked}
			leading={
				<>
					<Checkmark isChecked={isChecked} />
					{leading}
				</>
			}
			{...rowProps}
		/>
	);
}
