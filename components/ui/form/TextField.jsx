import { useController } from 'react-hook-form';
import { formatEditableNumber, matchesSearch } from '@/lib/textFormat';
import { Chip, ChipRow } from '../Chip';
import { Input } from '../Input';
import { FieldFrame } from './Field';

/** The `suggestions` that contain the typed text are offered as chips. */
export function TextField({
	name,
	label,
	hint,
	suggestions = [],
	frameClassName,
	onValueChange,
	children,
	...inputProps
}) {
	const {
		field: { ref, value, onChange, onBlur },
		fieldState,
	} = useController({ name });
	const text = typeof value === 'number' ? formatEditableNumber(value) : (value ?? '');
	const matchingSuggestions = suggestions.filter(
		(suggestion) => suggestion !== text && matchesSearch(suggestion, text),
	);

	function changeText(nextText) {
		onChange(nextText);
		onValueChange?.(nextText);
	}

	return (
		<FieldFrame
			label={label}
			hint={hint}
			errorMessage={fieldState.error?.message}
			className={frameClassName}
		>
			<Input
				ref={ref}
				aria-label={label}
				value={text}
				isInvalid={fieldState.invalid}
				onChangeText={changeText}
				onBlur={onBlur}
				{...inputProps}
			/>
			{matchingSuggestions.length > 0 && (
				<ChipRow>
					{matchingSuggestions.map((suggestion) => (
						<Chip key={suggestion} label={suggestion} onPress={() => changeText(suggestion)} />
					))}
				</ChipRow>
			)}
			{children}
		</FieldFrame>
	);
}

/** iOS number pads have no return key; with a `returnKeyType`, React Native adds one above them. */
export function NumberField({ isInteger = false, ...props }) {
	return (
		<TextField
			inputMode={isInteger ? 'numeric' : 'decimal'}
			returnKeyType="done"
			selectTextOnFocus
			{...props}
		/>
	);
}
