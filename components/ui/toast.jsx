import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { getUserMessage } from '@/lib/errors';
import { Button } from './Button';
import { Text } from './Text';

const MESSAGE_DURATION_MS = 3000;
const UNDO_DURATION_MS = 5000;
const TAB_BAR_CLEARANCE = 72;

/** A toast appears under an open sheet, so a sheet shows its own errors inline instead. */
export function showToast(message, { onUndo } = {}) {
	AccessibilityInfo.announceForAccessibility(message);
	Toast.show({
		type: 'message',
		text1: message,
		visibilityTime: onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS,
		props: { onUndo },
	});
}

/** Runs the `action` of a tap, and shows its error in a toast. */
export async function runAction(action) {
	try {
		await action();
	} catch (error) {
		showToast(getUserMessage(error));
	}
}

function ToastMessage({ message, onUndo }) {
	function undoAction() {
		Toast.hide();
		runAction(onUndo);
	}

	return (
		<View className="w-full max-w-column px-4">
			<View
				role="status"
				className="min-h-12 flex-row items-center rounded-card border border-muted-foreground bg-raised pl-4"
			>
				<Text variant="label" numberOfLines={3} className="flex-1 py-2 pr-2">
					{message}
				</Text>
				{onUndo && <Button label="Undo" variant="link" cancelable={false} onPress={undoAction} />}
			</View>
		</View>
	);
}

const TOAST_CONFIG = {
	message: ({ isVisible, text1, props }) =>
		isVisible && <ToastMessage message={text1} onUndo={props.onUndo} />,
};

export function ToastHost() {
	const insets = useSafeAreaInsets();
	return (
		<Toast
			config={TOAST_CONFIG}
			type="message"
			position="bottom"
			// Its swipe would take over a press on Undo that moves by two points.
			swipeable={false}
			bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
		/>
	);
}
