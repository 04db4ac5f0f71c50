import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `labels` maps each value to its text. */
export function SegmentedControl({ label, labels, value, onChange, className = 'bg-card' }) {
	return (
		<View role="radiogroup" aria-label={label} className={clsx('flex-row rounded-card', className)}>
			{Object.entries(labels).map(([optionValue, optionLabel]) => {
				const isSelected = optionValue === String(value);
				return (
					<Touchable
						key={optionValue}
						role="radio"
						aria-checked={isSelected}
						className="flex-1 p-1"
						onPress={() => onChange(optionValue)}
					>
						<View
							// Android drops the radius of a view that was flattened while unselected.
							collapsable={false}
							className={clsx('grow justify-center rounded-[7px] px-1', isSelected && 'bg-primary')}
						>
							<Text
								variant="label"
								tone={isSelected ? 'onPrimary' : 'muted'}
								className="text-center"
							>
								{optionLabel}
							</Text>
						</View>
					</Touchable>
				);
			})}
		</View>
	);
}
