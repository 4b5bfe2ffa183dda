import Flashlight from 'lucide-react-native/icons/flashlight';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCaptureMode } from '@/hooks/useCaptureMode';
import { useChildren } from '@/hooks/useRecords';
import { useShutter } from '@/hooks/useShutter';
import type { Gallery } from '@/types/records';

import { CaptureControls } from './CaptureControls';
import { Viewfinder } from './Viewfinder';

interface CameraSessionProps {
  gallery: Gallery;
  isAllowed: boolean;
  /** The camera is released while another screen covers this one. */
  isFocused: boolean;
  onError: () => void;
  onPinPhoto: (photoId: string) => void;
  /** Must be stable. */
  onDone: () => void;
}

export function CameraSession(props: CameraSessionProps) {
  const { gallery, isAllowed, isFocused, onPinPhoto, onDone } = props;
  const { cameraRef, shotCount, savedPhotoIds, takeShot, runAfterShots } = useShutter(
    gallery.id,
    isAllowed,
  );
  const savedPhotos = useChildren('photo', gallery.id).filter(({ id }) =>
    savedPhotoIds.includes(id),
  );
  const { mode, selectMode } = useCaptureMode();
  const [isFrontFacing, setIsFrontFacing] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isReady, setIsReady] = useState(false);
  const markReady = useCallback(() => setIsReady(true), []);
  const isCameraOn = isAllowed && isFocused;
  if (isReady && !isCameraOn) setIsReady(false);

  const finishSession = useCallback(() => void runAfterShots(onDone), [runAfterShots, onDone]);
  useAndroidBack(true, finishSession);

  const pinnedShot = useAsyncAction(async () => {
    const photoId = await takeShot();
    if (photoId) onPinPhoto(photoId);
  });

  return (
    <>
      <View className="flex-row items-center gap-2.5 px-page py-2">
        <IconButton
          icon={Flashlight}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          variant={isTorchOn ? 'white' : 'viewer'}
          isDisabled={isFrontFacing}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
        <View className="flex-1 items-center">
          <Text variant="heading" role="heading" color="white" numberOfLines={1}>
            {gallery.name}
          </Text>
          <Text variant="caption" color="viewerTextSecondary" aria-live="polite" numberOfLines={1}>
            {savedPhotos.length > 0
              ? `${savedPhotos.length} saved on this phone`
              : 'Works without signal'}
          </Text>
        </View>
        <IconButton
          icon={SwitchCamera}
          label="Flip camera"
          variant="viewer"
          onPress={() => {
            setIsFrontFacing(!isFrontFacing);
            setIsTorchOn(false);
          }}
        />
      </View>
      {isCameraOn ? (
        <Viewfinder
          ref={cameraRef}
          facing={isFrontFacing ? 'front' : 'back'}
          isTorchOn={isTorchOn}
          shotCount={shotCount}
          onReady={markReady}
          onError={props.onError}
        />
      ) : (
        <View className="flex-1" />
      )}
      <CaptureControls
        mode={mode}
        lastPhoto={savedPhotos.at(-1)}
        isShutterEnabled={isReady}
        onModeChange={selectMode}
        onShutterPress={mode === 'pinEachShot' ? pinnedShot.run : takeShot}
        onLastPhotoPress={(photoId) => runAfterShots(() => onPinPhoto(photoId))}
        onDone={finishSession}
      />
    </>
  );
}
