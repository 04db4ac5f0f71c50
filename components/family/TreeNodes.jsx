import { clsx } from 'clsx';
import { router } from 'expo-router';
import { memo, useRef } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/animal/Avatar';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/context/ClockProvider';
import { formatRelation, NODE_HEIGHT, NODE_WIDTH } from '@/lib/family/treeLayout';
import { formatAge, getAnimalPath, isArchived, UNKNOWN_NAME } from '@/lib/herd/animalFacts';

const FACE_SIZE = 56;
const MAX_TAP_DISTANCE = 10;
// The nodes have a fixed size; zooming and the list view serve larger text.
const LABEL_PROPS = { maxFontSizeMultiplier: 1, className: 'w-full text-center' };

/** A node moves with the finger that pans the tree, so a drag ends on it just as a tap does. */
function NodeLink({ path, ...props }) {
	const pressStartRef = useRef(null);

	function savePressStart({ nativeEvent }) {
		pressStartRef.current = nativeEvent;
	}

	function openUnlessDragged({ nativeEvent: pressEnd }) {
		const pressStart = pressStartRef.current ?? pressEnd;
		pressStartRef.current = null;
		const isDrag =
			Math.hypot(pressEnd.pageX - pressStart.pageX, pressEnd.pageY - pressStart.pageY) >
			MAX_TAP_DISTANCE;
		if (!isDrag) router.push(path);
	}

	return <Touchable onPressIn={savePressStart} onPress={openUnlessDragged} {...props} />;
}

function TreeNode({ node, bounds }) {
	const today = useToday();
	const { animal, generation, x, y } = node;
	const isRoot = generation === 0;
	const name = animal?.name ?? UNKNOWN_NAME;
	const caption = isRoot ? formatAge(animal, today) : formatRelation(node);
	const isLink = Boolean(animal) && !isRoot;
	const Container = isLink ? NodeLink : View;
	const linkProps = isLink && {
		'aria-label': `${name}, ${caption}`,
		path: getAnimalPath(animal.id),
	};

	return (
		<Container
			className={clsx(
				'absolute items-center rounded-card pt-1',
				isRoot && 'justify-center bg-primary-tint',
			)}
			style={{
				left: x - bounds.left - NODE_WIDTH / 2,
				top: y - bounds.top - NODE_HEIGHT / 2,
				width: NODE_WIDTH,
				height: NODE_HEIGHT,
			}}
			{...linkProps}
		>
			{animal ? (
				<View className={isArchived(animal) ? 'opacity-50' : undefined}>
					<Avatar animal={animal} size={FACE_SIZE} />
				</View>
			) : (
				<View className="h-14 w-14 items-center justify-center rounded-full border border-dashed border-muted-foreground">
					<Text tone="muted">?</Text>
				</View>
			)}
			<Text variant="label" numberOfLines={1} {...LABEL_PROPS}>
				{name}
			</Text>
			<Caption numberOfLines={2} {...LABEL_PROPS}>
				{caption}
			</Caption>
		</Container>
	);
}

/** Memoized, so that panning moves the layer without rendering its nodes again. */
export const TreeNodes = memo(function TreeNodes({ layout }) {
	return layout.nodes.map((node) => <TreeNode key={node.id} node={node} bounds={layout.bounds} />);
});
