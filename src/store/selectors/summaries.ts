import type {
  Photo,
  PinEvent,
  ProjectSummary,
  RecordRef,
  SignOff,
  SignOffStatus,
} from '@/types/records';
import { countOutstanding } from '@/utils/snagState';

import { ROOT_ID, type RecordView } from '../recordView';
import { listChildren } from './children';
import { countSnags, listSnags } from './snags';

/** Returns the chosen cover while it is still in the gallery, otherwise the first photo. */
export function getCoverPhoto(view: RecordView, galleryId: string): Photo | undefined {
  const chosenPhoto = view.get('photo', view.get('gallery', galleryId)?.coverPhotoId ?? '');
  if (chosenPhoto?.galleryId === galleryId) return chosenPhoto;
  return listChildren(view, 'photo', galleryId)[0];
}

export function listProjectSummaries(view: RecordView): readonly ProjectSummary[] {
  return view.derive(ROOT_ID, 'projectSummaries', () =>
    listChildren(view, 'project').map((project) =>
      view.derive(project.id, 'summary', () => {
        const galleries = listChildren(view, 'gallery', project.id);
        const coverGallery = galleries.find(({ id }) => listChildren(view, 'photo', id).length > 0);
        return {
          project,
          galleryCount: galleries.length,
          counts: countSnags(view, { type: 'project', id: project.id }),
          coverPhoto: coverGallery && getCoverPhoto(view, coverGallery.id),
        };
      }),
    ),
  );
}

/** Returns the sign-offs of a gallery, or of a project and its galleries, oldest first. */
export function listSignOffs(
  view: RecordView,
  scope: RecordRef<'project' | 'gallery'>,
): readonly SignOff[] {
  const signOffs = listChildren(view, 'signOff').filter(
    ({ projectId, galleryId }) => scope.id === projectId || scope.id === galleryId,
  );
  return view.intern(scope.id, 'signOffs', signOffs);
}

/** Describes the latest sign-off whose scope is exactly `scope`. */
export function getSignOffStatus(
  view: RecordView,
  scope: RecordRef<'project' | 'gallery'>,
): SignOffStatus | undefined {
  const signOff = listSignOffs(view, scope)
    .filter(({ projectId, galleryId }) => (galleryId ?? projectId) === scope.id)
    .pop();
  if (!signOff) return undefined;
  const version = `${signOff.id}/${signOff.serverChangedAt}`;
  const hasChanged = view.derive(scope.id, `hasChanged/${version}`, () =>
    hasChangedSince(view, scope, signOff),
  );
  return view.intern(scope.id, 'signOffStatus', { signOff, hasChanged });
}

/**
 * Times alone miss a snag that another phone added offline before the signature, so the order of
 * arrival at the server and the signed totals count too.
 */
function hasChangedSince(
  view: RecordView,
  scope: RecordRef<'project' | 'gallery'>,
  signOff: SignOff,
) {
  const snags = listSnags(view, scope);
  if (snags.length > signOff.resolvedCount + signOff.outstandingCount) return true;
  if (countOutstanding(countSnags(view, scope)) > signOff.outstandingCount) return true;

  const signedTime = Date.parse(signOff.createdAt);
  const isLater = ({ createdAt, serverChangedAt = '' }: PinEvent) =>
    Date.parse(createdAt) > signedTime ||
    (signOff.serverChangedAt !== undefined && serverChangedAt > signOff.serverChangedAt);
  return snags.some(({ id }) =>
    view
      .getChildren('pinEvent', id)
      .some((event) => (event.type === 'created' || event.type === 'reopened') && isLater(event)),
  );
}

/** True if `userId` created every photo and pin in `scope`, which lets a member delete it. */
export function isEntirelyOwnedBy(
  view: RecordView,
  scope: RecordRef<'gallery' | 'photo'>,
  userId: string,
): boolean {
  if (scope.type === 'gallery') {
    return view
      .getChildren('photo', scope.id)
      .every(({ id }) => isEntirelyOwnedBy(view, { type: 'photo', id }, userId));
  }
  const records = [view.get('photo', scope.id), ...view.getChildren('pin', scope.id)];
  return records.every((record) => record?.createdBy === userId);
}
