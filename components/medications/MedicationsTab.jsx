import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pill from 'lucide-react-native/icons/pill';
import { Fragment } from 'react';
import { RecordCard } from '@/components/records/RecordCard';
import { RecordList } from '@/components/records/RecordList';
import { useRecordActions } from '@/components/records/useRecordActions';
import { Divider } from '@/components/ui/Card';
import { Caption, Text } from '@/components/ui/Text';
import { useCurrentMinute, useToday } from '@/context/ClockProvider';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import {
	describePastSchedules,
	formatCoursePeriod,
	formatDosage,
	getCourseStatus,
	limitCourseToAnimal,
} from '@/lib/care/courses';
import { formatCourseTotals, formatProgress, listDoses } from '@/lib/care/doses';
import { sortByKey } from '@/lib/collections';
import { formatDay } from '@/lib/dateFormat';
import { capitalizeText, joinDetails } from '@/lib/textFormat';
import { readCourseHistories } from '@/store/careReads';
import { listRecords } from '@/store/recordReads';
import { DoseRow } from './DoseRow';
import { MedicationSheet } from './MedicationSheet';

const STATUS_ORDER = ['active', 'upcoming', 'finished'];

async function readCourseItems(scope, animal, today) {
	const medications = (
		await listRecords(scope, { type: 'medication', parentId: animal.id })
	).reverse();
	const courses = medications.map((medication) => limitCourseToAnimal(medication, animal));
	const historiesById = await readCourseHistories(scope, courses, today);
	const items = courses.map((course, index) => ({
		id: course.id,
		medication: medications[index],
		course,
		status: getCourseStatus(course, today),
		history: historiesById[course.id],
	}));
	return sortByKey(items, (item) => STATUS_ORDER.indexOf(item.status));
}

function MedicationCard({ animal, medication, course, status, history }) {
	const today = useToday();
	const currentMinute = useCurrentMinute();
	const { createEditAction, createDeleteAction, saveWithToast } = useRecordActions();
	const doses = listDoses(course, today, history.todayRecords, currentMinute);

	function endCourse() {
		return saveWithToast([{ ...medication, endDate: today }], `${medication.name} ends today`, [
			{ endDate: null, ...medication },
		]);
	}

	const actions = [
		createEditAction(<MedicationSheet record={medication} />),
		status === 'active' &&
			medication.endDate !== today && {
				label: 'End course today',
				icon: CircleStop,
				onPress: endCourse,
			},
		createDeleteAction(medication, medication.name),
	];
	const doseRows = doses.map((dose) => (
		<Fragment key={dose.slot}>
			<Divider />
			<DoseRow animal={animal} medication={medication} day={today} {...dose} />
		</Fragment>
	));

	return (
		<RecordCard
			title={medication.name}
			detail={joinDetails([
				formatDosage(medication),
				formatCoursePeriod(course.endDate >= course.startDate ? course : medication, today),
			])}
			actions={actions}
			footer={doseRows}
		>
			{medication.note ? <Text>{medication.note}</Text> : null}
			{describePastSchedules(medication, (day) => formatDay(day, today)).map((text) => (
				<Caption key={text}>{text}</Caption>
			))}
			<Caption>
				{joinDetails([
					formatCourseTotals(course, history, currentMinute),
					doses.length > 0 && `Today ${formatProgress(doses)}`,
				])}
			</Caption>
		</RecordCard>
	);
}

export function MedicationsTab({ animal }) {
	const today = useToday();
	const items = useStoreQuery({
		key: ['courses', animal.id, animal.status, animal.statusDate, today],
		topics: ['medication', 'doseRecord'],
		read: (scope) => readCourseItems(scope, animal, today),
	});

	return (
		<RecordList
			animal={animal}
			items={items}
			renderItem={(item) => <MedicationCard animal={animal} {...item} />}
			getSection={(item) => capitalizeText(item.status)}
			addLabel="Add medication"
			addSheet={<MedicationSheet animalId={animal.id} />}
			emptyState={{
				icon: Pill,
				title: 'No medication',
				message: 'Add a course from your vet, and each dose appears on Today with a reminder.',
			}}
		/>
	);
}
