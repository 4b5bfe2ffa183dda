import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { PIN_MARKER_SIZE, PinMarker } from '@/components/common/PinMarker';
import type { Snag } from '@/types/records';
import { toScreenPoint, type CanvasLayout, type PinPosition, type Zoom } from '@/utils/pinGeometry';
import { describePin } from '@/utils/pinText';

const { width: MARKER_WIDTH, height: MARKER_HEIGHT } = PIN_MARKER_SIZE;

interface CanvasPinProps {
  snag: Snag;
  layout: CanvasLayout;
  zoom: SharedValue<Zoom>;
  movedPin: SharedValue<PinPosition | null>;
  isDimmed: boolean;
  /** For screen readers. Touches go through the canvas's gestures. */
  onActivate: (pinId: string) => void;
}

/** A marker outside the zoomed layer, so that it keeps its size and stays sharp. */
export const CanvasPin = memo(function CanvasPin({
  snag,
  layout,
  zoom,
  movedPin,
  isDimmed,
  onActivate,
}: CanvasPinProps) {
  const { id, number, x, y } = snag.pin;
  const liftScale = useDerivedValue(() =>
    withTiming(movedPin.get()?.id === id ? 1.35 : 1, { duration: 120 }),
  );
  const positionStyle = useAnimatedStyle(() => {
    const moved = movedPin.get();
    const tip = toScreenPoint(moved?.id === id ? moved : { x, y }, layout, zoom.get());
    return {
      transform: [
        { translateX: tip.x - MARKER_WIDTH / 2 },
        { translateY: tip.y - MARKER_HEIGHT },
        { scale: liftScale.get() },
      ],
    };
  });

  return (
    <Animated.View
      accessible
      role="button"
      aria-label={describePin(snag)}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => onActivate(id)}
      testID={`pin-marker-${number}`}
      style={[styles.marker, isDimmed && styles.dimmed, positionStyle]}
    >
      <PinMarker number={number} state={snag.state} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: 0, top: 0, transformOrigin: 'bottom' },
  dimmed: { opacity: 0.4 },
});
