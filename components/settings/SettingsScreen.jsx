import { View } from 'react-native';
import { NotificationProblemNotice } from '@/components/reminders/NotificationProblemNotice';
import { VetDisclaimer } from '@/components/shell/VetDisclaimer';
import { BackBar, Screen, ScreenScroll } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SectionTitle } from '@/components/ui/Text';
import { runAction } from '@/components/ui/toast';
import { WEIGHT_UNIT_LABELS } from '@/constants/options';
import { useAccount } from '@/context/AccountProvider';
import { useHerd } from '@/context/HerdProvider';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { BACKUP_STATE_TOPICS, getBackupState } from '@/store/backupState';
import { AccountSection } from './AccountSection';
import { BackupSection } from './BackupSection';
import { FailedItemsSection } from './FailedItemsSection';

export function SettingsScreen() {
	const { owner, store } = useAccount();
	const { weightUnit } = useHerd();
	const backupState = useStoreQuery({
		key: ['backupState'],
		topics: BACKUP_STATE_TOPICS,
		read: getBackupState,
	});

	function saveWeightUnit(unit) {
		runAction(() => store.saveRecords([{ type: 'owner', id: owner.id, weightUnit: unit }]));
	}

	return (
		<Screen hasTabBar>
			<BackBar title="Settings" />
			{backupState && (
				<ScreenScroll className="gap-0.5">
					<NotificationProblemNotice />
					<SectionTitle>Weight unit</SectionTitle>
					<SegmentedControl
						label="Weight unit"
						labels={WEIGHT_UNIT_LABELS}
						value={weightUnit}
						onChange={saveWeightUnit}
					/>
					<SectionTitle>Backup</SectionTitle>
					<BackupSection backupState={backupState} />
					<FailedItemsSection backupState={backupState} />
					<SectionTitle>Account</SectionTitle>
					<AccountSection backupState={backupState} />
					<View className="mt-4">
						<VetDisclaimer />
					</View>
				</ScreenScroll>
			)}
		</Screen>
	);
}
