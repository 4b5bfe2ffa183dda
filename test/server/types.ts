import type { components } from '@/api/schema';

export type Schemas = components['schemas'];

/** The record type of each array in a pulled page. */
export interface Records {
  projects: Schemas['Project'];
  galleries: Schemas['Gallery'];
  photos: Schemas['Photo'];
  pins: Schemas['Pin'];
  pinTasks: Schemas['PinTask'];
  pinEvents: Schemas['PinEvent'];
  pinNotes: Schemas['PinNote'];
  attachments: Schemas['Attachment'];
  strokes: Schemas['Stroke'];
  shareLinks: Schemas['ShareLink'];
  galleryComments: Schemas['GalleryComment'];
  signOffs: Schemas['SignOff'];
  members: Schemas['Member'];
}

export type Collection = keyof Records;

export const COLLECTION_BY_ENTITY = {
  project: 'projects',
  gallery: 'galleries',
  photo: 'photos',
  pin: 'pins',
  pinTask: 'pinTasks',
  pinNote: 'pinNotes',
  attachment: 'attachments',
  stroke: 'strokes',
  shareLink: 'shareLinks',
  signOff: 'signOffs',
} as const satisfies Record<Schemas['Entity'], Collection>;

export type EntityRecord<E extends Schemas['Entity']> = Records[(typeof COLLECTION_BY_ENTITY)[E]];

/** A signed-in user and one of their active memberships. */
export interface Account {
  token: string;
  user: Schemas['User'];
  orgId: string;
  membershipId: string;
}

export interface ServerRequest {
  method: string;
  /** A path with an optional query string, or an absolute URL. */
  url: string;
  headers?: { authorization?: string };
  /** Parsed JSON, or multipart fields with each file as a `Uint8Array`. */
  body?: unknown;
}

export interface ServerResponse {
  status: number;
  headers?: Record<string, string>;
  body?: unknown;
}

export interface Switches {
  /** Latency of each request through the adapter. */
  delayMs: number;
  /** Fails each request through the adapter with a network error. */
  isOffline: boolean;
  /** Answers 403 to each authenticated write outside `/auth`. */
  isForbidden: boolean;
  /** Returns `error` to simulate a transient fault in one op. */
  getInjectedOpStatus?: (op: Schemas['SyncOp']) => 'error' | undefined;
}
