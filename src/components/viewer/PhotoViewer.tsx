import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { strokeColors } from '@/constants/theme';
import { usePermissions } from '@/hooks/usePermissions';
import { usePhotoEditing } from '@/hooks/usePhotoEditing';
import { useChildren } from '@/hooks/useRecords';
import { useSnags } from '@/hooks/useSnags';
import type { Gallery, Photo } from '@/types/records';
import { formatDateTime } from '@/utils/dates';
import { joinDetails } from '@/utils/format';
import type { Rect } from '@/utils/pinGeometry';
import { STROKE_WIDTHS } from '@/utils/strokes';

import { DrawTools } from './DrawTools';
import { PhotoCanvas, type ViewerMode } from './PhotoCanvas';
import { PhotoMenu } from './PhotoMenu';
import { PinStrip } from './PinStrip';
import type { Pen } from './StrokeLayer';
import { ViewerHint } from './ViewerHint';
import { ViewerToolbar } from './ViewerToolbar';

const DEFAULT_PEN: Pen = { colour: strokeColors.red, width: STROKE_WIDTHS.thin };

interface PhotoViewerProps {
  photo: Photo;
  gallery: Gallery;
  initialMode: ViewerMode;
  isFromCapture: boolean;
  /** The pin whose sheet is open. */
  selectedPinId?: string;
  minimumFocusScale: number;
  onPinOpen: (pinId: string, isNew?: boolean) => void;
  onPhotoChange: (photoId: string) => void;
  onLeave: () => void;
}

export function PhotoViewer(props: PhotoViewerProps) {
  const { photo, gallery, selectedPinId, onPinOpen, onPhotoChange } = props;
  const insets = useSafeAreaInsets();
  const permissions = usePermissions({ type: 'photo', id: photo.id });
  const photos = useChildren('photo', gallery.id);
  const snags = useSnags({ type: 'photo', id: photo.id });
  const editing = usePhotoEditing(photo, (pinId) => onPinOpen(pinId, true));
  const [frame, setFrame] = useState<Rect>();
  const [chosenMode, setChosenMode] = useState(props.initialMode);
  const [pen, setPen] = useState(DEFAULT_PEN);

  const mode = permissions.canEdit ? chosenMode : 'view';
  const index = photos.findIndex(({ id }) => id === photo.id);
  const selectedPin = snags.find(({ id }) => id === selectedPinId)?.pin;

  function showNeighbour() {
    const neighbour = photos[index + 1] ?? photos[index - 1];
    if (neighbour && !props.isFromCapture) onPhotoChange(neighbour.id);
    else props.onLeave();
  }

  return (
    <Screen appearance="dark">
      {frame && (
        <PhotoCanvas
          photo={photo}
          photos={photos}
          snags={snags}
          frame={frame}
          mode={mode}
          pen={pen}
          selectedPinId={selectedPin?.id}
          focus={selectedPin && { ...selectedPin, minimumScale: props.minimumFocusScale }}
          onPhotoChange={onPhotoChange}
          onPinPress={onPinOpen}
          onPinPlace={editing.placePin}
          onPinMove={editing.movePin}
          onStroke={(points) => editing.addStroke(points, pen)}
        />
      )}
      <View
        className="absolute inset-x-0 top-0 bg-viewerBackground"
        style={{ height: insets.top }}
      />
      <View className={`bg-viewerBackground ${selectedPin ? 'opacity-0' : 'opacity-100'}`}>
        <Header
          appearance="dark"
          title={joinDetails(gallery.name, snags[0]?.task.room)}
          subtitle={joinDetails(`${index + 1} of ${photos.length}`, formatDateTime(photo.takenAt))}
          actions={
            <PhotoMenu
              photo={photo}
              gallery={gallery}
              canEdit={permissions.canEdit}
              onAddPin={() => editing.placePin({ x: 0.5, y: 0.5 })}
              onDeleted={showNeighbour}
            />
          }
        />
      </View>
      <View
        testID="photo-frame"
        pointerEvents="none"
        className="flex-1"
        onLayout={({ nativeEvent: { layout } }) =>
          setFrame((current) =>
            layout.height > 0
              ? { x: layout.x, y: layout.y, width: layout.width, height: layout.height }
              : current,
          )
        }
      />
      <ViewerToolbar mode={mode} onModeChange={permissions.canEdit ? setChosenMode : undefined}>
        {mode === 'draw' ? (
          <DrawTools
            photoId={photo.id}
            pen={pen}
            onPenChange={setPen}
            onUndo={editing.undoStroke}
            onClear={editing.clearMyStrokes}
          />
        ) : (
          <>
            <ViewerHint mode={mode} hasPins={snags.length > 0} permissions={permissions} />
            <PinStrip key={photo.id} snags={snags} onPinPress={onPinOpen} />
          </>
        )}
      </ViewerToolbar>
    </Screen>
  );
}
