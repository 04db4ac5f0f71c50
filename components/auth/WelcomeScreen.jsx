import { useState } from 'react';
import { View } from 'react-native';
import { Face } from '@/components/shell/Face';
import { VetDisclaimer } from '@/components/shell/VetDisclaimer';
import { Button } from '@/components/ui/Button';
import { Form } from '@/components/ui/form/Form';
import { TextField } from '@/components/ui/form/TextField';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { COATS } from '@/constants/palette';
import { useServices } from '@/context/ServicesProvider';
import { createSubmitHandler, useSchemaForm } from '@/hooks/useSchemaForm';
import { codeRequestSchema, codeSignInSchema, passwordSignInSchema } from '@/schemas/account';
import { CodeField } from './CodeField';

// Each step is named after the field that shows its errors.
const STEP_SCHEMAS = {
	email: codeRequestSchema,
	code: codeSignInSchema,
	password: passwordSignInSchema,
};

const STEP_LINKS = {
	email: { label: 'Use a password instead', nextStep: 'password' },
	code: { label: 'Didn’t get it? Try again', nextStep: 'email' },
	password: { label: 'New here, or forgot it? Get a code', nextStep: 'email' },
};

function Introduction() {
	return (
		<View className="items-center gap-2 pb-2 pt-6">
			<View className="mb-2 flex-row items-end gap-2">
				<Face coat={COATS[1]} size={68} />
				<Face size={112} />
				<Face coat={COATS[3]} size={68} />
			</View>
			<Text role="heading" variant="display">
				Cavy Keep
			</Text>
			<Text tone="muted" className="text-center">
				Guinea pigs hide illness, and lost weight is often the first sign. Keep weights, health and
				daily care in one place, even offline.
			</Text>
		</View>
	);
}

export function WelcomeScreen() {
	const { api } = useServices();
	const [step, setStep] = useState('email');
	const form = useSchemaForm({
		schema: STEP_SCHEMAS[step],
		defaultValues: { email: '', code: '', password: '' },
		// The first step's submit would otherwise make a half-typed code show an error.
		reValidateMode: 'onSubmit',
	});

	function showStep(nextStep) {
		form.reset({ ...form.getValues(), code: '' });
		setStep(nextStep);
	}

	async function sendCode({ email }) {
		await api.requestCode(email);
		setStep('code');
	}

	const stepActions = {
		email: sendCode,
		code: api.signInWithCode,
		password: api.signInWithPassword,
	};
	const submitStep = createSubmitHandler(form, stepActions[step], step);

	return (
		<Screen>
			<Form form={form} className="grow justify-center gap-4">
				<Introduction />
				<TextField
					name="email"
					label="Email"
					placeholder="name@example.com"
					inputMode="email"
					autoComplete="email"
					autoCapitalize="none"
					autoCorrect={false}
					onSubmitEditing={submitStep}
				/>
				{step === 'code' && (
					<CodeField autoFocus hint="We have emailed it to you." onSubmitEditing={submitStep} />
				)}
				{step === 'password' && (
					<TextField
						name="password"
						label="Password"
						secureTextEntry
						autoComplete="current-password"
						autoCapitalize="none"
						onSubmitEditing={submitStep}
					/>
				)}
				<View className="gap-1">
					<Button
						label={step === 'email' ? 'Send code' : 'Sign in'}
						isBusy={form.formState.isSubmitting}
						onPress={submitStep}
					/>
					<Button
						label={STEP_LINKS[step].label}
						variant="link"
						onPress={() => showStep(STEP_LINKS[step].nextStep)}
					/>
				</View>
				<VetDisclaimer />
			</Form>
		</Screen>
	);
}
