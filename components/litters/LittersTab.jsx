import Baby from 'lucide-react-native/icons/baby';
import { RecordList } from '@/components/records/RecordList';
import { Button } from '@/components/ui/Button';
import { useOverlays } from '@/components/ui/OverlayHost';
import { useHerd } from '@/context/HerdProvider';
import { BirthSheet } from './BirthSheet';
import { LitterCard } from './LitterCard';
import { PregnancySheet } from './PregnancySheet';

export function LittersTab({ animal }) {
	const { openSheet } = useOverlays();
	const pregnancies = useHerd()
		.pregnancies.filter((pregnancy) => pregnancy.motherId === animal.id)
		.reverse();
	const isExpecting = pregnancies.some((pregnancy) => pregnancy.state === 'expected');

	return (
		<RecordList
			animal={animal}
			items={pregnancies}
			renderItem={(pregnancy) => (
				<LitterCard mother={animal} pregnancy={pregnancy} isMotherExpecting={isExpecting} />
			)}
			addLabel="Add pregnancy"
			addSheet={!isExpecting && <PregnancySheet motherId={animal.id} />}
			emptyState={{
				icon: Baby,
				title: 'No litters',
				message: 'If she is expecting, add the pregnancy to see when she is due.',
			}}
			footer={
				!isExpecting && (
					<Button
						label="Record a surprise litter"
						variant="link"
						onPress={() => openSheet(<BirthSheet mother={animal} />)}
					/>
				)
			}
		/>
	);
}
