import { Chip, ChipRow } from '@/components/ui/Chip';

/** `filters` is the result of `listGroupFilters`. */
export function GroupFilterChips({ filters, selectedId, onSelect, children }) {
	return (
		<ChipRow pinnedChip={children}>
			{filters.map(({ id, name, animals }) => (
				<Chip
					key={id}
					label={`${name} ${animals.length}`}
					isSelected={id === selectedId}
					onPress={() => onSelect(id)}
				/>
			))}
		</ChipRow>
	);
}
