import { useMutation } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useSheet } from '@/components/ui/OverlayHost';
import { Sheet } from '@/components/ui/Sheet';

const FAILURE_MESSAGE =
	'The camera isn’t working. Close this and choose from your library instead.';

export function CameraSheet({ onCapture }) {
	const { closeSheet } = useSheet();
	const cameraRef = useRef(null);
	const [cameraState, setCameraState] = useState('starting');
	const capture = useMutation({
		mutationFn: () => cameraRef.current.takePictureAsync(),
		onSuccess({ uri }) {
			onCapture(uri);
			closeSheet();
		},
	});

	return (
		<Sheet
			title="Camera"
			errorMessage={cameraState === 'failed' || capture.isError ? FAILURE_MESSAGE : null}
		>
			<View className="flex-1 bg-media">
				<CameraView
					ref={cameraRef}
					facing="back"
					responsiveOrientationWhenOrientationLocked
					style={StyleSheet.absoluteFill}
					onCameraReady={() => setCameraState('ready')}
					onMountError={() => setCameraState('failed')}
				/>
			</View>
			{cameraState !== 'failed' && (
				<Button
					label="Capture"
					icon={Camera}
					isBusy={cameraState === 'starting' || capture.isPending}
					className="m-4"
					onPress={() => capture.mutate()}
				/>
			)}
		</Sheet>
	);
}
