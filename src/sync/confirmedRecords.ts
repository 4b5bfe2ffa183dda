import type { KeyValueStorage } from '@/device/types';
import type { Role, Schemas } from '@/types/api';
import type { AnyRecord, RecordType } from '@/types/records';

import {
  getParent,
  isLazyType,
  mapRecordTypes,
  RECORD_TYPES,
  type LazyRecordType,
} from './recordTypes';
import { LazyTable } from './storage/lazyTable';
import { SegmentedTable } from './storage/segmentedTable';
import type { OrganisationKeys } from './storage/storageKeys';

type LiveRow = AnyRecord & { deleted: false; serverChangedAt: string };
export type ConfirmedRow = LiveRow | Schemas['Tombstone'];

export interface PullCursor {
  /** Opaque. Absent until the first record is pulled, and after a role change. */
  since?: string;
  role: Role;
  /** A pull has reached `hasMore: false` at least once. */
  isComplete: boolean;
}

interface ConfirmedRecordsOptions {
  storage: KeyValueStorage;
  keys: OrganisationKeys;
  onChange(type: RecordType, ids: readonly string[]): void;
}

/**
 * What the server last returned for one organisation. A tombstone replaces its record until
 * `purgeDeleted` has removed the descendants. Only the sync cycle writes, one call at a time.
 */
export class ConfirmedRecords {
  cursor: PullCursor | undefined;
  private readonly options: ConfirmedRecordsOptions;
  private tables: Record<RecordType, SegmentedTable<ConfirmedRow>>;
  private readonly tombstoneIds = new Set<string>();

  constructor(options: ConfirmedRecordsOptions) {
    this.options = options;
    this.tables = mapRecordTypes((type) => this.createTable(type));
  }

  async load(storedKeys: readonly string[]): Promise<void> {
    // The cached project list renders during this read, before the tables scan `storedKeys`.
    const cursorJson = await this.options.storage.getItem(this.options.keys.cursor);
    await Promise.all(RECORD_TYPES.map((type) => this.tables[type].load(storedKeys)));
    this.cursor = cursorJson ? (JSON.parse(cursorJson) as PullCursor) : undefined;
    for (const type of RECORD_TYPES) this.publish(type, this.tables[type].list());
  }

  /** Reads the notes of a pin or the strokes of a photo from storage. */
  async loadChildren(type: LazyRecordType, parentId: string): Promise<void> {
    this.options.onChange(type, await this.findChildIds(type, new Set([parentId])));
  }

  get(type: RecordType, id: string): ConfirmedRow | undefined {
    return this.tables[type].get(id);
  }

  isEmpty(): boolean {
    return !this.cursor && RECORD_TYPES.every((type) => this.tables[type].list().length === 0);
  }

  /** Persists `rows`, except those that are older than the stored version. */
  async store(type: RecordType, rows: readonly ConfirmedRow[]): Promise<void> {
    if (rows.length === 0) return;
    const table = this.tables[type];
    if (table instanceof LazyTable) await table.loadRows(rows.map((row) => row.id));

    const newRows = rows.filter((row) => isNewer(type, row, table.get(row.id)));
    for (const row of newRows) {
      if (row.deleted && isLazyType(type)) table.delete(row.id);
      else table.put(row);
    }
    this.publish(type, newRows);
    await table.flush();
  }

  async storeCursor(cursor: PullCursor): Promise<void> {
    const json = JSON.stringify(cursor);
    if (json === JSON.stringify(this.cursor)) return;
    await this.options.storage.setItem(this.options.keys.cursor, json);
    this.cursor = cursor;
  }

  /**
   * Removes tombstones and their descendants. Call it only after a pull reached its end, when
   * every photo that moved out of a deleted gallery has its new parent.
   */
  async purgeDeleted(): Promise<void> {
    if (this.tombstoneIds.size === 0) return;
    const deletedIds = new Set(this.tombstoneIds);
    const removals: [RecordType, string[]][] = [];
    for (const type of RECORD_TYPES) {
      const ids = await this.findChildIds(type, deletedIds);
      ids.forEach((id) => deletedIds.add(id));
      removals.push([type, ids]);
    }
    // Children go first, so after a crash the remaining rows still lead to a tombstone.
    for (const [type, ids] of removals.reverse()) {
      const table = this.tables[type];
      const tombstones = table.list().filter((row) => row.deleted);
      [...ids, ...tombstones.map((row) => row.id)].forEach((id) => table.delete(id));
      this.options.onChange(type, ids);
      await table.flush();
    }
    this.tombstoneIds.clear();
  }

  /** Removes the cursor first, so a crash cannot leave a cursor without its records. */
  async clear(): Promise<void> {
    const { storage, keys } = this.options;
    await storage.multiRemove([keys.cursor, keys.projectSummaries]);
    this.cursor = undefined;
    const storedKeys = await storage.getAllKeys();
    const recordKeys = storedKeys.filter((key) => key.startsWith(keys.recordsPrefix));
    if (recordKeys.length > 0) await storage.multiRemove(recordKeys);

    const previousTables = this.tables;
    this.tables = mapRecordTypes((type) => this.createTable(type));
    for (const type of RECORD_TYPES) this.publish(type, previousTables[type].list());
    this.tombstoneIds.clear();
  }

  /** Returns the ids of the live rows below `parentIds`, and has them in memory. */
  private async findChildIds(type: RecordType, parentIds: ReadonlySet<string>) {
    const table = this.tables[type];
    if (table instanceof LazyTable) {
      const ids = await table.findChildIds(parentIds);
      await table.loadRows(ids);
      return ids;
    }
    const rows = table.list().filter((row) => parentIds.has(getParentId(type, row)));
    return rows.map((row) => row.id);
  }

  private publish(type: RecordType, rows: readonly ConfirmedRow[]): void {
    for (const row of rows) {
      if (row.deleted && !isLazyType(type)) this.tombstoneIds.add(row.id);
    }
    this.options.onChange(
      type,
      rows.map((row) => row.id),
    );
  }

  private createTable(type: RecordType): SegmentedTable<ConfirmedRow> {
    const { storage, keys } = this.options;
    if (!isLazyType(type)) return new SegmentedTable(storage, keys.getTablePrefix(type));
    return new LazyTable(storage, {
      keyPrefix: keys.getTablePrefix(type),
      indexKeyPrefix: keys.getIndexPrefix(type),
      getParentId: (row) => getParentId(type, row),
    });
  }
}

function getParentId(type: RecordType, row: ConfirmedRow): string {
  return (row.deleted ? undefined : getParent(type, row)?.id) ?? '';
}

function isNewer(type: RecordType, row: ConfirmedRow, storedRow: ConfirmedRow | undefined) {
  if (!storedRow || row.serverChangedAt > storedRow.serverChangedAt) return true;
  // The same version can differ: a descendant is deleted without a new `serverChangedAt`, and a
  // link has its token or not according to the user's role.
  return row.serverChangedAt === storedRow.serverChangedAt && (row.deleted || type === 'shareLink');
}
