import { clsx } from 'clsx';
import { ScrollView, View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `tabs` holds `{ id, label }`. */
export function TabStrip({ tabs, selectedId, onSelect }) {
	return (
		<View className="mb-2 border-b border-raised">
			<ScrollView
				horizontal
				role="tablist"
				showsHorizontalScrollIndicator={false}
				contentContainerClassName="grow px-2.5"
			>
				{tabs.map(({ id, label }) => (
					<Touchable
						key={id}
						role="tab"
						aria-selected={id === selectedId}
						className={clsx(
							'min-w-11 grow items-center justify-center border-b-2 px-[5px]',
							id === selectedId ? 'border-primary' : 'border-transparent',
						)}
						onPress={() => onSelect(id)}
					>
						<Text variant="label" tone={id === selectedId ? 'primary' : 'muted'}>
							{label}
						</Text>
					</Touchable>
				))}
			</ScrollView>
		</View>
	);
}
