import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function GridOption({ label, isSelected, tone, className, ...props }) {
	return (
		<Touchable
			role="radio"
			aria-checked={isSelected}
			className={clsx(
				'items-center justify-center rounded-card',
				isSelected && 'bg-primary',
				className,
			)}
			{...props}
		>
			<Text variant="label" tone={isSelected ? 'onPrimary' : tone} maxFontSizeMultiplier={1.3}>
				{label}
			</Text>
		</Touchable>
	);
}

export function OptionGrid({ label, values, selectedValue, formatValue = String, onSelect }) {
	return (
		<View role="radiogroup" aria-label={label} className="flex-row flex-wrap">
			{values.map((value) => (
				<GridOption
					key={value}
					label={formatValue(value)}
					isSelected={value === selectedValue}
					className="w-[16.66%]"
					onPress={() => onSelect(value)}
				/>
			))}
		</View>
	);
}
