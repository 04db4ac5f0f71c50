import { AnimalRoute } from '@/components/animal/AnimalRoute';
import { ProfileScreen } from '@/components/animal/ProfileScreen';

export default function ProfileRoute() {
	return <AnimalRoute screen={ProfileScreen} />;
}
