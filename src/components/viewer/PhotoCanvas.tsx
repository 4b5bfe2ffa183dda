import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { PIN_MARKER_SIZE } from '@/components/common/PinMarker';
import { useCanvasZoom, type PinFocus } from '@/hooks/useCanvasZoom';
import { useDrawGesture } from '@/hooks/useDrawGesture';
import { usePinGestures } from '@/hooks/usePinGestures';
import { useZoomGestures } from '@/hooks/useZoomGestures';
import type { Photo, Snag } from '@/types/records';
import { fitImage, type Point, type Rect } from '@/utils/pinGeometry';

import { PhotoPage } from './PhotoPage';
import type { Pen } from './StrokeLayer';

export type ViewerMode = 'view' | 'pin' | 'draw';

interface PhotoCanvasProps {
  photo: Photo;
  /** The photos that a swipe moves through. It contains `photo`. */
  photos: readonly Photo[];
  snags: readonly Snag[];
  /** The screen area between the header and the tools. */
  frame: Rect;
  mode: ViewerMode;
  pen: Pen;
  selectedPinId?: string;
  focus?: PinFocus;
  onPhotoChange: (photoId: string) => void;
  onPinPress: (pinId: string) => void;
  onPinPlace: (position: Point) => void;
  onPinMove: (pinId: string, position: Point) => Promise<unknown>;
  onStroke: (points: Point[]) => Promise<unknown>;
}

/** Fills the screen behind the header and the tools, so that a pin can move above its sheet. */
export function PhotoCanvas(props: PhotoCanvasProps) {
  const { photo, photos, snags, frame, mode, pen, selectedPinId, onPinPress } = props;
  const { width, height } = photo;
  const layout = useMemo(() => fitImage({ width, height }, frame), [width, height, frame]);
  const zoom = useCanvasZoom(photo.id, layout, props.focus);
  const draggedPinId = useSharedValue<string | null>(null);
  const pageIndex = photos.findIndex(({ id }) => id === photo.id);
  const firstPageIndex = Math.max(0, pageIndex - 1);

  const { pagePosition, pinch, pan, doubleTap } = useZoomGestures({
    layout,
    zoom,
    draggedPinId,
    pageIndex,
    pageCount: photos.length,
    isDrawing: mode === 'draw',
    onPageChange: (index) => props.onPhotoChange((photos[index] ?? photo).id),
  });
  const { tap, drag, movedPin } = usePinGestures({
    layout,
    zoom,
    draggedPinId,
    pins: snags.map(({ pin }) => ({ id: pin.id, x: pin.x, y: pin.y })),
    markerHeight: PIN_MARKER_SIZE.height,
    onPinPress,
    onImagePress: (position) => mode === 'pin' && props.onPinPlace(position),
    onPinMove: props.onPinMove,
  });
  const { draw, draftPoints } = useDrawGesture({ layout, zoom, onStroke: props.onStroke });
  const composeGestures = {
    view: () => Gesture.Race(Gesture.Exclusive(doubleTap, tap), Gesture.Simultaneous(pinch, pan)),
    pin: () => Gesture.Race(tap, Gesture.Simultaneous(pinch, pan, drag)),
    draw: () => Gesture.Simultaneous(pinch, pan, draw),
  }[mode];

  return (
    <GestureDetector gesture={composeGestures()}>
      <View
        collapsable={false}
        // On Android, gestures pass through a sheet's clear backdrop.
        pointerEvents={selectedPinId ? 'none' : 'auto'}
        style={[StyleSheet.absoluteFill, { overflow: 'hidden' }]}
      >
        {photos.slice(firstPageIndex, pageIndex + 2).map((pagePhoto, offset) => (
          <PhotoPage
            key={pagePhoto.id}
            photo={pagePhoto}
            index={firstPageIndex + offset}
            isActive={pagePhoto.id === photo.id}
            frame={frame}
            pagePosition={pagePosition}
            zoom={zoom}
            movedPin={movedPin}
            draft={pagePhoto.id === photo.id ? { ...pen, points: draftPoints } : undefined}
            selectedPinId={selectedPinId}
            onPinActivate={onPinPress}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
