import pLimit from 'p-limit';

import { DeviceError } from '@/device/deviceError';
import type { Device } from '@/device/types';
import type { SyncNotice } from '@/types/sync';

import { memoiseTask } from './async';
import type { MediaCache } from './media/mediaCache';
import { STORAGE_FULL_NOTICE } from './notices';
import type { OpQueue } from './opQueue';
import type { QueuedOp } from './ops';

interface QueueFilesOptions {
  device: Device;
  userId: string;
  /** The ops of all the user's organisations. */
  listOps(): QueuedOp[];
  isStopped(): boolean;
  notify(notice: SyncNotice): void;
  mediaCache: Pick<MediaCache, 'adoptFile'>;
}

/** The files of queued ops. A file is written before its op and deleted after it. */
export class QueueFiles {
  readonly directory: string;
  private readonly options: QueueFilesOptions;
  private readonly limitCompression = pLimit(1);

  constructor(options: QueueFilesOptions) {
    this.options = options;
    this.directory = `queue/${options.userId}`;
  }

  /** Deletes what a crash left without an op. Every queue must be loaded. Precedes any new file. */
  readonly deleteOrphans = memoiseTask(async () => {
    const storedFiles = await this.options.device.files.list(this.directory);
    await this.deleteUnreferenced(storedFiles.map((file) => file.path));
  });

  /** Returns an unused path that ends like `fileName`, which image decoders rely on. */
  async createPath(fileName: string): Promise<string> {
    await this.deleteOrphans();
    const extension = /\.[a-z0-9]{1,8}$/i.exec(fileName)?.[0] ?? '';
    return `${this.directory}/${this.options.device.createId()}${extension}`;
  }

  /** A recovered photo shares its file with the rejected op until that op is removed. */
  async deleteUnreferenced(paths: readonly string[]): Promise<void> {
    if (paths.length === 0) return;
    const referencedPaths = new Set(this.options.listOps().map((op) => op.file?.path));
    for (const path of paths) {
      if (!referencedPaths.has(path)) await this.options.device.files.delete(path);
    }
  }

  /** Removes the selected ops in the order given, then their files. */
  async removeOps(queue: OpQueue, selectOps: () => readonly QueuedOp[]): Promise<void> {
    let removedOps: readonly QueuedOp[] = [];
    await queue.remove(() => (removedOps = selectOps()));
    await this.deleteUnreferenced(removedOps.flatMap((op) => op.file?.path ?? []));
  }

  /** Moves the photo or attachment of an applied op to the media cache, to spare a download. */
  async handOver({ entity, file, payload: { blobKey } }: QueuedOp): Promise<void> {
    if (!file || !blobKey || entity === 'signOff') return;
    await this.options.mediaCache.adoptFile(file.path, blobKey);
  }

  /** Starts compressing each raw photo. The upload step repeats a compression that fails here. */
  compressInBackground(queue: OpQueue, ops: readonly QueuedOp[]): void {
    for (const op of ops) {
      if (op.file?.needsCompression) this.compress(queue, op.id).catch(() => undefined);
    }
  }

  /** Compresses one photo at a time. A photo that cannot be compressed goes to Sync issues. */
  compress(queue: OpQueue, opId: string): Promise<void> {
    return this.limitCompression(async () => {
      const op = queue.get(opId);
      if (!op?.file?.needsCompression || op.failure) return;
      if (this.options.isStopped()) throw new Error('The workspace is stopped');
      const path = await this.createPath('photo.jpg');
      try {
        const { width, height } = await this.options.device.images.compress(op.file.path, path);
        await queue.update([op], ({ payload }) => ({
          payload: { ...payload, width, height },
          file: { path, mimeType: 'image/jpeg' },
        }));
      } catch (error) {
        if (!(error instanceof DeviceError)) throw error;
        const isKnown = error.code === 'storageFull' || error.code === 'fileMissing';
        const reason = isKnown ? error.code : 'unreadableImage';
        if (reason === 'storageFull') this.options.notify(STORAGE_FULL_NOTICE);
        await queue.update([op], () => ({ failure: { reason } }));
      }
      await this.deleteUnreferenced([op.file.path, path]);
    });
  }
}
