import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { PhotoImage } from '@/components/common/PhotoImage';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Touchable } from '@/components/common/Touchable';
import type { CaptureMode } from '@/hooks/useCaptureMode';
import type { Photo } from '@/types/records';

const MODE_OPTIONS = [
  { value: 'shootOnly', label: 'Shoot only' },
  { value: 'pinEachShot', label: 'Pin each shot' },
] as const;

interface CaptureControlsProps {
  mode: CaptureMode;
  lastPhoto?: Photo;
  isShutterEnabled: boolean;
  onModeChange: (mode: CaptureMode) => void;
  onShutterPress: () => void;
  onLastPhotoPress: (photoId: string) => void;
  onDone: () => void;
}

export function CaptureControls(props: CaptureControlsProps) {
  const { lastPhoto, isShutterEnabled } = props;
  return (
    <View className="gap-5 px-7 py-4">
      <View className="w-[272px] max-w-full self-center">
        <SegmentedControl
          label="Capture mode"
          appearance="dark"
          options={MODE_OPTIONS}
          value={props.mode}
          onChange={props.onModeChange}
        />
      </View>
      <View className="flex-row items-center">
        <View className="flex-1 items-start">
          {lastPhoto && (
            <Touchable
              aria-label="Pin the last photo"
              onPress={() => props.onLastPhotoPress(lastPhoto.id)}
              className="h-14 w-14 overflow-hidden rounded-input border-2 border-white"
            >
              <PhotoImage media={lastPhoto} size="thumbnail" style={StyleSheet.absoluteFill} />
            </Touchable>
          )}
        </View>
        <Touchable
          aria-label="Take photo"
          disabled={!isShutterEnabled}
          hitSlop={12}
          onPress={() => props.onShutterPress()}
          className={`h-20 w-20 rounded-pill border-4 border-white p-1 ${isShutterEnabled ? '' : 'opacity-40'}`}
        >
          <View className="flex-1 rounded-pill bg-white" />
        </Touchable>
        <View className="flex-1 items-end">
          <Button label="Done" variant="viewer" size="medium" onPress={props.onDone} />
        </View>
      </View>
    </View>
  );
}
