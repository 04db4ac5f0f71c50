import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { RecordCard } from '@/components/records/RecordCard';
import { RecordList } from '@/components/records/RecordList';
import { useRecordActions } from '@/components/records/useRecordActions';
import { FactList } from '@/components/ui/Row';
import { useToday } from '@/context/ClockProvider';
import { useRecords } from '@/hooks/useStoreQuery';
import { listVisitFacts } from '@/lib/care/visits';
import { formatRelativeDay } from '@/lib/dateFormat';
import { joinDetails } from '@/lib/textFormat';
import { VisitSheet } from './VisitSheet';

function VisitCard({ visit }) {
	const today = useToday();
	const { createEditAction, createDeleteAction } = useRecordActions();
	const facts = listVisitFacts(visit, today);
	return (
		<RecordCard
			title={visit.reason}
			detail={joinDetails([formatRelativeDay(visit.date, today), visit.clinic])}
			actions={[createEditAction(<VisitSheet record={visit} />), createDeleteAction(visit)]}
		>
			{facts.length > 0 && <FactList facts={facts} />}
			{visit.attachmentKeys.length > 0 && <PhotoGrid photoKeys={visit.attachmentKeys} />}
		</RecordCard>
	);
}

export function VisitsTab({ animal }) {
	const visits = useRecords({ type: 'vetVisit', parentId: animal.id });
	return (
		<RecordList
			animal={animal}
			items={visits && [...visits].reverse()}
			renderItem={(visit) => <VisitCard visit={visit} />}
			addLabel="Add vet visit"
			addSheet={<VisitSheet animalId={animal.id} />}
			emptyState={{
				icon: Stethoscope,
				title: 'No vet visits',
				message: 'Keep what the vet found, what it cost and when to go back.',
			}}
		/>
	);
}
