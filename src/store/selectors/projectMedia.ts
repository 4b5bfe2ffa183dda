import type { ProjectMedia } from '@/sync/media/mediaDownloader';

import { ROOT_ID, type RecordView } from '../recordView';

/** The blob keys of a project's synced photos, and of the fix photos that are compared with them. */
export function listProjectBlobKeys(view: RecordView, projectId: string): string[] {
  return view.getChildren('gallery', projectId).flatMap(({ id: galleryId }) =>
    view.derive(galleryId, 'blobKeys', () => {
      const photos = view.getChildren('photo', galleryId);
      const fixPhotos = photos
        .flatMap((photo) => view.getChildren('pin', photo.id))
        .flatMap((pin) => view.getChildren('attachment', pin.id))
        .filter(({ purpose }) => purpose === 'fixPhoto');
      return [...photos, ...fixPhotos].flatMap(({ blobKey, localPath }) =>
        blobKey && !localPath ? blobKey : [],
      );
    }),
  );
}

export function listProjectMedia(view: RecordView): ProjectMedia[] {
  return view.getChildren('project', ROOT_ID).map(({ id, orgId, archived }) => ({
    id,
    orgId,
    isArchived: archived,
    blobKeys: listProjectBlobKeys(view, id),
  }));
}
