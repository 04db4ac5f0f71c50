import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { IconButton } from './Button';
import { ErrorNotice } from './Notice';
import { useOverlays, useSheet } from './OverlayHost';
import { HeaderBar, Screen } from './Screen';
import { Spinner } from './Spinner';

const DISCARD_CONFIRMATION = {
	title: 'Discard changes?',
	message: 'What you entered has not been saved.',
	confirmLabel: 'Discard',
	cancelLabel: 'Keep editing',
	isDestructive: true,
};

/** The frame of the element given to `openSheet`. While `hasChanges`, every way to close asks first. */
export function Sheet({
	title,
	hasChanges = false,
	onDiscard,
	saveLabel = 'Save',
	onSave,
	isSaving = false,
	errorMessage,
	children,
}) {
	const { closeSheet, closeHandlerRef } = useSheet();
	const { cancelDialog, requestConfirmation } = useOverlays();

	async function requestClose() {
		// Android sends Back to the sheet even while a dialog is open in it.
		if (cancelDialog()) return;
		if (hasChanges && !(await requestConfirmation(DISCARD_CONFIRMATION))) return;
		onDiscard?.();
		closeSheet();
	}
	useImperativeHandle(closeHandlerRef, () => requestClose);

	const saveButton = onSave && (
		<IconButton label={saveLabel} icon={CircleCheck} size={30} onPress={onSave} />
	);
	return (
		<Screen>
			<HeaderBar
				title={title}
				leading={
					<IconButton label="Close" icon={CircleX} tone="muted" size={30} onPress={requestClose} />
				}
				trailing={isSaving ? <Spinner /> : saveButton}
			/>
			{errorMessage ? (
				<View className="px-4 py-1">
					<ErrorNotice message={errorMessage} />
				</View>
			) : null}
			{children}
		</Screen>
	);
}
