import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PIN_MARKER_SIZE } from '@/components/common/PinMarker';
import { centreOn, NO_ZOOM, revealPin, type CanvasLayout, type Point } from '@/utils/pinGeometry';

import { UNCOVERED_HEIGHT } from './usePinSheetHeight';
import { ZOOM_TIMING } from './useZoomGestures';

export interface PinFocus extends Point {
  minimumScale: number;
}

/** Holds the zoom. It resets for each photo, and keeps the `focus` pin above its sheet. */
export function useCanvasZoom(photoId: string, layout: CanvasLayout, focus: PinFocus | undefined) {
  const zoom = useSharedValue(NO_ZOOM);
  const { top } = useSafeAreaInsets();
  const { x, y, minimumScale = 1 } = focus ?? {};

  useEffect(() => zoom.set(NO_ZOOM), [zoom, photoId]);

  useEffect(() => {
    if (x === undefined || y === undefined) return;
    const scale = Math.max(zoom.get().scale, minimumScale);
    const range = { top, bottom: top + UNCOVERED_HEIGHT };
    const revealed = revealPin({ x, y }, scale, layout, range, PIN_MARKER_SIZE.height);
    zoom.set(withTiming(revealed, ZOOM_TIMING));
    return () => zoom.set(withTiming(centreOn({ x, y }, scale, layout), ZOOM_TIMING));
  }, [zoom, layout, top, x, y, minimumScale]);

  return zoom;
}
