import Baby from 'lucide-react-native/icons/baby';
import HeartOff from 'lucide-react-native/icons/heart-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Fragment } from 'react';
import { AnimalLinkRow } from '@/components/animal/AnimalLinkRow';
import { RecordCard } from '@/components/records/RecordCard';
import { useRecordActions } from '@/components/records/useRecordActions';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { useOverlays } from '@/components/ui/OverlayHost';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Caption } from '@/components/ui/Text';
import { useToday } from '@/context/ClockProvider';
import { useHerd } from '@/context/HerdProvider';
import { useRecords } from '@/hooks/useStoreQuery';
import { formatArchiveStatus, formatSex, getAnimalName } from '@/lib/herd/animalFacts';
import { createSeparationReminderId, listPups } from '@/lib/litters/birth';
import { describeProgress, formatOutcome, formatPregnancyStart } from '@/lib/litters/pregnancy';
import { joinDetails } from '@/lib/textFormat';
import { BirthSheet } from './BirthSheet';
import { PregnancySheet } from './PregnancySheet';

function PregnancyProgress({ pregnancy }) {
	const { text, fraction } = describeProgress(pregnancy, useToday());
	return (
		<>
			{fraction !== null && <ProgressBar label="Pregnancy" fraction={fraction} />}
			<Caption>{text}</Caption>
		</>
	);
}

export function LitterCard({ mother, pregnancy, isMotherExpecting }) {
	const herd = useHerd();
	const today = useToday();
	const { openSheet } = useOverlays();
	const { createEditAction, createDeleteAction, saveWithToast } = useRecordActions();
	const reminders = useRecords({ type: 'reminder', parentId: pregnancy.id });
	const pups = listPups(herd, pregnancy);

	function openBirthSheet() {
		const separationReminder = reminders?.find(
			({ id }) => id === createSeparationReminderId(pregnancy.id),
		);
		openSheet(
			<BirthSheet mother={mother} pregnancy={pregnancy} separationReminder={separationReminder} />,
		);
	}

	function changeState(state, message) {
		return saveWithToast([{ ...pregnancy, state }], message, [pregnancy]);
	}

	const stateActions = {
		expected: {
			label: 'Mark as lost',
			icon: HeartOff,
			onPress: () => changeState('lost', 'Marked as lost'),
		},
		lost: !isMotherExpecting && {
			label: 'Mark as expecting',
			icon: RotateCcw,
			onPress: () => changeState('expected', 'Marked as expecting'),
		},
		born: { label: 'Edit birth and pups', icon: Baby, onPress: openBirthSheet },
	};
	const pupRows = pups.map((pup) => (
		<Fragment key={pup.id}>
			<Divider />
			<AnimalLinkRow
				animal={pup}
				detail={joinDetails([formatSex(pup), formatArchiveStatus(pup, today)])}
			/>
		</Fragment>
	));

	return (
		<RecordCard
			title={formatOutcome(pregnancy, today)}
			detail={joinDetails([
				formatPregnancyStart(pregnancy, today),
				`Sire: ${getAnimalName(herd, pregnancy.fatherId)}`,
			])}
			actions={[
				stateActions[pregnancy.state],
				{ ...createEditAction(<PregnancySheet record={pregnancy} />), label: 'Edit pregnancy' },
				createDeleteAction(pregnancy),
			]}
			footer={pupRows}
		>
			{pregnancy.state === 'expected' && (
				<>
					<PregnancyProgress pregnancy={pregnancy} />
					<Button label="Record birth" icon={Baby} variant="secondary" onPress={openBirthSheet} />
				</>
			)}
		</RecordCard>
	);
}
