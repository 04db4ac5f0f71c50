import { memo, useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/animal/Avatar';
import { Input } from '@/components/ui/Input';
import { Row } from '@/components/ui/Row';
import { useToday } from '@/context/ClockProvider';
import { useHerd } from '@/context/HerdProvider';
import { useRecentWeightSummary } from '@/hooks/useWeightSummary';
import { convertReading, describeReading } from '@/lib/weight/weighIn';

const HINT_TONES = { neutral: 'muted', warning: 'warning', urgent: 'danger' };

/** Takes the focus whenever `focusRequest` becomes a new object. */
export const WeighInRow = memo(function WeighInRow({
	animal,
	index,
	reading,
	measuredAt,
	isLast,
	focusRequest,
	onChangeText,
	onNext,
}) {
	const { weightUnit } = useHerd();
	const today = useToday();
	const summary = useRecentWeightSummary(animal.id);
	const [isTyping, setIsTyping] = useState(false);

	const entry = reading?.text.trim() ? convertReading(animal.id, reading, measuredAt) : null;
	const unit = entry ? reading.unit : weightUnit;
	const isComplete = !isTyping || Boolean(focusRequest?.isInvalid);
	const hint =
		summary && describeReading({ storedEntries: summary.entries, entry, isComplete, unit, today });

	function changeText(text) {
		setIsTyping(true);
		onChangeText(animal.id, text, unit);
	}

	const input = (
		<View className="w-[36%] max-w-36">
			<Input
				aria-label={`Weight of ${animal.name}`}
				value={reading?.text ?? ''}
				suffix={unit}
				isInvalid={isComplete && entry?.grams === null}
				autoFocus={focusRequest}
				inputMode="decimal"
				returnKeyType={isLast ? 'done' : 'next'}
				submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
				className="text-right text-[20px]"
				onChangeText={changeText}
				onBlur={() => setIsTyping(false)}
				onSubmitEditing={() => onNext(index)}
			/>
		</View>
	);

	return (
		<Row
			leading={<Avatar animal={animal} />}
			title={animal.name}
			detail={hint?.text}
			detailTone={HINT_TONES[hint?.level]}
			trailing={input}
		/>
	);
});
