import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '@/api/client';
import { isServerReachable } from '@/api/health';
import { isDeviceError } from '@/device/deviceError';
import type { Device, Unsubscribe } from '@/device/types';
import { coalesceTask, memoiseTask } from '@/sync/async';
import { Backoff } from '@/sync/backoff';
import { createMediaCache, type MediaCache } from '@/sync/media/mediaCache';
import { STORAGE_FULL_NOTICE } from '@/sync/notices';
import { QueueFiles } from '@/sync/queueFiles';
import { ServerClock } from '@/sync/serverClock';
import { migrateStorage } from '@/sync/storage/migrations';
import { findStoredOrgIds, getWorkspaceKeys, getWorkspacePrefix } from '@/sync/storage/storageKeys';
import { createStoppableStorage } from '@/sync/storage/stoppableStorage';
import type { SyncContext } from '@/sync/syncContext';
import { runSyncCycle, type CycleOutcome } from '@/sync/syncCycle';
import { startSyncTriggers, type SyncTriggers } from '@/sync/syncTriggers';
import type { SyncIssue, SyncNotice, SyncProgress } from '@/types/sync';

import { createIssueActions, type IssueActions } from './actions/issueActions';
import { OpWriter } from './actions/opWriter';
import { createRecordActions, type RecordActions } from './actions/recordActions';
import { OrganisationStore } from './organisationStore';
import { countQueuedOps, listSyncIssues } from './selectors/syncIssues';

export interface WorkspaceOptions {
  device: Device;
  client: ApiClient;
  userId: string;
  /** The phone's clock, in milliseconds. */
  getTime?: () => number;
  pageSize?: number;
}

export interface OpenOrganisation {
  store: OrganisationStore;
  writer: OpWriter;
  actions: RecordActions;
}

/**
 * One signed-in user's records, queues and sync. Only one instance per user may be in use at a
 * time, the background task included, because each instance owns the user's storage keys.
 */
export class Workspace {
  readonly userId: string;
  readonly issueActions: IssueActions;
  readonly mediaCache: MediaCache;
  readonly status = createStore<SyncProgress>(() => ({
    pendingCount: 0,
    uploadCount: 0,
    issueCount: 0,
    isOffline: false,
    hasError: false,
    lastSyncedAt: undefined,
  }));
  /** From 0 to 1, by record id, for the running uploads. */
  readonly uploadProgress = createStore<Record<string, number | undefined>>(() => ({}));

  private requestController = new AbortController();
  private readonly storage;
  private readonly context: SyncContext;
  private readonly organisations = new Map<string, OpenOrganisation>();
  private readonly noticeListeners = new Set<(notice: SyncNotice) => void>();
  private memberOrgIds: readonly string[] = [];
  private issues: readonly SyncIssue[] | undefined;
  private triggers: SyncTriggers | undefined;

  constructor({ device, client, userId, getTime = () => Date.now(), pageSize }: WorkspaceOptions) {
    const notify = (notice: SyncNotice) =>
      this.noticeListeners.forEach((listener) => listener(notice));
    const listOps = () => this.listStores().flatMap(({ queue }) => queue.list());
    this.userId = userId;
    this.mediaCache = createMediaCache({ device, client, userId });
    const isStopped = () => this.context.signal.aborted;
    this.storage = createStoppableStorage(device.storage, isStopped);
    this.context = {
      client,
      device,
      signal: this.requestController.signal,
      pageSize,
      notify,
      clock: new ServerClock(this.storage, getWorkspaceKeys(userId).clockOffset, getTime),
      backoff: new Backoff(getTime),
      files: new QueueFiles({
        device,
        userId,
        listOps,
        isStopped,
        notify,
        mediaCache: this.mediaCache,
      }),
      reportUploadProgress: (recordId, progress) => {
        const { [recordId]: _previous, ...others } = this.uploadProgress.getState();
        const isRunning = progress !== undefined;
        this.uploadProgress.setState(
          isRunning ? { ...others, [recordId]: progress } : others,
          true,
        );
      },
    };
    this.issueActions = createIssueActions({
      context: this.context,
      getWriter: (orgId) => this.getOrganisation(orgId).writer,
      listIssues: () => this.listIssues(),
      onRetry: () => this.triggers?.handleLocalChange(),
    });
  }

  /** Starts syncing automatically. */
  start(): void {
    if (this.triggers) return;
    if (this.context.signal.aborted) {
      this.requestController = new AbortController();
      this.context.signal = this.requestController.signal;
    }
    this.triggers = startSyncTriggers({
      device: this.context.device,
      client: this.context.client,
      sync: () => void this.sync(),
      onConnectionLost: () => this.status.setState({ isOffline: true }),
    });
  }

  /**
   * Ends requests and storage writes until `start`, so that no op travels under another user's
   * token and no leftover work overwrites the keys of the user's next workspace.
   */
  stop(): void {
    this.requestController.abort();
    this.triggers?.stop();
    this.triggers = undefined;
  }

  /** Resolves after a cycle that started later than this call. Never rejects: see `status`. */
  readonly sync = coalesceTask(async () => {
    if (this.context.signal.aborted) return;
    const reachabilityCheck = this.clearOfflineIfReachable();
    const outcome = await this.runCycle().catch((error: unknown): CycleOutcome => {
      const isFirstFailure = !this.status.getState().hasError;
      if (isFirstFailure && isDeviceError(error, 'storageFull')) {
        this.context.notify(STORAGE_FULL_NOTICE);
      }
      return 'failed';
    });
    await reachabilityCheck;
    this.status.setState({
      isOffline: outcome === 'offline',
      hasError: outcome === 'failed',
      ...(outcome === 'completed' && { lastSyncedAt: this.context.clock.getTimestamp() }),
    });
    this.triggers?.scheduleRetry(this.context.backoff.takeNextRetryDelayMs());
  });

  /** Names the organisations to pull, in order. Queues are sent whether or not they are named. */
  setOrganisations(orgIds: readonly string[]): void {
    const hasNewOrganisation = orgIds.some((orgId) => !this.memberOrgIds.includes(orgId));
    this.memberOrgIds = orgIds;
    if (hasNewOrganisation && this.triggers) void this.sync();
  }

  /** The records are read from storage by `store.load()`, an action or a sync cycle. */
  getOrganisation(orgId: string): OpenOrganisation {
    const organisation = this.organisations.get(orgId) ?? this.createOrganisation(orgId);
    this.organisations.set(orgId, organisation);
    return organisation;
  }

  /** Returns the same array until a queue changes. */
  listIssues(): readonly SyncIssue[] {
    const getFileUri = (path: string) => this.context.device.files.getUri(path);
    this.issues ??= this.listStores().flatMap(({ orgId, queue }) =>
      listSyncIssues(orgId, queue, getFileUri),
    );
    return this.issues;
  }

  subscribeToNotices(listener: (notice: SyncNotice) => void): Unsubscribe {
    this.noticeListeners.add(listener);
    return () => void this.noticeListeners.delete(listener);
  }

  /** Stops, then deletes the user's records, queues and files from the phone. */
  async removeLocalData(): Promise<void> {
    this.stop();
    const { storage, files } = this.context.device;
    const storedKeys = await storage.getAllKeys();
    const prefix = getWorkspacePrefix(this.userId);
    const userKeys = storedKeys.filter((key) => key.startsWith(prefix));
    if (userKeys.length > 0) await storage.multiRemove(userKeys);
    await files.delete(this.context.files.directory);
    await this.mediaCache.clear();
  }

  /** Queues are enumerated from storage, so one survives the loss of its membership. */
  private readonly openStorage = memoiseTask(async () => {
    await migrateStorage(this.storage, this.userId);
    const [storedKeys] = await Promise.all([this.storage.getAllKeys(), this.context.clock.load()]);
    const stores = findStoredOrgIds(this.userId, storedKeys).map(
      (id) => this.getOrganisation(id).store,
    );
    await Promise.all(stores.map(({ queue }) => queue.load(storedKeys)));
    for (const { queue } of stores) this.context.files.compressInBackground(queue, queue.list());
    return storedKeys;
  });

  /** Runs beside the cycle, whose uploads can take minutes after the signal has returned. */
  private async clearOfflineIfReachable(): Promise<void> {
    const { client, signal } = this.context;
    if (this.status.getState().isOffline && (await isServerReachable(client, signal))) {
      this.status.setState({ isOffline: false });
    }
  }

  private async runCycle(): Promise<CycleOutcome> {
    await this.openStorage();
    await this.context.files.deleteOrphans();
    const memberStores = this.memberOrgIds.map((orgId) => this.getOrganisation(orgId).store);
    const stores = [...new Set([...memberStores, ...this.listStores()])];
    const outcome = await runSyncCycle(this.context, stores, this.memberOrgIds);
    for (const store of stores) await store.storeSummaries();
    return outcome;
  }

  private createOrganisation(orgId: string): OpenOrganisation {
    const { userId, context, storage, openStorage } = this;
    const onQueueChange = () => this.handleQueueChange();
    const store = new OrganisationStore({
      orgId,
      userId,
      context,
      storage,
      openStorage,
      onQueueChange,
    });
    const writer = new OpWriter(store, context, userId, () => this.triggers?.handleLocalChange());
    return { store, writer, actions: createRecordActions(writer) };
  }

  private listStores(): OrganisationStore[] {
    return [...this.organisations.values()].map(({ store }) => store);
  }

  private handleQueueChange(): void {
    this.issues = undefined;
    this.status.setState(countQueuedOps(this.listStores().map(({ queue }) => queue)));
  }
}

export function createWorkspace(options: WorkspaceOptions): Workspace {
  return new Workspace(options);
}
