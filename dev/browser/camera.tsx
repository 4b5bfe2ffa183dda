import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import type { Camera, CameraPreviewProps } from '@/device/captureTypes';

import { describeImage } from './images';
import { phoneState } from './phoneState';

/** Files in dev/public/photos, in the order that the camera shows them. */
const SCENE_NAMES = [
  'door-frame',
  'window-crack',
  'radiator',
  'bathroom-tiles',
  'kitchen-units',
  'socket-skirting',
  'ceiling-stain',
  'brickwork',
];

let shotCount = 0;

const getSceneUrl = () => `/photos/${SCENE_NAMES[shotCount % SCENE_NAMES.length]}.jpg`;

/** Returns the scene in view and moves on to the next. */
export async function takeShot(): Promise<Blob> {
  const url = getSceneUrl();
  shotCount += 1;
  return (await fetch(url)).blob();
}

function CameraPreview({ ref, isTorchOn, onReady, onError, style }: CameraPreviewProps) {
  const [sceneUrl, setSceneUrl] = useState(getSceneUrl);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const shot = await takeShot();
      setSceneUrl(getSceneUrl());
      return describeImage(shot);
    },
  }));

  return (
    <View style={[style, isTorchOn && { filter: 'brightness(1.3)' }]}>
      <img
        src={sceneUrl}
        alt=""
        onLoad={onReady}
        onError={onError}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
      />
    </View>
  );
}

export const camera: Camera = {
  getPermission: async () => phoneState.getState().cameraPermission,
  async requestPermission() {
    if (phoneState.getState().cameraPermission === 'denied') return 'denied';
    phoneState.setState({ cameraPermission: 'granted' });
    return 'granted';
  },
  Preview: CameraPreview,
};
