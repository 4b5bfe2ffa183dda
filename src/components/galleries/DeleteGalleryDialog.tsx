import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { showToast } from '@/components/common/Toast';
import { useChildren } from '@/hooks/useRecords';
import { useActions } from '@/hooks/useWorkspace';
import type { Gallery } from '@/types/records';
import { formatCount } from '@/utils/format';

interface DeleteGalleryDialogProps {
  gallery: Gallery;
  isVisible: boolean;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteGalleryDialog({ gallery, onDeleted, ...props }: DeleteGalleryDialogProps) {
  const { deleteGallery } = useActions();
  const photoCount = useChildren('photo', gallery.id).length;
  const content =
    photoCount > 0
      ? `This deletes its ${formatCount(photoCount, 'photo')} for everyone, with all pins, notes and drawings.`
      : 'It has no photos.';
  return (
    <ConfirmDialog
      title={`Delete ${gallery.name}?`}
      message={`${content} Its share links stop working.`}
      confirmLabel="Delete gallery"
      onConfirm={async () => {
        await deleteGallery(gallery.id);
        showToast('Gallery deleted.');
        onDeleted?.();
      }}
      {...props}
    />
  );
}
