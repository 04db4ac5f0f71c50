import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/animal/Avatar';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useOverlays, useSheet } from '@/components/ui/OverlayHost';
import { Row } from '@/components/ui/Row';
import { ScreenScroll } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { WeightAlertNotice } from '@/components/weight/WeightAlert';
import { useHerd } from '@/context/HerdProvider';
import { playHaptic } from '@/device/haptics';
import { useLocalValue } from '@/hooks/useLocalValue';
import { formatCount } from '@/lib/textFormat';
import { formatWeight } from '@/lib/weight/units';
import { EMPTY_DRAFT, listDraftEntries } from '@/lib/weight/weighIn';
import { DRAFT_NAME } from './useWeighIn';
import { WeighInForm } from './WeighInForm';

function WeighInAlerts({ title, alerts }) {
	const { weightUnit } = useHerd();
	const { closeSheet } = useSheet();
	return (
		<Sheet title={title} saveLabel="Done" onSave={closeSheet}>
			<ScreenScroll className="gap-2.5">
				{alerts.map(({ animal, alert }) => (
					<Card key={animal.id}>
						<Row
							leading={<Avatar animal={animal} />}
							title={animal.name}
							detail={formatWeight(alert.latest.grams, weightUnit)}
						/>
						<View className="px-3.5 pb-3.5">
							<WeightAlertNotice alert={alert} />
						</View>
					</Card>
				))}
			</ScreenScroll>
		</Sheet>
	);
}

export function WeighInSheet({ initialFilterId }) {
	const { closeSheet } = useSheet();
	const [storedDraft] = useLocalValue(DRAFT_NAME);
	const [result, setResult] = useState(null);

	function showResult({ savedCount, alerts }) {
		const title = `${formatCount(savedCount, 'weight')} saved`;
		playHaptic();
		if (alerts.length > 0) {
			setResult({ title, alerts });
		} else {
			closeSheet();
			showToast(title);
		}
	}

	if (result) return <WeighInAlerts {...result} />;
	if (storedDraft === undefined) return null;
	return (
		<WeighInForm
			initialDraft={storedDraft ?? EMPTY_DRAFT}
			initialFilterId={initialFilterId}
			onSaved={showResult}
		/>
	);
}

export function UnfinishedWeighInNotice() {
	const { activeAnimals } = useHerd();
	const { openSheet } = useOverlays();
	const [draft] = useLocalValue(DRAFT_NAME);
	const entryCount = draft ? listDraftEntries(draft, activeAnimals).length : 0;
	if (entryCount === 0) return null;
	return (
		<Notice
			tone="primary"
			icon={Scale}
			message={`You typed ${formatCount(entryCount, 'weight')} without saving.`}
			action={{ label: 'Finish weigh-in', onPress: () => openSheet(<WeighInSheet />) }}
		/>
	);
}
