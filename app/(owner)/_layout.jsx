import { Redirect, Stack } from 'expo-router';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { ToastHost } from '@/components/ui/toast';
import { AccountProvider } from '@/context/AccountProvider';
import { ClockProvider } from '@/context/ClockProvider';
import { HerdProvider } from '@/context/HerdProvider';
import { useSignedInOwner } from '@/context/ServicesProvider';
import { useNotificationRouting } from '@/hooks/useNotificationRouting';

export const unstable_settings = { anchor: '(tabs)' };

function OwnerStack() {
	useNotificationRouting();
	// iOS's swipe back from anywhere would compete with dragging on the chart and the family tree.
	return <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />;
}

export default function OwnerLayout() {
	const owner = useSignedInOwner();
	if (!owner) return <Redirect href="/welcome" />;

	return (
		<AccountProvider key={owner.id} owner={owner}>
			<ClockProvider>
				<HerdProvider>
					<OverlayHost>
						<OwnerStack />
						<ToastHost />
					</OverlayHost>
				</HerdProvider>
			</ClockProvider>
		</AccountProvider>
	);
}
