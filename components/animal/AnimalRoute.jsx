import { useLocalSearchParams } from 'expo-router';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useHerd } from '@/context/HerdProvider';

/** Renders `screen` for the animal of the route's `id`, which a sync can delete at any time. */
export function AnimalRoute({ screen: AnimalScreen }) {
	const { id } = useLocalSearchParams();
	const animal = useHerd().animalsById.get(id);
	return animal ? <AnimalScreen key={id} animal={animal} /> : <NotFoundScreen />;
}
