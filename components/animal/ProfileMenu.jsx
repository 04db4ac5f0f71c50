import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import { DELETE_ACTION, useRecordActions } from '@/components/records/useRecordActions';
import { MenuButton } from '@/components/ui/MenuButton';
import { useOverlays } from '@/components/ui/OverlayHost';
import { navigateBack } from '@/components/ui/Screen';
import { getAnimalPath, isArchived } from '@/lib/herd/animalFacts';
import { AnimalSheet } from './AnimalSheet';
import { ArchiveSheet } from './ArchiveSheet';
import { useInterruptedCoursePrompt } from './useInterruptedCoursePrompt';

export function ProfileMenu({ animal }) {
	const requestCourseEdits = useInterruptedCoursePrompt();
	const { openSheet } = useOverlays();
	const { createEditAction, deleteWithConfirmation, saveWithToast } = useRecordActions();

	async function unarchiveAnimal() {
		const courseEdits = await requestCourseEdits(animal);
		await saveWithToast(
			[{ ...animal, status: 'active', statusDate: null }, ...courseEdits],
			`${animal.name} is back in your herd`,
		);
	}

	async function deleteAnimal() {
		if (await deleteWithConfirmation(animal, animal.name)) navigateBack();
	}

	const actions = [
		createEditAction(<AnimalSheet record={animal} />),
		{
			label: 'Vet report',
			icon: FileText,
			onPress: () => router.push(`${getAnimalPath(animal.id)}/report`),
		},
		isArchived(animal)
			? { label: 'Return to herd', icon: ArchiveRestore, onPress: unarchiveAnimal }
			: {
					label: 'Archive',
					icon: Archive,
					onPress: () => openSheet(<ArchiveSheet animal={animal} />),
				},
		{ ...DELETE_ACTION, onPress: deleteAnimal },
	];
	return (
		<MenuButton title={animal.name} actions={actions} icon={Ellipsis} tone="primary" size={26} />
	);
}
