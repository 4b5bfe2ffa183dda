import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { showToast } from '@/components/common/Toast';
import { useActions } from '@/hooks/useWorkspace';
import { formatCount } from '@/utils/format';

interface DeletePhotosDialogProps {
  isVisible: boolean;
  photoIds: readonly string[];
  onDeleted: () => void;
  onClose: () => void;
}

export function DeletePhotosDialog({ photoIds, onDeleted, ...props }: DeletePhotosDialogProps) {
  const { deletePhotos } = useActions();
  const photoCount = formatCount(photoIds.length, 'photo');
  const isSingle = photoIds.length === 1;
  return (
    <ConfirmDialog
      title={isSingle ? 'Delete this photo?' : `Delete ${photoCount}?`}
      message={`${isSingle ? 'Its' : 'Their'} pins, notes, attachments and drawings are deleted too, for everyone. This can't be undone.`}
      confirmLabel={isSingle ? 'Delete photo' : 'Delete photos'}
      onConfirm={async () => {
        await deletePhotos(photoIds);
        showToast(`${photoCount} deleted.`);
        onDeleted();
      }}
      {...props}
    />
  );
}
