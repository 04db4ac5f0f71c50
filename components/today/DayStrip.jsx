import { clsx } from 'clsx';
import { memo, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createRange } from '@/lib/collections';
import { formatDayAs } from '@/lib/dateFormat';
import { addDays, parseDay } from '@/lib/dates';

export const PAST_DAY_COUNT = 7;

export const DayStrip = memo(function DayStrip({ today, selectedDay, onSelect }) {
	const scrollRef = useRef(null);
	const days = createRange(-PAST_DAY_COUNT, PAST_DAY_COUNT + 1).map((offset) =>
		addDays(today, offset),
	);

	return (
		<View role="radiogroup" aria-label="Day" className="pb-2">
			<ScrollView
				ref={scrollRef}
				horizontal
				showsHorizontalScrollIndicator={false}
				contentContainerClassName="grow px-3.5"
				onContentSizeChange={() => scrollRef.current.scrollToEnd({ animated: false })}
			>
				{days.map((day) => {
					const isSelected = day === selectedDay;
					return (
						<Touchable
							key={day}
							role="radio"
							aria-checked={isSelected}
							aria-label={formatDayAs(day, 'fullDate')}
							className="min-w-11 grow px-0.5"
							onPress={() => onSelect(day)}
						>
							<View
								className={clsx(
									'items-center rounded-card px-1 py-1.5',
									isSelected ? 'bg-primary' : 'bg-card',
								)}
							>
								<Caption tone={isSelected ? 'onPrimary' : 'muted'}>
									{formatDayAs(day, 'shortWeekday')}
								</Caption>
								<Text variant="heading" tone={isSelected ? 'onPrimary' : 'default'}>
									{parseDay(day).dayOfMonth}
								</Text>
							</View>
						</Touchable>
					);
				})}
			</ScrollView>
		</View>
	);
});
