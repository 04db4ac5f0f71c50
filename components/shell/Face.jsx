import Svg, { Path } from 'react-native-svg';
import { FACE_VIEW_BOX, listFaceShapes } from '@/lib/herd/face';

export function Face({ coat, size }) {
	return (
		<Svg aria-hidden width={size} height={size} viewBox={FACE_VIEW_BOX}>
			{listFaceShapes(coat).map(({ name, path, fill }) => (
				<Path key={name} d={path} fill={fill} />
			))}
		</Svg>
	);
}
