import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { createRange } from '@/lib/collections';
import { formatTimeOfDay } from '@/lib/dateFormat';
import { createTimeOfDay, parseTimeOfDay, shiftTimeOfDay } from '@/lib/dates';
import { Button, IconButton } from '../Button';
import { Card, Divider } from '../Card';
import { Text } from '../Text';
import { OptionGrid } from './OptionGrid';

const HOURS = createRange(0, 24);
const MINUTES = createRange(0, 12).map((step) => step * 5);

export function TimePicker({ value, onChange, onDone }) {
	const { hours, minutes } = parseTimeOfDay(value);
	return (
		<Card className="gap-1 p-1">
			<OptionGrid
				label="Hour"
				values={HOURS}
				selectedValue={hours}
				formatValue={(hour) => formatTimeOfDay(createTimeOfDay(hour, 0), 'hour')}
				onSelect={(hour) => onChange(createTimeOfDay(hour, minutes))}
			/>
			<Divider />
			<OptionGrid
				label="Minute"
				values={MINUTES}
				selectedValue={minutes}
				formatValue={(minute) => createTimeOfDay(0, minute).slice(2)}
				onSelect={(minute) => onChange(createTimeOfDay(hours, minute))}
			/>
			<Divider />
			<View className="flex-row flex-wrap items-center">
				<IconButton
					label="One minute earlier"
					icon={Minus}
					onPress={() => onChange(shiftTimeOfDay(value, -1))}
				/>
				<Text variant="heading">{formatTimeOfDay(value)}</Text>
				<IconButton
					label="One minute later"
					icon={Plus}
					onPress={() => onChange(shiftTimeOfDay(value, 1))}
				/>
				<Button label="Done" variant="link" className="ml-auto" onPress={onDone} />
			</View>
		</Card>
	);
}
