import type { Mail } from '../support/signInMail';
import type { RecordStore } from './records/recordStore';
import type { Schemas, Switches } from './types';

export const BASE_URL = 'https://api.snaglens.test';

export interface Organisation {
  details: Schemas['Organisation'];
  records: RecordStore;
  /** `userId:opId` of each applied op. */
  appliedOpKeys: Set<string>;
  lastSnagNumberByProjectId: Map<string, number>;
}

export interface SignInCredential {
  email: string;
  code: string;
  token: string;
  createdAtMs: number;
  failedAttemptCount: number;
  isUsed: boolean;
}

export interface ServerState {
  now: () => number;
  switches: Switches;
  lastId: number;
  users: Map<string, Schemas['User']>;
  userIdBySessionId: Map<string, string>;
  credentials: SignInCredential[];
  sentMail: Mail[];
  organisations: Map<string, Organisation>;
  changedOrgIds: Set<string>;
  subscribers: Set<{ userId: string; listener: (change: Schemas['ChangeNotification']) => void }>;
  blobs: Map<string, { orgId: string; bytes: Uint8Array }>;
  uploads: Map<string, { bytes: Uint8Array; blobKey?: string }>;
  reports: Map<string, { orgId: string; format: Schemas['ReportFormat']; blobKey: string }>;
  reportOutcome: Schemas['ReportStatus'];
  postTimesMsByLinkId: Map<string, number[]>;
}

export function createState(now: () => number): ServerState {
  return {
    now,
    switches: { delayMs: 0, isOffline: false, isForbidden: false },
    lastId: 0,
    users: new Map(),
    userIdBySessionId: new Map(),
    credentials: [],
    sentMail: [],
    organisations: new Map(),
    changedOrgIds: new Set(),
    subscribers: new Set(),
    blobs: new Map(),
    uploads: new Map(),
    reports: new Map(),
    reportOutcome: 'done',
    postTimesMsByLinkId: new Map(),
  };
}

/** Returns sequential UUIDs, so a seeded simulation is reproducible. */
export function generateId(state: ServerState): string {
  state.lastId += 1;
  return `5e57e500-0000-4000-8000-${state.lastId.toString(16).padStart(12, '0')}`;
}

/** Returns 32 URL-safe characters. */
export function generateToken(state: ServerState): string {
  return generateId(state).replaceAll('-', '');
}

export function getTimestamp(state: ServerState): string {
  return new Date(state.now()).toISOString();
}
