import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampToImage,
  findPinAt,
  isInsideImage,
  toImageFraction,
  type CanvasLayout,
  type PinPosition,
  type Point,
  type Zoom,
} from '@/utils/pinGeometry';

import { useDevice } from './useDevice';

const LONG_PRESS_MS = 450;

interface PinGestureOptions {
  layout: CanvasLayout;
  zoom: SharedValue<Zoom>;
  draggedPinId: SharedValue<string | null>;
  pins: readonly PinPosition[];
  markerHeight: number;
  onPinPress(pinId: string): void;
  onImagePress(position: Point): void;
  /** Resolves once the position is stored, or its failure has been shown. */
  onPinMove(pinId: string, position: Point): Promise<unknown>;
}

/**
 * Taps and long-press drags. Markers have no gestures of their own: a hit test picks the nearest
 * of overlapping markers, and a pinch can start on one.
 */
export function usePinGestures(options: PinGestureOptions) {
  const { layout, zoom, draggedPinId, pins, markerHeight } = options;
  const { onPinPress, onImagePress, onPinMove } = options;
  const device = useDevice();
  /** The dragged pin's position, kept until the stored position replaces it. */
  const movedPin = useSharedValue<PinPosition | null>(null);

  function playLiftHaptic() {
    device.playHaptic('impact');
  }

  async function savePosition({ id, x, y }: PinPosition, hasMoved: boolean) {
    if (hasMoved) await onPinMove(id, { x, y });
    else onPinPress(id);
    if (!draggedPinId.get()) movedPin.set(null);
  }

  const tap = Gesture.Tap()
    .withTestId('photo-tap')
    .maxDuration(LONG_PRESS_MS)
    .maxDistance(12)
    .onStart((point) => {
      const pin = findPinAt(point, pins, layout, zoom.get(), markerHeight);
      const position = toImageFraction(point, layout, zoom.get());
      if (pin) scheduleOnRN(onPinPress, pin.id);
      else if (isInsideImage(position)) scheduleOnRN(onImagePress, position);
    });

  const drag = Gesture.Pan()
    .withTestId('pin-drag')
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart((point) => {
      const pin = findPinAt(point, pins, layout, zoom.get(), markerHeight);
      if (!pin) return;
      draggedPinId.set(pin.id);
      movedPin.set(pin);
      scheduleOnRN(playLiftHaptic);
    })
    .onChange(({ changeX, changeY }) => {
      const pin = movedPin.get();
      if (!pin || !draggedPinId.get()) return;
      const { scale } = zoom.get();
      const x = pin.x + changeX / (layout.image.width * scale);
      const y = pin.y + changeY / (layout.image.height * scale);
      movedPin.set({ id: pin.id, ...clampToImage({ x, y }) });
    })
    .onEnd(({ translationX, translationY }, isSuccess) => {
      const pin = movedPin.get();
      if (!pin || !draggedPinId.get()) return;
      if (isSuccess) scheduleOnRN(savePosition, pin, Math.hypot(translationX, translationY) > 2);
      else movedPin.set(null);
      draggedPinId.set(null);
    });

  return { tap, drag, movedPin };
}
