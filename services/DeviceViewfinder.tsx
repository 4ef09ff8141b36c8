import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ViewfinderProps } from '@/lib/services/toolServices';

/** The back camera's live image. */
export function DeviceViewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async captureImage() {
      if (!cameraRef.current) throw new Error('captureImage requires a mounted CameraView');
      const { uri } = await cameraRef.current.takePictureAsync({ shutterSound: false });
      return { uri, mimeType: 'image/jpeg' };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
