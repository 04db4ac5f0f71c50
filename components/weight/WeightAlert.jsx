import { clsx } from 'clsx';
import Eye from 'lucide-react-native/icons/eye';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Caption } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { useToday } from '@/context/ClockProvider';
import { useHerd } from '@/context/HerdProvider';
import { describeAlert } from '@/lib/weight/alertText';

export const ALERT_STYLES = {
	urgent: { tone: 'danger', icon: OctagonAlert },
	warning: { tone: 'warning', icon: TriangleAlert },
	note: { tone: 'muted', icon: Eye },
};

export function useAlertText(alert) {
	return describeAlert(alert, useHerd().weightUnit, useToday());
}

/** The banner, or the watch note. */
export function WeightAlertNotice({ alert }) {
	const { name, title, message } = useAlertText(alert);
	const label = [name, title, message].filter(Boolean).join('. ');
	return (
		<Notice
			accessible
			role={title ? 'alert' : 'note'}
			aria-label={label}
			title={title}
			message={message}
			{...ALERT_STYLES[alert.level]}
		/>
	);
}

export function WeightAlertStrip({ alert }) {
	const { name, shortMessage } = useAlertText(alert);
	const { tone, icon } = ALERT_STYLES[alert.level];
	return (
		<View
			role="note"
			aria-label={`${name}. ${shortMessage}`}
			className={clsx('flex-row items-center gap-1.5 rounded-md px-2.5 py-1.5', TONES[tone].tint)}
		>
			<Icon as={icon} tone={tone} size={15} />
			<Caption tone={tone} className="flex-1">
				{shortMessage}
			</Caption>
		</View>
	);
}
