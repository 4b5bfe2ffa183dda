import type { Schemas } from '@/types/api';
import type { RecordRef, Records, RecordType } from '@/types/records';

/** Each record type's array in a pulled page. Parents precede their children. */
export const PAGE_FIELDS = {
  member: 'members',
  signOff: 'signOffs',
  project: 'projects',
  gallery: 'galleries',
  shareLink: 'shareLinks',
  galleryComment: 'galleryComments',
  photo: 'photos',
  stroke: 'strokes',
  pin: 'pins',
  pinTask: 'pinTasks',
  pinEvent: 'pinEvents',
  pinNote: 'pinNotes',
  attachment: 'attachments',
} as const satisfies Record<RecordType, keyof Schemas['SyncPage']>;

export const RECORD_TYPES = Object.keys(PAGE_FIELDS) as RecordType[];

export function mapRecordTypes<Value>(createValue: (type: RecordType) => Value) {
  const entries = RECORD_TYPES.map((type) => [type, createValue(type)]);
  return Object.fromEntries(entries) as Record<RecordType, Value>;
}

/** The types that are read from storage per parent instead of at start-up. */
export type LazyRecordType = 'pinNote' | 'stroke';

export function isLazyType(type: RecordType): type is LazyRecordType {
  return type === 'pinNote' || type === 'stroke';
}

const PARENT_GETTERS: { [Type in RecordType]: (record: Records[Type]) => RecordRef | undefined } = {
  member: () => undefined,
  // A sign-off outlives its gallery and its project.
  signOff: () => undefined,
  project: () => undefined,
  gallery: ({ projectId }) => ({ type: 'project', id: projectId }),
  // Deleting a gallery revokes its links and keeps them.
  shareLink: ({ projectId }) => ({ type: 'project', id: projectId }),
  galleryComment: ({ shareLinkId }) => ({ type: 'shareLink', id: shareLinkId }),
  photo: ({ galleryId }) => ({ type: 'gallery', id: galleryId }),
  stroke: ({ photoId }) => ({ type: 'photo', id: photoId }),
  pin: ({ photoId }) => ({ type: 'photo', id: photoId }),
  pinTask: ({ id }) => ({ type: 'pin', id }),
  pinEvent: ({ pinId }) => ({ type: 'pin', id: pinId }),
  pinNote: ({ pinId }) => ({ type: 'pin', id: pinId }),
  attachment: ({ pinId }) => ({ type: 'pin', id: pinId }),
};

/** Returns the record whose deletion also deletes `record`. */
export function getParent<Type extends RecordType>(type: Type, record: Records[Type]) {
  return PARENT_GETTERS[type](record);
}
