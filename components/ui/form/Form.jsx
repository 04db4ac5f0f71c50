import { useIsMutating } from '@tanstack/react-query';
import { createContext, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { playHaptic } from '@/device/haptics';
import { createSubmitHandler } from '@/hooks/useSchemaForm';
import { useSheet } from '../OverlayHost';
import { ScreenScroll } from '../Screen';
import { Sheet } from '../Sheet';

export const FormScrollContext = createContext(null);

/** Save waits for a mutation with this key, such as a field that is still importing a photo. */
export const FIELD_MUTATION_KEY = ['field'];

export function Form({ form, ...props }) {
	const scrollRef = useRef(null);
	return (
		<FormProvider {...form}>
			<FormScrollContext value={scrollRef}>
				<ScreenScroll ref={scrollRef} automaticallyAdjustKeyboardInsets {...props} />
			</FormScrollContext>
		</FormProvider>
	);
}

/** Closes after `onSave(values)` succeeds, unless that resolves to `false`. */
export function EditorSheet({ title, form, onSave, children }) {
	const { closeSheet } = useSheet();
	const { isDirty, isSubmitting, errors } = form.formState;
	const isFieldBusy = useIsMutating({ mutationKey: FIELD_MUTATION_KEY }) > 0;

	async function saveAndClose(values) {
		if ((await onSave(values)) === false) return;
		playHaptic();
		closeSheet();
	}

	return (
		<Sheet
			title={title}
			hasChanges={isDirty}
			isSaving={isSubmitting || isFieldBusy}
			errorMessage={errors.root?.message}
			onSave={createSubmitHandler(form, saveAndClose)}
		>
			<Form form={form}>{children}</Form>
		</Sheet>
	);
}
