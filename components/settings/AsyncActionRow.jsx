import { useState } from 'react';
import { useOverlays } from '@/components/ui/OverlayHost';
import { ActionRow } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import { runAction } from '@/components/ui/toast';

/** Asks for `confirmation`, if given, then shows a spinner and `busyDetail` while `action` runs. */
export function AsyncActionRow({ confirmation, action, busyDetail, detail, ...rowProps }) {
	const { requestConfirmation } = useOverlays();
	const [isBusy, setIsBusy] = useState(false);

	async function startAction() {
		if (confirmation && !(await requestConfirmation(confirmation))) return;
		setIsBusy(true);
		await runAction(action);
		setIsBusy(false);
	}

	return (
		<ActionRow
			disabled={isBusy}
			detail={(isBusy && busyDetail) || detail}
			trailing={isBusy && <Spinner />}
			onPress={startAction}
			{...rowProps}
		/>
	);
}
