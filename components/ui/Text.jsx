import { clsx } from 'clsx';
import { Text as NativeText } from 'react-native';
import { TONES } from './tones';

const VARIANTS = {
	display: 'text-[30px] font-bold leading-[36px]',
	title: 'text-[22px] font-bold leading-[28px]',
	heading: 'text-[17px] font-semibold leading-[22px]',
	strong: 'text-[16px] font-medium leading-[22px]',
	body: 'text-[16px] leading-[22px]',
	label: 'text-[14px] font-medium leading-[20px]',
	caption: 'text-[13px] leading-[18px]',
};

export function Text({ variant = 'body', tone = 'default', className, ...props }) {
	return (
		<NativeText
			maxFontSizeMultiplier={2}
			className={clsx(VARIANTS[variant], TONES[tone].text, className)}
			{...props}
		/>
	);
}

export function Caption(props) {
	return <Text variant="caption" tone="muted" {...props} />;
}

export function SectionTitle({ children }) {
	return (
		<Text role="heading" aria-level={2} variant="label" tone="muted" className="px-1 pb-2 pt-3">
			{children}
		</Text>
	);
}
