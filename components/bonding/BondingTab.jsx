import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { RecordCard } from '@/components/records/RecordCard';
import { RecordList } from '@/components/records/RecordList';
import { useRecordActions } from '@/components/records/useRecordActions';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Caption, Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { BONDING_OUTCOME_LABELS } from '@/constants/options';
import { useToday } from '@/context/ClockProvider';
import { useHerd } from '@/context/HerdProvider';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { formatInstant } from '@/lib/dateFormat';
import { formatCompanionNames } from '@/lib/herd/animalFacts';
import { joinDetails } from '@/lib/textFormat';
import { listBondingSessions } from '@/store/careReads';
import { BondingSheet } from './BondingSheet';

const OUTCOME_STYLES = {
	good: { tone: 'primary', icon: Check },
	mixed: { tone: 'warning', icon: Minus },
	failed: { tone: 'danger', icon: X },
};
const RECENT_SESSION_COUNT = 7;

function RecentOutcomes({ sessions }) {
	const title = `Last ${sessions.length} sessions, oldest first`;
	const outcomeNames = sessions.map(({ outcome }) => BONDING_OUTCOME_LABELS[outcome]).join(', ');
	return (
		<Card accessible role="img" aria-label={`${title}: ${outcomeNames}`} className="gap-2 p-3.5">
			<Caption>{title}</Caption>
			<View className="flex-row gap-1.5">
				{sessions.map(({ id, outcome }) => {
					const { tone, icon } = OUTCOME_STYLES[outcome];
					return (
						<View
							key={id}
							className={clsx('flex-1 items-center rounded-md py-2', TONES[tone].tint)}
						>
							<Icon as={icon} tone={tone} />
						</View>
					);
				})}
			</View>
		</Card>
	);
}

function SessionCard({ session, animalId }) {
	const herd = useHerd();
	const today = useToday();
	const { createEditAction, createDeleteAction } = useRecordActions();
	return (
		<RecordCard
			title={`With ${formatCompanionNames(herd, session.animalIds, animalId)}`}
			detail={joinDetails([
				formatInstant(session.date, today),
				session.minutes && `${session.minutes} min`,
			])}
			badge={
				<Badge
					label={BONDING_OUTCOME_LABELS[session.outcome]}
					{...OUTCOME_STYLES[session.outcome]}
				/>
			}
			actions={[
				createEditAction(<BondingSheet record={session} animalId={animalId} />),
				createDeleteAction(session, 'this session for everyone in it'),
			]}
		>
			{session.notes ? <Text selectable>{session.notes}</Text> : null}
		</RecordCard>
	);
}

export function BondingTab({ animal }) {
	const sessions = useStoreQuery({
		key: ['bondingSessions', animal.id],
		topics: ['bondingSession'],
		read: (scope) => listBondingSessions(scope, animal.id),
	});
	return (
		<RecordList
			animal={animal}
			items={sessions && [...sessions].reverse()}
			renderItem={(session) => <SessionCard session={session} animalId={animal.id} />}
			header={
				sessions?.length > 1 && <RecentOutcomes sessions={sessions.slice(-RECENT_SESSION_COUNT)} />
			}
			addLabel="Add session"
			addSheet={<BondingSheet animalId={animal.id} previousIds={sessions?.at(-1)?.animalIds} />}
			emptyState={{
				icon: HeartHandshake,
				title: 'No bonding sessions',
				message: 'Note each introduction, to see whether they are warming to each other.',
			}}
		/>
	);
}
