import { clsx } from 'clsx';
import X from 'lucide-react-native/icons/x';
import { use, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { IconButton } from '../Button';
import { getBorderClassName } from '../Input';
import { Caption, Text } from '../Text';
import { Touchable } from '../Touchable';
import { useAnnouncement } from '../useAnnouncement';
import { FormScrollContext } from './Form';

export function FieldFrame({ label, hint, errorMessage, className, children, ...props }) {
	useAnnouncement(errorMessage);
	return (
		<View className={clsx('gap-1.5', className)} {...props}>
			<Text variant="label" tone="muted" className="px-1">
				{label}
			</Text>
			{children}
			{errorMessage ? (
				<Caption role="alert" tone="danger" className="px-1">
					{errorMessage}
				</Caption>
			) : null}
			{hint && !errorMessage ? <Caption className="px-1">{hint}</Caption> : null}
		</View>
	);
}

/**
 * Connects a control that takes no keyboard focus to the form. `children` is a function of
 * `{ value, onChange, isInvalid }`. A failed submit scrolls to the field instead of focusing it.
 */
export function Field({ name, onValueChange, children, ...frameProps }) {
	const {
		field: { ref, value, onChange },
		fieldState,
	} = useController({ name });
	const scrollRef = use(FormScrollContext);
	const offsetRef = useRef(0);
	useImperativeHandle(ref, () => ({
		focus: () => scrollRef.current?.scrollTo({ y: offsetRef.current }),
	}));

	function changeValue(nextValue) {
		onChange(nextValue);
		onValueChange?.(nextValue);
	}

	function saveOffset(event) {
		offsetRef.current = event.nativeEvent.layout.y;
	}

	return (
		<FieldFrame errorMessage={fieldState.error?.message} onLayout={saveOffset} {...frameProps}>
			{children({ value, onChange: changeValue, isInvalid: fieldState.invalid })}
		</FieldFrame>
	);
}

/** Looks like an input and opens a picker. `text` is falsy when nothing is chosen. */
export function PickerButton({
	label,
	text,
	placeholder,
	leading,
	isActive,
	isInvalid,
	onPress,
	onClear,
	className,
}) {
	function openPicker() {
		Keyboard.dismiss();
		onPress();
	}

	return (
		<View
			className={clsx(
				'flex-row rounded-card border-[1.5px] bg-card',
				getBorderClassName({ isInvalid, isActive }),
				className,
			)}
		>
			<Touchable
				aria-label={`${label}: ${text || placeholder}`}
				aria-expanded={isActive}
				className="shrink grow flex-row items-center gap-2 px-3 py-1.5"
				onPress={openPicker}
			>
				{leading}
				<Text tone={text ? 'default' : 'muted'} className="shrink">
					{text || placeholder}
				</Text>
			</Touchable>
			{onClear && text ? (
				<IconButton
					label={`Clear ${label.toLowerCase()}`}
					icon={X}
					tone="muted"
					size={18}
					onPress={onClear}
				/>
			) : null}
		</View>
	);
}
