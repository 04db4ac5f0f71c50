import { useState } from 'react';
import { View } from 'react-native';
import { TimeButton } from '@/components/ui/form/DateFields';
import { Field } from '@/components/ui/form/Field';
import { TimePicker } from '@/components/ui/form/TimePicker';

function DoseTimesInput({ value: times, onChange, isInvalid }) {
	const [openIndex, setOpenIndex] = useState(null);

	function changeOpenTime(nextTime) {
		onChange(times.map((time, index) => (index === openIndex ? nextTime : time)));
	}

	return (
		<>
			<View className="flex-row flex-wrap gap-2">
				{times.map((time, index) => (
					<TimeButton
						key={index}
						label={`Dose ${index + 1}`}
						timeOfDay={time}
						isActive={index === openIndex}
						isInvalid={isInvalid}
						className="min-w-[45%] grow"
						onPress={() => setOpenIndex(index === openIndex ? null : index)}
					/>
				))}
			</View>
			{times[openIndex] ? (
				<TimePicker
					value={times[openIndex]}
					onChange={changeOpenTime}
					onDone={() => setOpenIndex(null)}
				/>
			) : null}
		</>
	);
}

export function DoseTimesField() {
	return (
		<Field name="times" label="Times">
			{(control) => <DoseTimesInput {...control} />}
		</Field>
	);
}
