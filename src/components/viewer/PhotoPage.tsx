import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { PhotoImage } from '@/components/common/PhotoImage';
import { showToast } from '@/components/common/Toast';
import { useLazyChildren } from '@/hooks/useRecords';
import { useSnags } from '@/hooks/useSnags';
import type { Photo } from '@/types/records';
import { fitImage, type PinPosition, type Rect, type Zoom } from '@/utils/pinGeometry';

import { CanvasPin } from './CanvasPin';
import { StrokeLayer, type DraftStroke } from './StrokeLayer';

const PAGE_GAP = 16;

interface PhotoPageProps {
  photo: Photo;
  index: number;
  isActive: boolean;
  frame: Rect;
  pagePosition: SharedValue<number>;
  zoom: SharedValue<Zoom>;
  movedPin: SharedValue<PinPosition | null>;
  draft?: DraftStroke;
  selectedPinId?: string;
  onPinActivate: (pinId: string) => void;
}

/** One photo with its strokes and pins. The active page's neighbours wait beside the screen. */
export function PhotoPage(props: PhotoPageProps) {
  const { photo, index, isActive, frame, pagePosition, zoom, selectedPinId } = props;
  const snags = useSnags({ type: 'photo', id: photo.id });
  const { records: strokes = [], hasFailed, retry } = useLazyChildren('stroke', photo.id);
  const { width, height } = photo;
  const layout = useMemo(() => fitImage({ width, height }, frame), [width, height, frame]);

  useEffect(() => {
    if (!isActive || !hasFailed) return;
    const action = { label: 'Retry', onPress: retry };
    showToast("The drawings on this photo couldn't be read.", { type: 'error', action });
  }, [isActive, hasFailed, retry]);

  const pageStyle = useAnimatedStyle(() => {
    // Pages share one zoom, so a magnified neighbour must stay further away.
    const pageWidth = (frame.width + PAGE_GAP) * (isActive ? 1 : 2 * zoom.get().scale - 1);
    return { transform: [{ translateX: (index - pagePosition.get()) * pageWidth }] };
  });
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const imageBox = {
    position: 'absolute',
    left: frame.x + (frame.width - layout.image.width) / 2,
    top: frame.y + (frame.height - layout.image.height) / 2,
    ...layout.image,
  } as const;

  return (
    <Animated.View aria-hidden={!isActive} style={[StyleSheet.absoluteFill, pageStyle]}>
      <Animated.View testID={isActive ? 'active-photo' : undefined} style={[imageBox, zoomStyle]}>
        <View pointerEvents="none" className="flex-1">
          <PhotoImage
            media={photo}
            accessibilityLabel={`Site photo ${index + 1}`}
            size={isActive ? 'original' : 'display'}
            style={StyleSheet.absoluteFill}
          />
          <StrokeLayer strokes={strokes} image={layout.image} draft={props.draft} />
        </View>
      </Animated.View>
      {snags.map((snag) => (
        <CanvasPin
          key={snag.id}
          snag={snag}
          layout={layout}
          zoom={zoom}
          movedPin={props.movedPin}
          isDimmed={selectedPinId !== undefined && selectedPinId !== snag.id}
          onActivate={props.onPinActivate}
        />
      ))}
    </Animated.View>
  );
}
