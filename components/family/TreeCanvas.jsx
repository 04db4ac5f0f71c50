import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/components/ui/usePalette';
import { TreeNodes } from './TreeNodes';

export function TreeCanvas({ layout, camera, gesture }) {
	const palette = usePalette();
	const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
	const { bounds } = layout;
	const { x, y, scale } = camera;

	const layerStyle = {
		width: bounds.width,
		height: bounds.height,
		transformOrigin: 'top left',
		transform: [{ scale }, { translateX: bounds.left - x }, { translateY: bounds.top - y }],
	};
	// The SVG covers only the view: Android draws it into a bitmap, which a whole wide tree would overflow.
	const viewBox = [
		x - width / scale / 2,
		y - height / scale / 2,
		width / scale,
		height / scale,
	].join(' ');

	return (
		<GestureDetector gesture={gesture}>
			<View
				collapsable={false}
				className="flex-1 overflow-hidden"
				onLayout={(event) => setSize(event.nativeEvent.layout)}
			>
				{width > 0 && (
					<Svg aria-hidden width={width} height={height} viewBox={viewBox}>
						<Path
							d={layout.linkPath}
							fill="none"
							stroke={palette.mutedForeground}
							strokeOpacity={0.6}
							strokeWidth={1.5}
						/>
					</Svg>
				)}
				<View className="absolute left-1/2 top-1/2" style={layerStyle}>
					<TreeNodes layout={layout} />
				</View>
			</View>
		</GestureDetector>
	);
}
