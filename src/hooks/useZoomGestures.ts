import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clamp,
  clampZoom,
  getSwipeTarget,
  NO_ZOOM,
  zoomAbout,
  type CanvasLayout,
  type Zoom,
} from '@/utils/pinGeometry';

export const ZOOM_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

const DOUBLE_TAP_SCALE = 2.5;
/** A zoom too slight to notice would still block the swipe. */
const SNAP_BACK_SCALE = 1.05;
const MOMENTUM_SECONDS = 0.12;
/** How far the first and the last page can be pulled, in pages. */
const OVERSCROLL = 0.12;

interface ZoomGestureOptions {
  layout: CanvasLayout;
  zoom: SharedValue<Zoom>;
  /** Holds a pin's id while that pin, not the image, follows the finger. */
  draggedPinId: SharedValue<string | null>;
  pageIndex: number;
  pageCount: number;
  /** One finger draws, so only two fingers pan. */
  isDrawing: boolean;
  onPageChange(index: number): void;
}

/** Pinch, pan, double tap and the swipe between photos. `pagePosition` is a fractional index. */
export function useZoomGestures(options: ZoomGestureOptions) {
  const { layout, zoom, draggedPinId, pageIndex, pageCount, isDrawing, onPageChange } = options;
  const pagePosition = useSharedValue(pageIndex);
  /** What the pan in progress moves. */
  const panTarget = useSharedValue<'page' | 'image' | 'pin'>('image');
  const pageWidth = layout.frame.width;

  // A swipe ends less than a page from its target. Any other change of index is a jump.
  useEffect(() => {
    const isSwipe = Math.abs(pagePosition.get() - pageIndex) < 1;
    pagePosition.set(isSwipe ? withTiming(pageIndex, ZOOM_TIMING) : pageIndex);
  }, [pagePosition, pageIndex]);

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onStart(() => {
      panTarget.set('image');
      pagePosition.set(withTiming(pageIndex, ZOOM_TIMING));
    })
    .onChange(({ focalX, focalY, scaleChange }) => {
      const current = zoom.get();
      zoom.set(zoomAbout({ x: focalX, y: focalY }, current.scale * scaleChange, layout, current));
    })
    .onEnd(() => {
      if (zoom.get().scale < SNAP_BACK_SCALE) zoom.set(NO_ZOOM);
    });

  const pan = Gesture.Pan()
    .withTestId('photo-pan')
    .averageTouches(true)
    .minPointers(isDrawing ? 2 : 1)
    .onStart(({ numberOfPointers }) => {
      if (draggedPinId.get()) panTarget.set('pin');
      else panTarget.set(numberOfPointers === 1 && zoom.get().scale === 1 ? 'page' : 'image');
    })
    .onChange(({ changeX, changeY, translationX }) => {
      if (panTarget.get() === 'page') {
        const position = pageIndex - translationX / pageWidth;
        pagePosition.set(clamp(position, -OVERSCROLL, pageCount - 1 + OVERSCROLL));
      } else if (panTarget.get() === 'image') {
        const { scale, x, y } = zoom.get();
        zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, layout));
      }
    })
    .onEnd((event) => {
      if (panTarget.get() === 'page') {
        const pages = { index: pageIndex, count: pageCount, width: pageWidth };
        const targetIndex = getSwipeTarget(event, pages);
        pagePosition.set(withTiming(targetIndex, ZOOM_TIMING));
        scheduleOnRN(onPageChange, targetIndex);
      } else if (panTarget.get() === 'image' && !isDrawing) {
        const { scale, x, y } = zoom.get();
        const restX = x + event.velocityX * MOMENTUM_SECONDS;
        const restY = y + event.velocityY * MOMENTUM_SECONDS;
        zoom.set(withTiming(clampZoom({ scale, x: restX, y: restY }, layout), ZOOM_TIMING));
      }
    });

  const doubleTap = Gesture.Tap()
    .withTestId('photo-double-tap')
    .numberOfTaps(2)
    .maxDelay(220)
    .maxDistance(24)
    .onStart((point) => {
      const current = zoom.get();
      const target =
        current.scale > 1 ? NO_ZOOM : zoomAbout(point, DOUBLE_TAP_SCALE, layout, current);
      zoom.set(withTiming(target, ZOOM_TIMING));
    });

  return { pagePosition, pinch, pan, doubleTap };
}
