import * as Dialog from '@rn-primitives/dialog';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { RowGroup } from './Card';
import { ActionRow } from './Row';
import { Text } from './Text';

/** Calls `onClose` with the chosen one of `actions`, or with `null`. */
export function MenuDialog({ portalProps, title, actions, onClose }) {
	const insets = useSafeAreaInsets();
	return (
		<Dialog.Root open onOpenChange={() => onClose(null)}>
			<Dialog.Portal {...portalProps}>
				<Dialog.Overlay accessible={false} className="absolute inset-0 z-50 justify-end bg-scrim">
					<Dialog.Content className="mx-auto w-full max-w-column gap-3 rounded-t-2xl bg-background px-4 pt-4">
						<Dialog.Title numberOfLines={1} className="text-center">
							<Text variant="label" tone="muted">
								{title}
							</Text>
						</Dialog.Title>
						<RowGroup>
							{actions.map((action) => (
								<ActionRow
									key={action.label}
									icon={action.icon}
									title={action.label}
									tone={action.tone}
									onPress={() => onClose(action)}
								/>
							))}
						</RowGroup>
						<Button label="Cancel" variant="neutral" onPress={() => onClose(null)} />
						<View style={{ height: insets.bottom }} />
					</Dialog.Content>
				</Dialog.Overlay>
			</Dialog.Portal>
		</Dialog.Root>
	);
}
