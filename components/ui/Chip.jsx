import { clsx } from 'clsx';
import { ScrollView, View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A radio button when `isSelected` is defined, and otherwise a plain button. */
export function Chip({ label, isSelected, ...props }) {
	return (
		<Touchable
			role={isSelected === undefined ? 'button' : 'radio'}
			aria-checked={isSelected}
			className="justify-center"
			{...props}
		>
			<View className={clsx('rounded-full px-3.5 py-2', isSelected ? 'bg-primary' : 'bg-card')}>
				<Text variant="label" tone={isSelected ? 'onPrimary' : 'default'}>
					{label}
				</Text>
			</View>
		</Touchable>
	);
}

/** Scrolls through the screen's 16 px gutters. `pinnedChip` stays in view at the end. */
export function ChipRow({ pinnedChip, children }) {
	return (
		<View className="-mx-4 flex-row">
			<ScrollView
				horizontal
				keyboardShouldPersistTaps="handled"
				showsHorizontalScrollIndicator={false}
				contentContainerClassName="gap-2 px-4"
			>
				{children}
			</ScrollView>
			{pinnedChip && <View className="border-l border-raised pl-2 pr-4">{pinnedChip}</View>}
		</View>
	);
}
