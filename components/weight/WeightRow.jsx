import { memo } from 'react';
import { useRecordActions } from '@/components/records/useRecordActions';
import { MenuButton } from '@/components/ui/MenuButton';
import { Row } from '@/components/ui/Row';
import { Caption } from '@/components/ui/Text';
import { useToday } from '@/context/ClockProvider';
import { useHerd } from '@/context/HerdProvider';
import { formatInstant } from '@/lib/dateFormat';
import { joinDetails } from '@/lib/textFormat';
import { formatWeight, formatWeightChange } from '@/lib/weight/units';
import { WeightSheet } from './WeightSheet';

export const WeightRow = memo(function WeightRow({ entry, previousEntry }) {
	const { weightUnit } = useHerd();
	const { createEditAction, createUndoableDeleteAction } = useRecordActions();
	const weight = formatWeight(entry.grams, weightUnit);
	const time = formatInstant(entry.measuredAt, useToday());
	const editAction = createEditAction(<WeightSheet record={entry} />);

	return (
		<Row
			title={weight}
			detail={joinDetails([time, entry.note])}
			trailing={
				previousEntry && (
					<Caption>{formatWeightChange(entry.grams - previousEntry.grams, weightUnit)}</Caption>
				)
			}
			control={
				<MenuButton
					title={`${weight}, ${time}`}
					actions={[editAction, createUndoableDeleteAction(entry)]}
				/>
			}
			onPress={editAction.onPress}
		/>
	);
});
