import { createRange } from '../collections.js';
import { formatDay } from '../dateFormat.js';
import {
	addDays,
	createTimeOfDay,
	getLocalDay,
	MINUTES_PER_DAY,
	shiftTimeOfDay,
} from '../dates.js';
import { isArchived } from '../herd/animalFacts.js';
import { formatCount, formatNumber } from '../textFormat.js';

// Indexed by doses per day. An earlier start keeps the last dose before midnight.
const FIRST_DOSE_HOURS = { 1: 8, 2: 8, 3: 7, 4: 5, 5: 4, 6: 3 };

export function createEvenlySpacedTimes(dosesPerDay) {
	const firstTime = createTimeOfDay(FIRST_DOSE_HOURS[dosesPerDay], 0);
	return createRange(0, dosesPerDay).map((index) =>
		shiftTimeOfDay(firstTime, (index * MINUTES_PER_DAY) / dosesPerDay),
	);
}

/** Returns `upcoming`, `active` or `finished`. Both ends of the course are inclusive. */
export function getCourseStatus({ startDate, endDate }, day) {
	if (endDate && day > endDate) return 'finished';
	return day < startDate ? 'upcoming' : 'active';
}

/** An archived animal's course ends the day before archiving, so that no dose counts as missed. */
export function limitCourseToAnimal(medication, animal) {
	if (!isArchived(animal)) return medication;
	const lastDay = addDays(animal.statusDate ?? getLocalDay(animal.updatedAt), -1);
	return medication.endDate && medication.endDate < lastDay
		? medication
		: { ...medication, endDate: lastDay };
}

/** Returns the edits that keep the courses that archiving ended from restarting when `animal` returns. */
export function endInterruptedCourses(medications, animal, today) {
	if (animal.statusDate === today) return [];
	return medications
		.map((medication) => limitCourseToAnimal(medication, animal))
		.filter((course, index) => course !== medications[index] && course.startDate <= course.endDate);
}

/** Lists the `{ slot, time }` of a medication or of one of its past schedules. */
export function listSlots({ times, slots }) {
	return times.map((time, index) => ({
		time,
		slot: slots?.length === times.length ? slots[index] : index + 1,
	}));
}

/** Returns the `{ doseAmount, doseUnit, times, slots }` that applied on `day`. */
export function getScheduleOnDay(medication, day) {
	return medication.pastSchedules?.find((schedule) => day <= schedule.lastDay) ?? medication;
}

/** An unchanged or moved time keeps its slot. When the number of doses changes, new times get new slots. */
function assignSlots(previousMedication, times) {
	const previousSlots = listSlots(previousMedication);
	const slotsByTime = new Map(previousSlots.map(({ time, slot }) => [time, slot]));
	const vacatedSlots = previousSlots
		.filter(({ time }) => !times.includes(time))
		.map(({ slot }) => slot);
	const previousHighestSlot = Math.max(
		previousMedication.highestSlot ?? 0,
		...slotsByTime.values(),
	);
	const freeSlots =
		times.length === previousSlots.length
			? vacatedSlots
			: createRange(previousHighestSlot + 1, times.length);

	const slots = times.map((time) => slotsByTime.get(time) ?? freeSlots.shift());
	return { slots, highestSlot: Math.max(previousHighestSlot, ...slots) };
}

/** Completes the form's `fields`. A change of dose or times applies from `today`; past days keep theirs. */
export function reviseMedication(previousMedication, fields, today) {
	const times = [...fields.times].sort();
	if (!previousMedication) return { ...fields, times };

	const { doseAmount, doseUnit, times: previousTimes, slots } = previousMedication;
	const lastDay = addDays(today, -1);
	const isChanged =
		fields.doseAmount !== doseAmount ||
		fields.doseUnit !== doseUnit ||
		times.join() !== previousTimes.join();
	const wasInUse =
		previousMedication.startDate <= lastDay &&
		getScheduleOnDay(previousMedication, lastDay) === previousMedication;
	const pastSchedules = [...(previousMedication.pastSchedules ?? [])];
	if (isChanged && wasInUse)
		pastSchedules.push({ lastDay, doseAmount, doseUnit, times: previousTimes, slots });

	return { ...fields, times, ...assignSlots(previousMedication, times), pastSchedules };
}

/** "0.25 ml", "2 drops" */
export function formatDose({ doseAmount, doseUnit }) {
	const isCountable = doseUnit === 'drop' || doseUnit === 'tablet';
	return isCountable
		? formatCount(doseAmount, doseUnit)
		: `${formatNumber(doseAmount)} ${doseUnit}`;
}

/** "0.25 ml twice a day" */
export function formatDosage(schedule) {
	const doseCount = schedule.times.length;
	return `${formatDose(schedule)} ${{ 1: 'once', 2: 'twice' }[doseCount] ?? `${doseCount} times`} a day`;
}

/** One "Until 6 Jan: 0.25 ml twice a day" for each earlier schedule, newest first. */
export function describePastSchedules(medication, formatLastDay) {
	return (medication.pastSchedules ?? [])
		.map((schedule) => `Until ${formatLastDay(schedule.lastDay)}: ${formatDosage(schedule)}`)
		.reverse();
}

export function formatCoursePeriod({ startDate, endDate }, today) {
	const start = formatDay(startDate, today);
	return endDate ? `${start} to ${formatDay(endDate, today)}` : `From ${start}, ongoing`;
}
