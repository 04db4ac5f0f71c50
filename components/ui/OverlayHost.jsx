import { PortalHost } from '@rn-primitives/portal';
import { createContext, use, useId, useMemo, useRef, useState } from 'react';
import { Keyboard, Modal, Platform, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmationDialog } from './ConfirmationDialog';
import { MenuDialog } from './MenuDialog';

const WINDOW_FOCUS_DELAY_MS = 100;

const OverlayContext = createContext(null);
const SheetContext = createContext(null);

/** A native sheet covers the overlays of its parent, so it gets a host of its own. */
function SheetModal({ children }) {
	const [isOpen, setIsOpen] = useState(true);
	const closeHandlerRef = useRef(null);
	// Android shows no keyboard for a field that is focused before its window is.
	const [canFocus, setCanFocus] = useState(Platform.OS !== 'android');
	const sheet = useMemo(
		() => ({ closeSheet: () => setIsOpen(false), closeHandlerRef, canFocus }),
		[canFocus],
	);

	return (
		<Modal
			visible={isOpen}
			aria-label="Sheet"
			animationType="slide"
			presentationStyle="pageSheet"
			onShow={() => setTimeout(() => setCanFocus(true), WINDOW_FOCUS_DELAY_MS)}
			onRequestClose={() => closeHandlerRef.current?.()}
		>
			<SafeAreaProvider>
				<SheetContext value={sheet}>
					<OverlayHost>{children}</OverlayHost>
				</SheetContext>
				{/* Absorbs a second tap on Save while the sheet slides away. */}
				{!isOpen && <View collapsable={false} className="absolute inset-0" />}
			</SafeAreaProvider>
		</Modal>
	);
}

/** Holds the one sheet and the one dialog that `children` can open, so that list rows hold none. */
export function OverlayHost({ children }) {
	const hostName = useId();
	const containerRef = useRef(null);
	const resolveDialogRef = useRef(null);
	const [sheet, setSheet] = useState({ key: 0, element: null });
	const [dialog, setDialog] = useState(null);

	const overlays = useMemo(() => {
		/** Returns false when no dialog is open. */
		function closeDialog(result) {
			const resolveDialog = resolveDialogRef.current;
			if (!resolveDialog) return false;
			resolveDialogRef.current = null;
			setDialog(null);
			resolveDialog(result);
			return true;
		}

		function openDialog(DialogComponent, props) {
			closeDialog(null);
			Keyboard.dismiss();
			return new Promise((resolve) => {
				resolveDialogRef.current = resolve;
				const portalProps = { hostName, container: containerRef.current };
				setDialog(<DialogComponent {...props} portalProps={portalProps} onClose={closeDialog} />);
			});
		}

		return {
			cancelDialog: () => closeDialog(null),
			openSheet: (element) => setSheet(({ key }) => ({ key: key + 1, element })),
			/** Takes the props of `ConfirmationDialog` and resolves to a boolean. */
			requestConfirmation: (props) => openDialog(ConfirmationDialog, props),
			/** Resolves to the chosen one of `actions` (`{ label, icon, tone }`), or to `null`. */
			chooseAction: (title, actions) => openDialog(MenuDialog, { title, actions }),
		};
	}, [hostName]);

	return (
		<OverlayContext value={overlays}>
			<View ref={containerRef} className="flex-1 overflow-hidden bg-background">
				<View aria-hidden={Boolean(dialog)} collapsable={false} className="flex-1">
					{children}
				</View>
				{dialog}
				<PortalHost name={hostName} />
			</View>
			{sheet.element && <SheetModal key={sheet.key}>{sheet.element}</SheetModal>}
		</OverlayContext>
	);
}

export function useOverlays() {
	return use(OverlayContext);
}

export function useSheet() {
	return use(SheetContext);
}
