import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { View } from 'react-native';
import { AnimalPickerSheet } from '@/components/animal/AnimalPickerSheet';
import { AvatarRow } from '@/components/animal/Avatar';
import { RecordCard } from '@/components/records/RecordCard';
import { DELETE_ACTION, useRecordActions } from '@/components/records/useRecordActions';
import { Button } from '@/components/ui/Button';
import { useOverlays } from '@/components/ui/OverlayHost';
import { runAction } from '@/components/ui/toast';
import { useAccount } from '@/context/AccountProvider';
import { useHerd } from '@/context/HerdProvider';
import { planGroupDeletion } from '@/lib/herd/groups';
import { UNGROUPED_ID } from '@/lib/herd/herd';
import { formatCount } from '@/lib/textFormat';
import { listRecords } from '@/store/recordReads';
import { GroupSheet } from './GroupSheet';

export function GroupCard({ group }) {
	const herd = useHerd();
	const { store } = useAccount();
	const { openSheet, requestConfirmation } = useOverlays();
	const { createEditAction, saveWithToast } = useRecordActions();
	const members = herd.membersByGroupId.get(group.id) ?? [];
	const isRealGroup = group.id !== UNGROUPED_ID;

	function moveAnimals(animalIds) {
		if (animalIds.length === 0) return;
		const edits = animalIds.map((id) => ({
			type: 'animal',
			id,
			groupId: isRealGroup ? group.id : null,
		}));
		const undoEdits = edits.map((edit) => ({
			...edit,
			groupId: herd.animalsById.get(edit.id)?.groupId ?? null,
		}));
		runAction(() =>
			saveWithToast(
				edits,
				`${formatCount(edits.length, 'guinea pig')} moved to ${group.name}`,
				undoEdits,
			),
		);
	}

	async function deleteGroup() {
		const tasks = await store.runQuery((scope) => listRecords(scope, { type: 'careTask' }));
		const { edits, message } = planGroupDeletion(group, herd.animals, tasks);
		const isConfirmed = await requestConfirmation({
			title: `Delete ${group.name}?`,
			message,
			confirmLabel: 'Delete',
			isDestructive: true,
		});
		if (isConfirmed) await saveWithToast(edits, 'Group deleted');
	}

	const moveAction = {
		label: 'Move guinea pigs here',
		icon: ArrowRightLeft,
		onPress: () =>
			openSheet(
				<AnimalPickerSheet
					title={`Move to ${group.name}`}
					isMultiple
					excludedIds={members.map((member) => member.id)}
					onPick={moveAnimals}
				/>,
			),
	};
	const groupActions = isRealGroup
		? [createEditAction(<GroupSheet record={group} />), { ...DELETE_ACTION, onPress: deleteGroup }]
		: [];

	return (
		<RecordCard
			leading={
				isRealGroup && (
					<View className="h-9 w-1.5 rounded-full" style={{ backgroundColor: group.colour }} />
				)
			}
			title={group.name}
			detail={formatCount(members.length, 'guinea pig')}
			actions={[moveAction, ...groupActions]}
		>
			{members.length > 0 ? (
				<AvatarRow animals={members} />
			) : (
				<Button {...moveAction} variant="secondary" />
			)}
		</RecordCard>
	);
}
