import Check from 'lucide-react-native/icons/check';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { RecordCard } from '@/components/records/RecordCard';
import { RecordList } from '@/components/records/RecordList';
import { useRecordActions } from '@/components/records/useRecordActions';
import { VetDisclaimer } from '@/components/shell/VetDisclaimer';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Caption, Text } from '@/components/ui/Text';
import { runAction } from '@/components/ui/toast';
import { HEALTH_CATEGORY_LABELS, SEVERITY_LABELS } from '@/constants/options';
import { useToday } from '@/context/ClockProvider';
import { useRecords } from '@/hooks/useStoreQuery';
import { sortByKey } from '@/lib/collections';
import { formatInstant } from '@/lib/dateFormat';
import { HealthLogSheet } from './HealthLogSheet';

const SEVERITY_TONES = { 1: 'muted', 2: 'warning', 3: 'danger' };

function HealthLogCard({ log }) {
	const today = useToday();
	const { createEditAction, createDeleteAction, saveWithToast } = useRecordActions();
	const openLog = { ...log, resolved: false, resolvedAt: null };

	function resolveLog() {
		return saveWithToast(
			[{ ...log, resolved: true, resolvedAt: new Date().toISOString() }],
			'Marked as resolved',
			[openLog],
		);
	}

	const actions = [
		createEditAction(<HealthLogSheet record={log} />),
		log.resolved && {
			label: 'Reopen',
			icon: RotateCcw,
			onPress: () => saveWithToast([openLog], 'Reopened', [log]),
		},
		createDeleteAction(log),
	];

	return (
		<RecordCard
			title={HEALTH_CATEGORY_LABELS[log.category]}
			detail={formatInstant(log.date, today)}
			badge={
				<Badge
					label={SEVERITY_LABELS[log.severity]}
					tone={log.resolved ? 'muted' : SEVERITY_TONES[log.severity]}
				/>
			}
			actions={actions}
		>
			<Text selectable>{log.text}</Text>
			<PhotoGrid photoKeys={log.photoKeys} />
			{log.resolvedAt ? <Caption>Resolved · {formatInstant(log.resolvedAt, today)}</Caption> : null}
			{!log.resolved && (
				<Button
					label="Mark resolved"
					icon={Check}
					variant="secondary"
					className="self-start"
					onPress={() => runAction(resolveLog)}
				/>
			)}
		</RecordCard>
	);
}

export function HealthTab({ animal }) {
	const logs = useRecords({ type: 'healthLog', parentId: animal.id });
	return (
		<RecordList
			animal={animal}
			items={logs && sortByKey([...logs].reverse(), (log) => Number(log.resolved))}
			renderItem={(log) => <HealthLogCard log={log} />}
			getSection={(log) => (log.resolved ? 'Resolved' : 'Open')}
			addLabel="Add health log"
			addSheet={<HealthLogSheet animalId={animal.id} />}
			emptyState={{
				icon: HeartPulse,
				title: 'No health logs',
				message: 'Note anything unusual, with photos, so that you can tell your vet when it began.',
			}}
			footer={<VetDisclaimer />}
		/>
	);
}
