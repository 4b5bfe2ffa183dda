import { createHash } from 'node:crypto';

import type { RecordStore } from '../records/recordStore';
import type { ServerState } from '../state';
import type { Schemas } from '../types';
import { listLinkGalleries, listLinkPins, requireLinkScope, type LinkScope } from './linkScope';

export function getSnagState(records: RecordStore, pin: Schemas['Pin']): Schemas['SnagState'] {
  if (pin.status === 'resolved') return 'resolved';
  const latestEvent = records
    .list('pinEvents')
    .filter(({ pinId, type }) => pinId === pin.id && type !== 'assigned' && type !== 'commented')
    .at(-1);
  return latestEvent?.type === 'fixReported' ? 'readyToCheck' : 'open';
}

export function presentComment(
  records: RecordStore,
  comment: Schemas['PinNote'] | Schemas['GalleryComment'],
): Schemas['LinkComment'] {
  const { id, text, createdAt } = comment;
  const note: Partial<Schemas['PinNote']> = comment;
  const { source = 'client', reportsFix = false, rejectsFix = false, authorUserId } = note;
  const author = records.list('members').find(({ userId }) => userId && userId === authorUserId);
  const name = comment.clientName ?? author?.displayName ?? 'Former member';
  return { id, name, text, source, reportsFix, rejectsFix, createdAt };
}

/** The URLs are unsigned, and this server does not serve them. */
function presentImage({ link }: LinkScope, id: string): Schemas['LinkImage'] {
  const url = `/s/${link.token}/images/${id}`;
  return { id, thumbnailUrl: `${url}?size=thumbnail`, displayUrl: `${url}?size=display` };
}

function presentPin(scope: LinkScope, pin: Schemas['Pin']): Schemas['LinkPin'] {
  const { records, link } = scope;
  const { id, number, snagReference, x, y, status } = pin;
  const { title, room, trade, dueDate, priority } = records.find('pinTasks', id) ?? {};
  const isShown = (note: Schemas['PinNote']) =>
    note.shareLinkId === link.id || note.isShared || (note.rejectsFix && link.allowFixReports);
  return {
    id,
    number,
    snagReference,
    x,
    y,
    status,
    title,
    room,
    trade,
    ...(link.allowFixReports && { dueDate, priority }),
    state: getSnagState(records, pin),
    comments: records
      .list('pinNotes')
      .filter((note) => note.pinId === id && isShown(note))
      .map((note) => presentComment(records, note)),
    fixPhotos: records
      .list('attachments')
      .filter(({ pinId, purpose }) => pinId === id && purpose === 'fixPhoto')
      .map((attachment) => presentImage(scope, attachment.id)),
  };
}

function presentPhotos(scope: LinkScope, gallery: Schemas['Gallery']): Schemas['LinkPhoto'][] {
  const { records, link } = scope;
  const pins = listLinkPins(scope);
  return records
    .list('photos')
    .filter((photo) => photo.galleryId === gallery.id)
    .map(({ id, galleryId, width, height, takenAt }) => ({
      ...presentImage(scope, id),
      galleryId,
      galleryName: gallery.name,
      width,
      height,
      takenAt,
      downloadUrl: link.allowDownload ? `/s/${link.token}/photos/${id}/download` : undefined,
      pins: pins.filter((pin) => pin.photoId === id).map((pin) => presentPin(scope, pin)),
      strokes: records
        .list('strokes')
        .filter((stroke) => stroke.photoId === id)
        .map((stroke) => ({ colour: stroke.colour, width: stroke.width, points: stroke.points })),
    }))
    .filter((photo) => !link.trade || photo.pins.length > 0);
}

/** `signOffs` is always empty: this server takes no sign-off through a link. */
export function getLinkView(state: ServerState, token: string): Schemas['LinkView'] {
  const scope = requireLinkScope(state, token);
  const { organisation, records, link, project } = scope;
  const galleries = listLinkGalleries(scope);
  return {
    organisationName: organisation.details.name,
    projectName: project.name,
    galleryName: link.galleryId && galleries[0]?.name,
    trade: link.trade,
    allowDownload: link.allowDownload,
    allowFixReports: link.allowFixReports,
    allowSignOff: link.allowSignOff,
    isArchived: project.archived,
    photos: galleries.flatMap((gallery) => presentPhotos(scope, gallery)),
    comments: records
      .list('galleryComments')
      .filter((comment) => comment.shareLinkId === link.id)
      .map((comment) => presentComment(records, comment)),
    signOffs: [],
    listDigest: createHash('sha256')
      .update(JSON.stringify(listLinkPins(scope)))
      .digest('hex'),
  };
}
