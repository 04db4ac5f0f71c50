import * as AlertDialog from '@rn-primitives/alert-dialog';
import { ScrollView, View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';

export function ConfirmationDialog({
	portalProps,
	title,
	message,
	confirmLabel,
	cancelLabel = 'Cancel',
	isDestructive = false,
	onClose,
}) {
	return (
		<AlertDialog.Root open onOpenChange={() => onClose(false)}>
			<AlertDialog.Portal {...portalProps}>
				<AlertDialog.Overlay className="absolute inset-0 z-50 items-center justify-center bg-scrim p-6">
					<AlertDialog.Content className="max-h-full w-full max-w-sm gap-2 rounded-2xl bg-card p-5">
						<AlertDialog.Title asChild>
							<Text variant="heading">{title}</Text>
						</AlertDialog.Title>
						<ScrollView className="grow-0">
							<AlertDialog.Description asChild>
								<Text tone="muted">{message}</Text>
							</AlertDialog.Description>
						</ScrollView>
						<View className="mt-3 flex-row flex-wrap gap-2">
							<AlertDialog.Cancel asChild>
								<Button label={cancelLabel} variant="neutral" className="grow" />
							</AlertDialog.Cancel>
							<Button
								label={confirmLabel}
								variant={isDestructive ? 'destructive' : 'primary'}
								className="grow"
								onPress={() => onClose(true)}
							/>
						</View>
					</AlertDialog.Content>
				</AlertDialog.Overlay>
			</AlertDialog.Portal>
		</AlertDialog.Root>
	);
}
