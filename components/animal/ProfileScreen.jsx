import { router, useLocalSearchParams } from 'expo-router';
import { BondingTab } from '@/components/bonding/BondingTab';
import { FamilyTab } from '@/components/family/FamilyScreen';
import { HealthTab } from '@/components/health/HealthTab';
import { LittersTab } from '@/components/litters/LittersTab';
import { MedicationsTab } from '@/components/medications/MedicationsTab';
import { BackBar, Screen } from '@/components/ui/Screen';
import { TabStrip } from '@/components/ui/TabStrip';
import { VisitsTab } from '@/components/visits/VisitsTab';
import { WeightTab } from '@/components/weight/WeightTab';
import { ProfileHeader } from './ProfileHeader';
import { ProfileMenu } from './ProfileMenu';

const TABS = [
	{ id: 'weight', label: 'Weight', Panel: WeightTab },
	{ id: 'health', label: 'Health', Panel: HealthTab },
	{ id: 'meds', label: 'Meds', Panel: MedicationsTab },
	{ id: 'vet', label: 'Vet', Panel: VisitsTab },
	{ id: 'bonding', label: 'Bonding', Panel: BondingTab },
	{ id: 'litters', label: 'Litters', Panel: LittersTab },
	{ id: 'family', label: 'Family', Panel: FamilyTab },
];

export function ProfileScreen({ animal }) {
	const { tab } = useLocalSearchParams();
	const tabs = TABS.filter(({ id }) => id !== 'litters' || animal.sex === 'female');
	const { id: selectedId, Panel } = tabs.find(({ id }) => id === tab) ?? tabs[0];

	return (
		<Screen>
			<BackBar>
				<ProfileMenu animal={animal} />
			</BackBar>
			<ProfileHeader animal={animal} />
			<TabStrip
				tabs={tabs}
				selectedId={selectedId}
				onSelect={(id) => router.setParams({ tab: id })}
			/>
			<Panel animal={animal} />
		</Screen>
	);
}
