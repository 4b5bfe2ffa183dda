import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { colors } from '@/constants/theme';
import { clampToImage, type Point } from '@/utils/pinGeometry';
import { buildStrokePath } from '@/utils/strokes';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The contract fixes the pad's proportions, so the certificate draws a signature undistorted. */
const PAD_SIZE = { width: 400, height: 200 };
const ASPECT_RATIO = PAD_SIZE.width / PAD_SIZE.height;

interface SignaturePadProps {
  /** In fractions of the pad. */
  strokes: readonly Point[][];
  hasError: boolean;
  onStroke: (points: Point[]) => void;
}

/** The stroke in progress is drawn on the UI thread; React renders once per finished stroke. */
export function SignaturePad({ strokes, hasError, onStroke }: SignaturePadProps) {
  const [width, setWidth] = useState(PAD_SIZE.width);
  const draftPoints = useSharedValue<Point[]>([]);
  const draftProps = useAnimatedProps(() => ({ d: buildStrokePath(draftPoints.get(), PAD_SIZE) }));

  function addPoint({ x, y }: Point) {
    'worklet';
    const point = { x: x / width, y: (y * ASPECT_RATIO) / width };
    draftPoints.set([...draftPoints.get(), clampToImage(point)]);
  }

  function finishStroke(points: Point[]) {
    onStroke(points);
    // The next stroke may have begun while this call waited for the JavaScript thread.
    draftPoints.set((current) => {
      const isFinished = current.length === points.length && current[0]?.x === points[0]?.x;
      return isFinished ? [] : current;
    });
  }

  // With no minimum distance, the pad claims a touch before the list around it can scroll.
  const draw = Gesture.Pan()
    .withTestId('signature')
    .minDistance(0)
    .maxPointers(1)
    .onBegin((point) => {
      draftPoints.set([]);
      addPoint(point);
    })
    .onUpdate(addPoint)
    .onFinalize(() => scheduleOnRN(finishStroke, draftPoints.get()));

  return (
    <GestureDetector gesture={draw}>
      <View
        accessible
        role="img"
        aria-label="Signature pad"
        accessibilityHint="Draw your signature with a finger"
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className={`overflow-hidden rounded-card border bg-surface ${hasError ? 'border-danger' : 'border-surface'}`}
        style={{ aspectRatio: ASPECT_RATIO }}
      >
        <View className="absolute inset-x-6 bottom-8 h-px bg-track" />
        <Svg width="100%" height="100%" viewBox={`0 0 ${PAD_SIZE.width} ${PAD_SIZE.height}`}>
          <G
            fill="none"
            stroke={colors.text}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            {strokes.map((points, index) => (
              <Path key={index} d={buildStrokePath(points, PAD_SIZE)} />
            ))}
            <AnimatedPath animatedProps={draftProps} />
          </G>
        </Svg>
      </View>
    </GestureDetector>
  );
}
