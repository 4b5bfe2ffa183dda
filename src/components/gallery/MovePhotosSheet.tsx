import { showToast } from '@/components/common/Toast';
import { GalleryPickerSheet } from '@/components/pickers/GalleryPickerSheet';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useActions } from '@/hooks/useWorkspace';
import type { Gallery } from '@/types/records';
import { formatCount } from '@/utils/format';

interface MovePhotosSheetProps {
  isVisible: boolean;
  /** The gallery that holds the photos now. */
  gallery: Gallery;
  photoIds: readonly string[];
  onMoved?: () => void;
  onClose: () => void;
}

export function MovePhotosSheet({ gallery, photoIds, onMoved, ...props }: MovePhotosSheetProps) {
  const { movePhotos } = useActions();
  const photoCount = formatCount(photoIds.length, 'photo');
  const move = useAsyncAction(async (galleryId: string) => {
    await movePhotos(photoIds, galleryId);
    showToast(`${photoCount} moved.`);
    onMoved?.();
  });
  return (
    <GalleryPickerSheet
      title={`Move ${photoCount} to`}
      projectId={gallery.projectId}
      excludedGalleryId={gallery.id}
      onSelect={move.run}
      {...props}
    />
  );
}
