import { clsx } from 'clsx';
import { Pressable } from 'react-native';

/** A pressable with the minimum touch size and a pressed state. */
export function Touchable({ className, ...props }) {
	return (
		<Pressable role="button" className={clsx('min-h-11 active:opacity-60', className)} {...props} />
	);
}
