import type { CapturedImage, Coordinates } from '@/device/captureTypes';
import { getCompressedSize } from '@/device/photoSize';
import { awaitsUpload } from '@/sync/ops';
import type { Stroke } from '@/types/records';

import { listChildren } from '../selectors/children';
import { deleteWithFile } from './deleteWithFile';
import { explainFailure, type OpWriter } from './opWriter';

export interface NewPhoto extends CapturedImage {
  /** Default: now. */
  takenAt?: string | null;
  coordinates?: Coordinates | null;
}

export function createPhotoActions(writer: OpWriter) {
  const { store, context } = writer;

  /** Resolves with the id once the raw photo is stored. Compression follows in the background. */
  async function addPhoto(galleryId: string, photo: NewPhoto): Promise<string> {
    const takenAt = photo.takenAt ?? writer.getTimestamp();
    const photoId = await writer.writeNewWithFile(
      photo.uri,
      (path) => context.device.files.copyIn(photo.uri, path),
      (id, path) =>
        writer.buildCreate(
          { type: 'photo', id },
          { type: 'gallery', id: galleryId },
          {
            galleryId,
            ...getCompressedSize(photo),
            ...photo.coordinates,
            takenAt,
            updatedAt: writer.getTimestamp(),
          },
          { file: { path, mimeType: 'image/jpeg', needsCompression: true } },
        ),
    );
    context.files.compressInBackground(store.queue, store.projector.listOps('photo', photoId));
    return photoId;
  }

  /** Adds a location fix that arrived after the shot. Does nothing if the photo is deleted. */
  async function setPhotoLocation(photoId: string, { lat, lng }: Coordinates): Promise<void> {
    await explainFailure(() =>
      store.queue.update(store.projector.listOps('photo', photoId), (op) =>
        awaitsUpload(op) ? { payload: { ...op.payload, lat, lng } } : undefined,
      ),
    );
    await writer.write(() =>
      store.view.get('photo', photoId) ? writer.buildUpdate('photo', photoId, { lat, lng }) : [],
    );
  }

  async function deleteOwnStrokes(photoId: string, select: (strokes: Stroke[]) => Stroke[]) {
    await store.loadChildren('stroke', photoId);
    await writer.write(() => {
      const strokes = listChildren(store.view, 'stroke', photoId);
      const ownStrokes = strokes.filter((stroke) => stroke.authorUserId === writer.userId);
      return select(ownStrokes).flatMap((stroke) => writer.buildDelete('stroke', stroke.id));
    });
  }

  return {
    addPhoto,
    setPhotoLocation,
    /** `galleryId` must be in the photos' own project. */
    movePhotos: (photoIds: readonly string[], galleryId: string) =>
      writer.write(() => photoIds.flatMap((id) => writer.buildUpdate('photo', id, { galleryId }))),
    deletePhotos: (photoIds: readonly string[]) => deleteWithFile(writer, 'photo', photoIds),

    addStroke: (photoId: string, stroke: Pick<Stroke, 'colour' | 'width' | 'points'>) =>
      writer.writeNew((id) => {
        const { colour, width, points } = stroke;
        // Undo removes the latest stroke, so no two strokes of a photo share a time.
        const latestStroke = listChildren(store.view, 'stroke', photoId).slice(-1)[0];
        const createdAt = writer.getTimestamp(latestStroke?.createdAt);
        const payload = { photoId, colour, width, points, createdAt };
        return [
          writer.buildCreate({ type: 'stroke', id }, { type: 'photo', id: photoId }, payload),
        ];
      }),
    undoStroke: (photoId: string) => deleteOwnStrokes(photoId, (strokes) => strokes.slice(-1)),
    clearMyStrokes: (photoId: string) => deleteOwnStrokes(photoId, (strokes) => strokes),
  };
}
