import CalendarIcon from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { View } from 'react-native';
import { useToday } from '@/context/ClockProvider';
import { formatRelativeDay, formatTimeOfDay } from '@/lib/dateFormat';
import { createLocalDate, getLocalDay, getLocalTimeOfDay } from '@/lib/dates';
import { Icon } from '../Icon';
import { DayPicker } from './DayPicker';
import { Field, PickerButton } from './Field';
import { TimePicker } from './TimePicker';

const DEFAULT_TIME_OF_DAY = '09:00';

function DayButton({ day, ...props }) {
	const today = useToday();
	return (
		<PickerButton
			text={day && formatRelativeDay(day, today)}
			leading={<Icon as={CalendarIcon} tone="primary" />}
			{...props}
		/>
	);
}

export function TimeButton({ timeOfDay, ...props }) {
	return (
		<PickerButton
			text={timeOfDay && formatTimeOfDay(timeOfDay)}
			leading={<Icon as={Clock} tone="primary" />}
			{...props}
		/>
	);
}

/** A calendar day. With a `placeholder` the field is optional and can be cleared. */
export function DayField({ placeholder, ...fieldProps }) {
	const [isOpen, setIsOpen] = useState(false);

	function renderControl({ value, onChange, isInvalid }) {
		function selectDay(day) {
			onChange(day);
			setIsOpen(false);
		}
		return (
			<>
				<DayButton
					label={fieldProps.label}
					day={value}
					placeholder={placeholder}
					isActive={isOpen}
					isInvalid={isInvalid}
					onPress={() => setIsOpen(!isOpen)}
					onClear={placeholder && (() => selectDay(null))}
				/>
				{isOpen && <DayPicker value={value} onChange={selectDay} />}
			</>
		);
	}

	return <Field {...fieldProps}>{renderControl}</Field>;
}

/** A time of day. With a `placeholder` the field is optional and can be cleared. */
export function TimeField({ placeholder, ...fieldProps }) {
	const [isOpen, setIsOpen] = useState(false);

	function renderControl({ value, onChange, isInvalid }) {
		const isActive = isOpen && Boolean(value);
		function togglePicker() {
			if (!value) onChange(DEFAULT_TIME_OF_DAY);
			setIsOpen(!isActive);
		}
		return (
			<>
				<TimeButton
					label={fieldProps.label}
					timeOfDay={value}
					placeholder={placeholder}
					isActive={isActive}
					isInvalid={isInvalid}
					onPress={togglePicker}
					onClear={placeholder && (() => onChange(null))}
				/>
				{isActive && <TimePicker value={value} onChange={onChange} onDone={togglePicker} />}
			</>
		);
	}

	return <Field {...fieldProps}>{renderControl}</Field>;
}

/** Edits the ISO instant `value` as a local day and a time of day. */
export function InstantInput({ value, onChange, isInvalid }) {
	const [openPicker, setOpenPicker] = useState(null);
	const day = getLocalDay(value);
	const timeOfDay = getLocalTimeOfDay(value);

	function getButtonProps(picker) {
		const isActive = openPicker === picker;
		return {
			isActive,
			isInvalid,
			className: 'grow',
			onPress: () => setOpenPicker(isActive ? null : picker),
		};
	}

	function selectDay(nextDay) {
		onChange(createLocalDate(nextDay, timeOfDay).toISOString());
		setOpenPicker(null);
	}

	return (
		<>
			<View className="flex-row flex-wrap gap-2">
				<DayButton label="Date" day={day} {...getButtonProps('day')} />
				<TimeButton label="Time" timeOfDay={timeOfDay} {...getButtonProps('time')} />
			</View>
			{openPicker === 'day' && <DayPicker value={day} onChange={selectDay} />}
			{openPicker === 'time' && (
				<TimePicker
					value={timeOfDay}
					onChange={(nextTime) => onChange(createLocalDate(day, nextTime).toISOString())}
					onDone={() => setOpenPicker(null)}
				/>
			)}
		</>
	);
}

export function InstantField(fieldProps) {
	return <Field {...fieldProps}>{(control) => <InstantInput {...control} />}</Field>;
}
