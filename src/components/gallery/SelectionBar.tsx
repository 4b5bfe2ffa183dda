import { useState } from 'react';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { useCoverChoice } from '@/hooks/useCoverChoice';
import { useCanDelete } from '@/hooks/usePermissions';
import type { Gallery } from '@/types/records';

import { DeletePhotosDialog } from './DeletePhotosDialog';
import { MovePhotosSheet } from './MovePhotosSheet';

interface SelectionBarProps {
  gallery: Gallery;
  photoIds: readonly string[];
  onDone: () => void;
}

export function SelectionBar({ gallery, photoIds, onDone }: SelectionBarProps) {
  const canDelete = useCanDelete('photo', photoIds);
  const setCover = useCoverChoice(gallery.id);
  const [openSheet, setOpenSheet] = useState<'move' | 'delete'>();
  const close = () => setOpenSheet(undefined);
  const [firstPhotoId] = photoIds;

  async function applyCover() {
    if (firstPhotoId && (await setCover(firstPhotoId))) onDone();
  }

  return (
    <BottomBar>
      <Button
        label="Set as cover"
        variant="secondary"
        size="medium"
        className="grow"
        isDisabled={photoIds.length !== 1}
        onPress={applyCover}
      />
      <Button
        label="Move"
        variant="secondary"
        size="medium"
        className="grow"
        isDisabled={!firstPhotoId}
        onPress={() => setOpenSheet('move')}
      />
      {canDelete && (
        <Button
          label="Delete"
          variant="danger"
          size="medium"
          className="grow"
          isDisabled={!firstPhotoId}
          onPress={() => setOpenSheet('delete')}
        />
      )}
      <MovePhotosSheet
        isVisible={openSheet === 'move'}
        gallery={gallery}
        photoIds={photoIds}
        onMoved={onDone}
        onClose={close}
      />
      <DeletePhotosDialog
        isVisible={openSheet === 'delete'}
        photoIds={photoIds}
        onDeleted={onDone}
        onClose={close}
      />
    </BottomBar>
  );
}
