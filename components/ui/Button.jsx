import { clsx } from 'clsx';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
	primary: { tone: 'onPrimary', surface: 'bg-primary' },
	secondary: { tone: 'primary', surface: 'bg-primary-tint' },
	neutral: { tone: 'default', surface: 'bg-raised' },
	destructive: { tone: 'danger', surface: 'bg-danger-tint' },
	link: { tone: 'primary' },
};

export function Button({ label, icon, variant = 'primary', isBusy = false, className, ...props }) {
	const { tone, surface } = VARIANTS[variant];
	return (
		<Touchable
			disabled={isBusy}
			className={clsx(
				'flex-row items-center justify-center gap-1.5 rounded-card px-3.5 py-2',
				surface,
				className,
			)}
			{...props}
		>
			{isBusy ? <Spinner tone={tone} /> : icon && <Icon as={icon} tone={tone} size={18} />}
			<Text variant="strong" tone={tone} className="shrink text-center">
				{label}
			</Text>
		</Touchable>
	);
}

export function IconButton({ label, icon, tone = 'primary', size = 24, className, ...props }) {
	return (
		<Touchable
			aria-label={label}
			className={clsx('w-11 items-center justify-center', className)}
			{...props}
		>
			<Icon as={icon} tone={tone} size={size} />
		</Touchable>
	);
}
