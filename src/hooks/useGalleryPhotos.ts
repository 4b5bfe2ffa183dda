import { listChildren } from '@/store/selectors/children';
import { countSnags } from '@/store/selectors/snags';
import { countOutstanding } from '@/utils/snagState';

import { useChildren, useView } from './useRecords';

export function useGalleryPhotos(galleryId: string) {
  const photos = useChildren('photo', galleryId);
  const photosWithOpenPins = useView((view) =>
    view.derive(galleryId, 'photosWithOpenPins', () =>
      listChildren(view, 'photo', galleryId).filter(
        ({ id }) => countOutstanding(countSnags(view, { type: 'photo', id })) > 0,
      ),
    ),
  );
  return { photos, photosWithOpenPins };
}
