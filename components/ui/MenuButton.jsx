import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { IconButton } from './Button';
import { useOverlays } from './OverlayHost';
import { runAction } from './toast';

/** `actions` holds `{ label, icon, tone, onPress }`; falsy items are skipped. */
export function MenuButton({ title, actions, ...props }) {
	const { chooseAction } = useOverlays();

	async function openMenu() {
		const action = await chooseAction(title, actions.filter(Boolean));
		if (action) await runAction(action.onPress);
	}

	return (
		<IconButton
			label={`Options for ${title}`}
			icon={EllipsisVertical}
			tone="muted"
			size={20}
			onPress={openMenu}
			{...props}
		/>
	);
}
