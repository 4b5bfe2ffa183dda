import { showToast } from '@/components/common/Toast';

import { useAsyncAction } from './useAsyncAction';
import { useActions } from './useWorkspace';

/** Returns a function that makes a photo its gallery's cover, and resolves to whether it did. */
export function useCoverChoice(galleryId: string) {
  const { updateGallery } = useActions();
  return useAsyncAction(async (coverPhotoId: string) => {
    await updateGallery(galleryId, { coverPhotoId });
    showToast('Gallery cover changed.');
  }).run;
}
