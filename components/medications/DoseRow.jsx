import { memo } from 'react';
import { TickRow } from '@/components/today/TickRow';
import { Badge } from '@/components/ui/Badge';
import { Caption } from '@/components/ui/Text';
import { useToday } from '@/context/ClockProvider';
import { formatDose, getScheduleOnDay } from '@/lib/care/courses';
import { createDoseRecord } from '@/lib/care/doses';
import { formatInstantTime, formatTimeOfDay } from '@/lib/dateFormat';

/** Takes one item of `listDoses` as separate props, so that the memo compares them by value. */
export const DoseRow = memo(function DoseRow({
	animal,
	medication,
	day,
	slot,
	time,
	record,
	isOverdue,
}) {
	const today = useToday();
	const name = `${medication.name} for ${animal.name}, ${formatTimeOfDay(time)}`;
	const overdueLabel = isOverdue && (day === today ? 'Overdue' : 'Missed');
	const givenLabel = record && `Given ${formatInstantTime(record.givenAt)}`;
	const isEarlierAmount =
		Boolean(record?.doseAmount) &&
		formatDose(record) !== formatDose(getScheduleOnDay(medication, day));

	return (
		<TickRow
			key={day}
			name={name}
			aria-label={`${name}, ${givenLabel || overdueLabel || 'due'}`}
			record={record}
			createRecord={(givenAt) => createDoseRecord(medication, day, { slot, time }, givenAt)}
			title={formatTimeOfDay(time)}
			detail={isEarlierAmount && `Given as ${formatDose(record)}`}
			trailing={
				isOverdue ? <Badge label={overdueLabel} tone="danger" /> : <Caption>{givenLabel}</Caption>
			}
		/>
	);
});
