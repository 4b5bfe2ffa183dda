import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/device/types';
import { memoiseTask } from '@/sync/async';
import { ConfirmedRecords } from '@/sync/confirmedRecords';
import { OpQueue } from '@/sync/opQueue';
import type { LazyRecordType } from '@/sync/recordTypes';
import { getOrganisationKeys } from '@/sync/storage/storageKeys';
import type { Replica, SyncContext } from '@/sync/syncContext';

import { ProjectSummaryCache } from './projectSummaryCache';
import { RecordView } from './recordView';
import { listProjectSummaries } from './selectors/summaries';
import { ViewProjector } from './viewProjector';

export interface OrganisationState {
  /** Increases with each change of the view. */
  revision: number;
  isLoaded: boolean;
  loadError: unknown;
}

export interface OrganisationStoreOptions {
  orgId: string;
  userId: string;
  context: SyncContext;
  storage: KeyValueStorage;
  /** Resolves with the stored keys once the storage is migrated and every queue is loaded. */
  openStorage(): Promise<readonly string[]>;
  onQueueChange(): void;
}

/** One organisation's queue, confirmed records and view. */
export class OrganisationStore implements Replica {
  readonly orgId: string;
  readonly queue: OpQueue;
  readonly records: ConfirmedRecords;
  readonly view = new RecordView();
  readonly projector: ViewProjector;
  readonly summaryCache: ProjectSummaryCache;
  readonly state = createStore<OrganisationState>(() => ({
    revision: 0,
    isLoaded: false,
    loadError: undefined,
  }));
  private readonly options: OrganisationStoreOptions;
  private readonly loadedParentIds = new Set<string>();

  constructor(options: OrganisationStoreOptions) {
    const { orgId, userId, storage, context } = options;
    const keys = getOrganisationKeys(userId, orgId);
    const getFileUri = (path: string) => context.device.files.getUri(path);
    this.options = options;
    this.orgId = orgId;
    this.summaryCache = new ProjectSummaryCache(storage, keys.projectSummaries, getFileUri);
    this.queue = new OpQueue({
      storage,
      keyPrefix: keys.opsPrefix,
      createId: () => context.device.createId(),
      getTimestamp: () => context.clock.getTimestamp(),
      onChange: (changedOps) => {
        this.projector.projectOps(changedOps);
        this.publish();
        options.onQueueChange();
      },
    });
    this.records = new ConfirmedRecords({
      storage,
      keys,
      onChange: (type, ids) => {
        this.projector.projectRecords(type, ids);
        if (ids.length > 0 && this.state.getState().isLoaded) this.publish();
      },
    });
    const author = { userId, orgId, getFileUri };
    this.projector = new ViewProjector(this.view, {
      queue: this.queue,
      records: this.records,
      author,
    });
  }

  /** Publishes the cached project list first, because reading every record takes longer. */
  readonly load = memoiseTask(async () => {
    try {
      const storedKeys = await this.options.openStorage();
      await this.summaryCache.load();
      this.publish();
      await this.records.load(storedKeys);
      this.publish({ isLoaded: true, loadError: undefined });
    } catch (loadError) {
      this.publish({ loadError });
      throw loadError;
    }
  });

  /** Reads a pin's notes or a photo's strokes from storage. */
  async loadChildren(type: LazyRecordType, parentId: string): Promise<void> {
    if (this.hasLoadedChildren(parentId)) return;
    await this.load();
    await this.records.loadChildren(type, parentId);
    this.loadedParentIds.add(parentId);
    this.publish();
  }

  hasLoadedChildren(parentId: string): boolean {
    return this.loadedParentIds.has(parentId);
  }

  finishPull(): void {
    this.projector.removeSettledEvents();
    this.publish();
  }

  async storeSummaries(): Promise<void> {
    if (!this.state.getState().isLoaded) return;
    await this.summaryCache.store(listProjectSummaries(this.view));
  }

  private publish(changes?: Partial<OrganisationState>): void {
    this.state.setState(({ revision }) => ({ ...changes, revision: revision + 1 }));
  }
}
