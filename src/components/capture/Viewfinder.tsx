import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { colors } from '@/constants/theme';
import type { CameraPreviewProps } from '@/device/captureTypes';
import { useDevice } from '@/hooks/useDevice';

/** iOS crops a picture to the preview's shape, so the preview keeps the sensor's. */
const SENSOR_ASPECT_RATIO = 3 / 4;

interface ViewfinderProps extends Omit<CameraPreviewProps, 'style'> {
  /** The preview blinks each time this rises. */
  shotCount: number;
}

export function Viewfinder({ shotCount, ...previewProps }: ViewfinderProps) {
  const { Preview } = useDevice().camera;
  const [availableHeight, setAvailableHeight] = useState<number>();
  const [initialShotCount] = useState(shotCount);
  const blinkOpacity = useSharedValue(0);
  const blinkStyle = useAnimatedStyle(() => ({ opacity: blinkOpacity.get() }));

  useEffect(() => {
    if (shotCount === initialShotCount) return;
    blinkOpacity.set(withSequence(withTiming(1, { duration: 40 }), withTiming(0)));
  }, [blinkOpacity, shotCount, initialShotCount]);

  return (
    <View
      className="flex-1 items-center justify-center overflow-hidden"
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
    >
      <View
        className="w-full overflow-hidden"
        style={{
          aspectRatio: SENSOR_ASPECT_RATIO,
          maxWidth: availableHeight && availableHeight * SENSOR_ASPECT_RATIO,
        }}
      >
        <Preview {...previewProps} style={StyleSheet.absoluteFill} />
        <Animated.View style={[StyleSheet.absoluteFill, styles.blink, blinkStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  blink: { backgroundColor: colors.viewerBackground, pointerEvents: 'none' },
});
