import { clsx } from 'clsx';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '../Card';
import { Row } from '../Row';

/** The whole row is the switch, because the platform's own is smaller than a touch target. */
export function SwitchRow({ value, onChange, ...rowProps }) {
	const track = (
		<View
			className={clsx(
				'w-12 rounded-full p-[3px]',
				value ? 'items-end bg-primary' : 'items-start bg-raised',
			)}
		>
			<View
				className={clsx(
					'h-[22px] w-[22px] rounded-full',
					value ? 'bg-primary-foreground' : 'bg-muted-foreground',
				)}
			/>
		</View>
	);
	return (
		<Row
			role="switch"
			aria-checked={value}
			trailing={track}
			onPress={() => onChange(!value)}
			{...rowProps}
		/>
	);
}

export function SwitchField({ name, label, hint }) {
	const { field } = useController({ name });
	return (
		<Card>
			<SwitchRow title={label} detail={hint} value={field.value} onChange={field.onChange} />
		</Card>
	);
}
