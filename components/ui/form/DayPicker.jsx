import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useToday } from '@/context/ClockProvider';
import { listWeekdays } from '@/device/calendar';
import { createRange } from '@/lib/collections';
import { formatDayAs, formatWeekday } from '@/lib/dateFormat';
import { createDay, getLocalDay, parseDay } from '@/lib/dates';
import { Button, IconButton } from '../Button';
import { Card, Divider } from '../Card';
import { Caption } from '../Text';
import { GridOption, OptionGrid } from './OptionGrid';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const YEAR_OPTION_COUNT = 12;

function WeekdayHeader() {
	return (
		<View aria-hidden className="flex-row py-1">
			{listWeekdays().map((weekday) => (
				<Caption key={weekday} maxFontSizeMultiplier={1.3} className="flex-1 text-center">
					{formatWeekday(weekday, 'shortWeekday')}
				</Caption>
			))}
		</View>
	);
}

function DayCell({ date, state, marking, onPress }) {
	const isToday = state === 'today';
	return (
		<GridOption
			aria-label={formatDayAs(date.dateString, 'fullDate')}
			label={date.day}
			isSelected={Boolean(marking?.selected)}
			className={isToday ? 'w-full border border-primary' : 'w-full'}
			onPress={() => onPress(date)}
		/>
	);
}

/** An inline calendar. Its title opens a choice of year and month, so any day is four taps away. */
export function DayPicker({ value, onChange }) {
	const today = useToday();
	const [{ year, month }, setVisibleMonth] = useState(parseDay(value ?? today));
	const [isChoosingMonth, setIsChoosingMonth] = useState(false);
	const firstDay = createDay(year, month, 1);

	function moveMonth(monthCount) {
		setVisibleMonth(parseDay(getLocalDay(new Date(year, month - 1 + monthCount))));
	}

	function selectMonth(nextMonth) {
		setVisibleMonth({ year, month: nextMonth });
		setIsChoosingMonth(false);
	}

	return (
		<Card className="gap-1 p-1">
			<View className="flex-row justify-between">
				<IconButton label="Previous month" icon={ChevronLeft} onPress={() => moveMonth(-1)} />
				<Button
					label={formatDayAs(firstDay, 'monthYear')}
					aria-label={`${formatDayAs(firstDay, 'monthYear')}, choose year and month`}
					icon={ChevronDown}
					variant="link"
					className="shrink"
					onPress={() => setIsChoosingMonth(!isChoosingMonth)}
				/>
				<IconButton label="Next month" icon={ChevronRight} onPress={() => moveMonth(1)} />
			</View>
			{isChoosingMonth ? (
				<>
					<OptionGrid
						label="Year"
						values={createRange(parseDay(today).year + 2 - YEAR_OPTION_COUNT, YEAR_OPTION_COUNT)}
						selectedValue={year}
						onSelect={(nextYear) => setVisibleMonth({ year: nextYear, month })}
					/>
					<Divider />
					<OptionGrid
						label="Month"
						values={createRange(1, 12)}
						selectedValue={month}
						formatValue={(monthNumber) => formatDayAs(createDay(year, monthNumber, 1), 'month')}
						onSelect={selectMonth}
					/>
				</>
			) : (
				<Calendar
					initialDate={firstDay}
					firstDay={listWeekdays()[0]}
					markedDates={value ? { [value]: { selected: true } } : {}}
					hideExtraDays
					customHeader={WeekdayHeader}
					dayComponent={DayCell}
					theme={CALENDAR_THEME}
					onDayPress={(date) => onChange(date.dateString)}
				/>
			)}
		</Card>
	);
}
