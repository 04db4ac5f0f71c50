import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { getAnimalPath } from '@/lib/herd/animalFacts';
import { Avatar } from './Avatar';

export function AnimalLinkRow({ animal, tab, ...rowProps }) {
	return (
		<Row
			leading={<Avatar animal={animal} />}
			title={animal.name}
			trailing={<Icon as={ChevronRight} />}
			onPress={() => router.push(getAnimalPath(animal.id, tab))}
			{...rowProps}
		/>
	);
}
