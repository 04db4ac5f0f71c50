import { sortByKey } from '../collections.js';
import {
	addDays,
	countDaysBetween,
	createLocalDate,
	getLocalDay,
	getLocalTimeOfDay,
	shiftTimeOfDay,
} from '../dates.js';
import { formatCount, formatNumber } from '../textFormat.js';
import { getCourseStatus, getScheduleOnDay, listSlots } from './courses.js';

const EARLY_DOSE_MINUTES = 180;

/** Derived, so that two phones that tick the same dose write the same record. */
function createDoseRecordId(medicationId, day, slot) {
	return `${medicationId}:${day}:${slot}`;
}

export function createDoseRecord(medication, day, { slot, time }, givenAt) {
	const { doseAmount, doseUnit } = getScheduleOnDay(medication, day);
	const medicationId = medication.id;
	return {
		type: 'doseRecord',
		id: createDoseRecordId(medicationId, day, slot),
		medicationId,
		date: day,
		slot,
		time,
		givenAt,
		doseAmount,
		doseUnit,
	};
}

/** Picks the last dose that was due by about `time`, or else the first. */
function findReplacedIndex(dueDoses, time) {
	const latestTime = shiftTimeOfDay(time, EARLY_DOSE_MINUTES);
	return Math.max(
		0,
		dueDoses.findLastIndex((dose) => dose.time <= latestTime),
	);
}

/**
 * Lists the `{ slot, time, record, isOverdue }` of `medication` on `day`, in time order. A given dose
 * keeps the time that it was given for. If the schedule has since lost that slot, the dose replaces a
 * scheduled one, so that the day never asks for more doses than were prescribed.
 */
export function listDoses(medication, day, doseRecords, currentTime) {
	const slots =
		getCourseStatus(medication, day) === 'active'
			? listSlots(getScheduleOnDay(medication, day))
			: [];
	const findSlot = (doses, slot) => doses.find((dose) => dose.slot === slot);

	const givenDoses = doseRecords
		.filter((record) => record.medicationId === medication.id && record.date === day)
		.map((record) => ({
			slot: record.slot,
			time: record.time ?? findSlot(slots, record.slot)?.time ?? getLocalTimeOfDay(record.givenAt),
			record,
			isOverdue: false,
		}));
	const dueDoses = slots
		.filter(({ slot }) => !findSlot(givenDoses, slot))
		.map(({ slot, time }) => ({
			slot,
			time,
			record: null,
			isOverdue: createLocalDate(day, time) < currentTime,
		}));
	for (const { slot, time } of givenDoses) {
		if (!findSlot(slots, slot)) dueDoses.splice(findReplacedIndex(dueDoses, time), 1);
	}
	return sortByKey([...givenDoses, ...dueDoses], (dose) => dose.time);
}

/** Splits the course's days before `today` by schedule, as `{ from, before, dosesPerDay }`. */
export function listElapsedPeriods(medication, today) {
	const { startDate, endDate } = medication;
	const elapsedEnd = endDate && endDate < today ? addDays(endDate, 1) : today;
	const periods = [];
	for (const { lastDay, times } of [...(medication.pastSchedules ?? []), medication]) {
		const from = periods.at(-1)?.before ?? startDate;
		const before = lastDay && lastDay < elapsedEnd ? addDays(lastDay, 1) : elapsedEnd;
		if (from < before) periods.push({ from, before, dosesPerDay: times.length });
	}
	return periods;
}

/** `elapsedGivenCount` counts the doses recorded within `listElapsedPeriods`. */
export function countMissedDoses(medication, { elapsedGivenCount, todayRecords }, currentTime) {
	const today = getLocalDay(currentTime);
	const scheduledCount = listElapsedPeriods(medication, today).reduce(
		(total, { from, before, dosesPerDay }) => total + countDaysBetween(from, before) * dosesPerDay,
		0,
	);
	const overdueDoses = listDoses(medication, today, todayRecords, currentTime).filter(
		(dose) => dose.isOverdue,
	);
	return Math.max(0, scheduledCount - elapsedGivenCount) + overdueDoses.length;
}

/** "1 of 2 done", for doses or tasks, which are done when they have a `record`. */
export function formatProgress(items) {
	return `${items.filter((item) => item.record).length} of ${items.length} done`;
}

/** "9 doses given · 1 missed" */
export function formatCourseTotals(medication, history, currentTime) {
	return `${formatCount(history.givenCount, 'dose')} given · ${formatNumber(countMissedDoses(medication, history, currentTime))} missed`;
}
