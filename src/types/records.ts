import type { Schemas } from './api';

/**
 * A record as the screens see it: the server's version with unsent changes applied.
 * The `ServerOwned` fields, and `serverChangedAt`, are absent until the record is first synced.
 */
type Local<Name extends keyof Schemas, ServerOwned extends keyof Schemas[Name] = never> = Omit<
  Schemas[Name],
  ServerOwned | 'deleted' | 'serverChangedAt'
> &
  Partial<Pick<Schemas[Name], ServerOwned>> & { serverChangedAt?: string };

/** Present while the record's file is in the op queue. Never persist `localUri`. */
interface LocalFile {
  localUri?: string;
  localPath?: string;
  /** The file is still the camera's or the library's original, which can be very large. */
  needsCompression?: boolean;
}

export type Project = Local<'Project'>;
export type Gallery = Local<'Gallery'>;
export type Photo = Local<'Photo', 'blobKey'> & LocalFile;
/** `number` is provisional while `snagReference` is absent. */
export type Pin = Local<'Pin', 'snagReference'>;
export type PinTask = Local<'PinTask'>;
export type PinEvent = Local<'PinEvent'>;
export type PinNote = Local<'PinNote'>;
export type Attachment = Local<'Attachment', 'blobKey'> & LocalFile;
export type Stroke = Local<'Stroke'>;
export type ShareLink = Local<'ShareLink'>;
export type GalleryComment = Local<'GalleryComment'>;
export type SignOff = Local<'SignOff', 'receivedAt'>;
export type Member = Local<'Member'>;

export interface Records {
  project: Project;
  gallery: Gallery;
  photo: Photo;
  pin: Pin;
  pinTask: PinTask;
  pinEvent: PinEvent;
  pinNote: PinNote;
  attachment: Attachment;
  stroke: Stroke;
  shareLink: ShareLink;
  galleryComment: GalleryComment;
  signOff: SignOff;
  member: Member;
}

export type RecordType = keyof Records;
export type AnyRecord = Records[RecordType];

export interface RecordRef<Type extends RecordType = RecordType> {
  type: Type;
  id: string;
}

export type PinStatus = Schemas['PinStatus'];
export type Priority = Schemas['Priority'];
/** `[x, y]`, in fractions of the image size. */
export type Point = Schemas['Point'];
export type SnagState = Schemas['SnagState'];
export type SnagCounts = Readonly<Record<SnagState, number>>;

/** A pin with its details and its position in the organisation. */
export interface Snag {
  id: string;
  state: SnagState;
  pin: Pin;
  task: PinTask;
  photo: Photo;
  gallery: Gallery;
  project: Project;
}

export interface ProjectSummary {
  project: Project;
  galleryCount: number;
  counts: SnagCounts;
  coverPhoto: Photo | undefined;
}

export interface SignOffStatus {
  signOff: SignOff;
  /** A snag was added or reopened after the signature. */
  hasChanged: boolean;
}
