import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { EmptyState } from '@/components/shell/EmptyState';
import { FirstPullGate } from '@/components/shell/FirstPullGate';
import { useOverlays } from '@/components/ui/OverlayHost';
import { UsualTasksSheet } from './UsualTasksSheet';

export function NoTasksState() {
	const { openSheet } = useOverlays();
	return (
		<FirstPullGate>
			<EmptyState
				icon={ListChecks}
				title="Your daily checklist"
				message="Tick off hay, water and cleaning each day. Medicine doses join the list by themselves."
				action={{
					label: 'Add care tasks',
					icon: Plus,
					onPress: () => openSheet(<UsualTasksSheet />),
				}}
			/>
		</FirstPullGate>
	);
}
