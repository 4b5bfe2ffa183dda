import { useCallback, useState } from 'react';

import { DeletedScreen } from '@/components/common/DeletedScreen';
import { PinSheet } from '@/components/pin/PinSheet';
import { PhotoViewer } from '@/components/viewer/PhotoViewer';
import { useRecord } from '@/hooks/useRecords';
import type { RootScreenProps } from '@/navigation/types';

/** The zoom at which the viewer opens on a pin. */
const OPENING_SCALE = 2;

interface PinSelection {
  pinId: string;
  isNew: boolean;
  isOpen: boolean;
  /** Counts the sheets opened so far; 0 is the pin that the route names. */
  key: number;
}

export function PhotoViewerScreen({ navigation, route }: RootScreenProps<'PhotoViewer'>) {
  const { photoId, pinId, isFromCapture = false } = route.params;
  const photo = useRecord('photo', photoId);
  const gallery = useRecord('gallery', photo?.galleryId);
  const [selection, setSelection] = useState<PinSelection | undefined>(
    pinId === undefined ? undefined : { pinId, isNew: false, isOpen: true, key: 0 },
  );

  const openPin = useCallback((selectedPinId: string, isNew = false) => {
    setSelection((previous) => ({
      pinId: selectedPinId,
      isNew,
      isOpen: true,
      key: (previous?.key ?? 0) + 1,
    }));
  }, []);
  const closePin = () => setSelection((current) => current && { ...current, isOpen: false });

  return (
    <>
      {photo && gallery ? (
        <PhotoViewer
          photo={photo}
          gallery={gallery}
          initialMode={pinId === undefined ? 'pin' : 'view'}
          isFromCapture={isFromCapture}
          selectedPinId={selection?.isOpen ? selection.pinId : undefined}
          minimumFocusScale={selection?.key === 0 ? OPENING_SCALE : 1}
          onPinOpen={openPin}
          onPhotoChange={(nextPhotoId) => navigation.setParams({ photoId: nextPhotoId })}
          onLeave={navigation.goBack}
        />
      ) : (
        <DeletedScreen title="This photo was deleted" message="Its pins and notes went with it." />
      )}
      {selection && (
        <PinSheet
          key={selection.key}
          isVisible={selection.isOpen}
          pinId={selection.pinId}
          isNew={selection.isNew}
          onClose={closePin}
          onNext={isFromCapture ? navigation.goBack : undefined}
        />
      )}
    </>
  );
}
