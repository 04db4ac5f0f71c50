import { clsx } from 'clsx';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { Icon } from './Icon';
import { useSheet } from './OverlayHost';
import { Text } from './Text';
import { usePalette } from './usePalette';

export function getBorderClassName({ isInvalid, isActive }) {
	if (isInvalid) return 'border-danger';
	return isActive ? 'border-primary' : 'border-raised';
}

/** Takes the focus when `autoFocus` is truthy, and again whenever it changes to another truthy value. */
export function Input({
	ref,
	autoFocus,
	icon,
	suffix,
	isInvalid,
	className = 'text-[16px]',
	onFocus,
	onBlur,
	...props
}) {
	const palette = usePalette();
	const [isFocused, setIsFocused] = useState(false);
	const inputRef = useRef(null);
	const canFocus = useSheet()?.canFocus ?? true;
	useImperativeHandle(ref, () => inputRef.current);

	useEffect(() => {
		if (autoFocus && canFocus) inputRef.current.focus();
	}, [autoFocus, canFocus]);

	function handleFocus() {
		setIsFocused(true);
		onFocus?.();
	}

	function handleBlur() {
		setIsFocused(false);
		onBlur?.();
	}

	return (
		<View
			className={clsx(
				'flex-row items-center gap-2 rounded-card border-[1.5px] bg-card px-3',
				getBorderClassName({ isInvalid, isActive: isFocused }),
			)}
		>
			{icon && <Icon as={icon} />}
			<TextInput
				ref={inputRef}
				autoFocus={Boolean(autoFocus) && canFocus}
				aria-invalid={isInvalid}
				maxFontSizeMultiplier={2}
				placeholderTextColor={palette.mutedForeground}

				textAlignVertical={props.multiline ? 'top' : 'center'}
				className={clsx(
					'min-w-0 flex-1 py-2.5 text-foreground web:outline-none',
					props.multiline ? 'min-h-24' : 'min-h-11',
					className,
				)}
				onFocus={handleFocus}
				onBlur={handleBlur}
				{...props}
			/>
			{suffix ? <Text tone="muted">{suffix}</Text> : null}
		</View>
	);
}

export function SearchInput({ label, ...props }) {
	return (
		<Input
			aria-label={label}
			placeholder={label}
			icon={Search}
			autoCorrect={false}
			returnKeyType="search"
			{...props}
		/>
	);
}
