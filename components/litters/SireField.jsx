import { AnimalField } from '@/components/animal/AnimalField';
import { FATHER_ROLE } from '@/lib/family/parentLinks';

export function SireField({ motherId, pupIds = [] }) {
	return (
		<AnimalField
			name="fatherId"
			label="Sire"
			excludedIds={[motherId, ...pupIds]}
			preferredSexes={FATHER_ROLE.sexes}
		/>
	);
}
