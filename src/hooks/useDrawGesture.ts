import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampToImage,
  isInsideImage,
  toImageFraction,
  type CanvasLayout,
  type Point,
  type Zoom,
} from '@/utils/pinGeometry';

interface DrawGestureOptions {
  layout: CanvasLayout;
  zoom: SharedValue<Zoom>;
  /** Resolves once the stroke is stored, or its failure has been shown. */
  onStroke(points: Point[]): Promise<unknown>;
}

/** One-finger drawing. `draftPoints` holds the stroke in progress, in image fractions. */
export function useDrawGesture({ layout, zoom, onStroke }: DrawGestureOptions) {
  const draftPoints = useSharedValue<Point[]>([]);
  const isStrokeActive = useSharedValue(false);

  // The draft stays until the stored stroke replaces it, so that the line does not flicker.
  async function saveStroke(points: Point[]) {
    await onStroke(points);
    if (!isStrokeActive.get()) draftPoints.set([]);
  }

  function discardStroke() {
    'worklet';
    if (isStrokeActive.get()) draftPoints.set([]);
    isStrokeActive.set(false);
  }

  const draw = Gesture.Pan()
    .withTestId('photo-draw')
    .minDistance(1)
    .onBegin((point) => {
      isStrokeActive.set(true);
      draftPoints.set([toImageFraction(point, layout, zoom.get())].filter(isInsideImage));
    })
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches > 1) discardStroke();
    })
    .onUpdate((point) => {
      // When two fingers land together, iOS calls `onBegin` after `onTouchesDown`.
      if (point.numberOfPointers > 1) discardStroke();
      const fraction = toImageFraction(point, layout, zoom.get());
      const points = draftPoints.get();
      if (isStrokeActive.get() && (points.length > 0 || isInsideImage(fraction))) {
        draftPoints.set([...points, clampToImage(fraction)]);
      }
    })
    .onFinalize((_event, isSuccess) => {
      if (isSuccess && isStrokeActive.get() && draftPoints.get().length > 0) {
        isStrokeActive.set(false);
        scheduleOnRN(saveStroke, draftPoints.get());
      } else {
        discardStroke();
      }
    });

  return { draw, draftPoints };
}
