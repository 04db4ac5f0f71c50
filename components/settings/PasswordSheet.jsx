import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { CodeField } from '@/components/auth/CodeField';
import { Button } from '@/components/ui/Button';
import { EditorSheet } from '@/components/ui/form/Form';
import { TextField } from '@/components/ui/form/TextField';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/toast';
import { MIN_PASSWORD_LENGTH } from '@/constants/limits';
import { useAccount } from '@/context/AccountProvider';
import { useServices } from '@/context/ServicesProvider';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getUserMessage } from '@/lib/errors';
import { passwordChangeSchema } from '@/schemas/account';

export function PasswordSheet() {
	const { api } = useServices();
	const { owner, backend } = useAccount();
	const form = useSchemaForm({
		schema: passwordChangeSchema,
		defaultValues: { code: '', password: '' },
	});
	const codeRequest = useMutation({ mutationFn: () => api.requestCode(owner.email) });

	async function savePassword(values) {
		await backend.changePassword(values);
		showToast('Password saved');
	}

	return (
		<EditorSheet title="Password" form={form} onSave={savePassword}>
			<Notice
				message={`To check that it’s you, we email a code to ${owner.email}. Saving a password signs out your other phones.`}
			/>
			<Button
				label={codeRequest.isSuccess ? 'Send a new code' : 'Send code'}
				icon={Mail}
				variant="secondary"
				isBusy={codeRequest.isPending}
				onPress={() => codeRequest.mutate()}
			/>
			<ErrorNotice message={codeRequest.error && getUserMessage(codeRequest.error)} />
			<CodeField hint={codeRequest.isSuccess && 'We have emailed it to you.'} />
			<TextField
				name="password"
				label="New password"
				hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
				secureTextEntry
				autoComplete="new-password"
				autoCapitalize="none"
			/>
		</EditorSheet>
	);
}
