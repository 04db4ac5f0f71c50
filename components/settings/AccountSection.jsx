import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import { RowGroup } from '@/components/ui/Card';
import { useOverlays } from '@/components/ui/OverlayHost';
import { ActionRow, LinkRow } from '@/components/ui/Row';
import { useAccount } from '@/context/AccountProvider';
import { countUnsavedChanges } from '@/lib/backupStatus';
import { formatCount } from '@/lib/textFormat';
import { AsyncActionRow } from './AsyncActionRow';
import { PasswordSheet } from './PasswordSheet';

const DELETE_CONFIRMATION = {
	title: 'Delete your account?',
	message:
		'This erases every guinea pig, record and photo, from this phone and from your backup. It can’t be undone, so export anything you want to keep first.',
	confirmLabel: 'Delete everything',
	isDestructive: true,
};

function createSignOutConfirmation(unsavedCount) {
	return {
		title: 'Sign out before backing up?',
		message: `You have ${formatCount(unsavedCount, 'change')} waiting. Waiting changes stay on this phone, and are backed up when you next sign in here.`,
		confirmLabel: 'Sign out',
	};
}

export function AccountSection({ backupState }) {
	const { owner, signOut, deleteAccount } = useAccount();
	const { openSheet } = useOverlays();
	const unsavedCount = countUnsavedChanges(backupState);

	return (
		<RowGroup>
			<ActionRow icon={Mail} title={owner.email} />
			<LinkRow
				icon={KeyRound}
				title="Set or change password"
				onPress={() => openSheet(<PasswordSheet />)}
			/>
			<AsyncActionRow
				icon={LogOut}
				title="Sign out"
				confirmation={unsavedCount > 0 && createSignOutConfirmation(unsavedCount)}
				action={signOut}
			/>
			<AsyncActionRow
				icon={Trash}
				title="Delete account"
				tone="danger"
				confirmation={DELETE_CONFIRMATION}
				action={deleteAccount}
			/>
		</RowGroup>
	);
}
