import { router } from 'expo-router';
import ListIcon from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize from 'lucide-react-native/icons/maximize';
import Network from 'lucide-react-native/icons/network';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { AnimalLinkRow } from '@/components/animal/AnimalLinkRow';
import { AnimalSheet } from '@/components/animal/AnimalSheet';
import { IconButton } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { useOverlays } from '@/components/ui/OverlayHost';
import { BackBar, Screen } from '@/components/ui/Screen';
import { useHerd } from '@/context/HerdProvider';
import { formatRelation, layOutFamilyTree } from '@/lib/family/treeLayout';
import { getAnimalPath } from '@/lib/herd/animalFacts';
import { TreeCanvas } from './TreeCanvas';
import { useTreeCamera } from './useTreeCamera';

const ZOOM_STEP = 1.4;

function FamilyView({ animal, extraControl }) {
	const herd = useHerd();
	const { openSheet } = useOverlays();
	const layout = useMemo(() => layOutFamilyTree(herd, animal), [herd, animal]);
	const { camera, gesture, zoomCamera, resetCamera } = useTreeCamera(layout.bounds);
	const [isShowingList, setIsShowingList] = useState(false);
	const relatives = layout.nodes.filter((node) => node.animal && node.generation > 0);

	return (
		<>
			{relatives.length === 0 && (
				<View className="px-4 pt-1">
					<Notice
						icon={Network}
						message={`${animal.name} has no recorded family yet.`}
						action={{
							label: 'Choose parents',
							onPress: () => openSheet(<AnimalSheet record={animal} />),
						}}
					/>
				</View>
			)}
			{isShowingList ? (
				<List
					items={relatives}
					renderItem={(node) => (
						<AnimalLinkRow animal={node.animal} detail={formatRelation(node)} />
					)}
					isJoined
				/>
			) : (
				<TreeCanvas layout={layout} camera={camera} gesture={gesture} />
			)}
			<View className="my-2 flex-row self-center rounded-full bg-card px-2">
				<IconButton
					label={isShowingList ? 'Show as tree' : 'Show as list'}
					icon={isShowingList ? Network : ListIcon}
					onPress={() => setIsShowingList(!isShowingList)}
				/>
				{!isShowingList && (
					<>
						<IconButton label="Zoom out" icon={ZoomOut} onPress={() => zoomCamera(1 / ZOOM_STEP)} />
						<IconButton
							label={`Centre on ${animal.name}`}
							icon={LocateFixed}
							onPress={resetCamera}
						/>
						<IconButton label="Zoom in" icon={ZoomIn} onPress={() => zoomCamera(ZOOM_STEP)} />
					</>
				)}
				{extraControl}
			</View>
		</>
	);
}

export function FamilyTab({ animal }) {
	return (
		<FamilyView
			animal={animal}
			extraControl={
				<IconButton
					label="Full screen"
					icon={Maximize}
					onPress={() => router.push(`${getAnimalPath(animal.id)}/family`)}
				/>
			}
		/>
	);
}

export function FamilyScreen({ animal }) {
	return (
		<Screen>
			<BackBar title="Family tree" />
			<FamilyView animal={animal} />
		</Screen>
	);
}
