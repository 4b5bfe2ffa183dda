import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Photo } from '@/types/records';

/** Multi-select among `photos`. `selectedIds` is undefined outside it, and Back leaves it. */
export function usePhotoSelection(photos: readonly Photo[], isAllowed: boolean) {
  const [pickedIds, setPickedIds] = useState<ReadonlySet<string>>();
  const isSelecting = isAllowed && pickedIds !== undefined;
  const stop = () => setPickedIds(undefined);
  usePreventRemove(isSelecting, stop);

  const toggle = useCallback((photoId: string) => {
    setPickedIds((current) => {
      const next = new Set(current);
      if (!next.delete(photoId)) next.add(photoId);
      return next;
    });
  }, []);

  const allIds = photos.map(({ id }) => id);
  return {
    selectedIds: isSelecting ? allIds.filter((id) => pickedIds.has(id)) : undefined,
    start: () => setPickedIds(new Set()),
    selectAll: () => setPickedIds(new Set(allIds)),
    toggle,
    stop,
  };
}
