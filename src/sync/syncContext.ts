import type { ApiClient } from '@/api/client';
import type { Device } from '@/device/types';
import type { SyncNotice } from '@/types/sync';

import type { Backoff } from './backoff';
import type { ConfirmedRecords } from './confirmedRecords';
import type { OpQueue } from './opQueue';
import type { QueueFiles } from './queueFiles';
import type { ServerClock } from './serverClock';

/** One organisation's data on this phone. */
export interface Replica {
  readonly orgId: string;
  readonly queue: OpQueue;
  readonly records: ConfirmedRecords;
  /** Resolves once `queue` and `records` are read from storage. */
  load(): Promise<void>;
  /** Called after a pull reached `hasMore: false`, or found that access was removed. */
  finishPull(): void;
}

/** What every step of a sync cycle needs. */
export interface SyncContext {
  client: ApiClient;
  device: Device;
  clock: ServerClock;
  backoff: Backoff;
  files: QueueFiles;
  /** Aborts when the workspace stops. */
  signal: AbortSignal;
  /** Records per pulled page. Default: the server's. */
  pageSize?: number;
  notify(notice: SyncNotice): void;
  /** `progress` is from 0 to 1, or undefined once the upload has ended. */
  reportUploadProgress(recordId: string, progress: number | undefined): void;
}
