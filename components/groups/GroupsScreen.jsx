import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { EmptyState } from '@/components/shell/EmptyState';
import { IconButton } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { useOverlays } from '@/components/ui/OverlayHost';
import { BackBar, Screen } from '@/components/ui/Screen';
import { useHerd } from '@/context/HerdProvider';
import { listGroupsWithUngrouped } from '@/lib/herd/herd';
import { GroupCard } from './GroupCard';
import { GroupSheet } from './GroupSheet';

export function GroupsScreen() {
	const herd = useHerd();
	const { openSheet } = useOverlays();
	const addGroup = () => openSheet(<GroupSheet />);

	return (
		<Screen hasTabBar>
			<BackBar title="Groups">
				<IconButton label="New group" icon={CirclePlus} size={30} onPress={addGroup} />
			</BackBar>
			<List
				items={listGroupsWithUngrouped(herd)}
				renderItem={(group) => <GroupCard group={group} />}
				initialNumToRender={6}
				empty={
					<EmptyState
						icon={Users}
						title="No groups yet"
						message="Make a group for each cage or run, to filter your herd and give each its own care tasks."
						action={{ label: 'Add group', icon: Plus, onPress: addGroup }}
					/>
				}
			/>
		</Screen>
	);
}
