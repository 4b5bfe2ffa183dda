import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import type { Camera, CameraPreviewProps } from '../captureTypes';
import { detectFullStorage } from './fileAccess';

/** High enough to hide a second JPEG generation; 1 doubles the size of the temporary file. */
const CAPTURE_QUALITY = 0.92;

function CameraPreview({ ref, facing, isTorchOn, onReady, onError, style }: CameraPreviewProps) {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    takePicture: () =>
      detectFullStorage(async () => {
        if (!viewRef.current) throw new Error('takePicture requires a mounted preview.');
        const { uri, width, height } = await viewRef.current.takePictureAsync({
          quality: CAPTURE_QUALITY,
        });
        return { uri, width, height };
      }),
  }));

  return (
    <CameraView
      ref={viewRef}
      facing={facing}
      enableTorch={isTorchOn}
      // The app is locked to portrait, but a phone held sideways must take a landscape photo.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}

export const camera: Camera = {
  getPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
  Preview: CameraPreview,
};
