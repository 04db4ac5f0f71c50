import { AnimalRoute } from '@/components/animal/AnimalRoute';
import { FamilyScreen } from '@/components/family/FamilyScreen';

export default function FamilyRoute() {
	return <AnimalRoute screen={FamilyScreen} />;
}
