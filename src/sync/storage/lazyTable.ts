import pLimit from 'p-limit';

import type { KeyValueStorage } from '@/device/types';

import { memoiseTask } from '../async';
import { appendToGroup, removeFromGroup } from '../collections';
import {
  findSegmentNumbers,
  readArrays,
  SegmentedTable,
  writeArray,
  type Row,
} from './segmentedTable';

type IndexEntry = [id: string, parentId: string];

interface LazyTableOptions<TableRow> {
  keyPrefix: string;
  indexKeyPrefix: string;
  getParentId(row: TableRow): string;
}

/**
 * A table whose segments are read on demand. Each segment has an index key with the ids and
 * parent ids of its rows. The index is written first and is authoritative, so after a crash
 * between the two writes a row is absent, and the repeated pull or push stores it again.
 * Call `loadRows` with the ids before `put` or `delete`.
 */
export class LazyTable<TableRow extends Row> extends SegmentedTable<TableRow> {
  private readonly options: LazyTableOptions<TableRow>;
  private readonly idsByParentId = new Map<string, string[]>();
  private readonly parentIdsById = new Map<string, string>();
  private readonly limitLoads = pLimit(1);
  private indexSegmentNumbers: number[] = [];

  constructor(storage: KeyValueStorage, options: LazyTableOptions<TableRow>) {
    super(storage, options.keyPrefix);
    this.options = options;
  }

  override async load(storedKeys: readonly string[]): Promise<void> {
    this.indexSegmentNumbers = findSegmentNumbers(storedKeys, this.options.indexKeyPrefix);
    this.lastSegmentNumber = Math.max(0, ...this.indexSegmentNumbers);
  }

  async findChildIds(parentIds: Iterable<string>): Promise<string[]> {
    await this.loadIndex();
    return [...parentIds].flatMap((parentId) => this.idsByParentId.get(parentId) ?? []);
  }

  /** Loads the segments that hold `ids`, and the last segment, which takes new rows. */
  loadRows(ids: readonly string[]): Promise<void> {
    return this.limitLoads(async () => {
      await this.loadIndex();
      const segmentNumbers = new Set(
        ids.map((id) => this.segmentNumbersById.get(id) ?? this.lastSegmentNumber),
      );
      await this.loadSegments([...segmentNumbers].filter((number) => !this.segments.has(number)));
    });
  }

  override put(row: TableRow): void {
    super.put(row);
    if (!this.parentIdsById.has(row.id)) this.addToIndex([row.id, this.options.getParentId(row)]);
  }

  override delete(id: string): void {
    super.delete(id);
    removeFromGroup(this.idsByParentId, this.parentIdsById.get(id) ?? '', id);
    this.parentIdsById.delete(id);
  }

  protected override addSegment(segmentNumber: number, rows: TableRow[]): void {
    const isIndexed = (row: TableRow) => this.segmentNumbersById.get(row.id) === segmentNumber;
    super.addSegment(segmentNumber, rows.filter(isIndexed));
  }

  protected override async writeSegment(segmentNumber: number, rows: TableRow[]): Promise<void> {
    const entries = rows.map((row): IndexEntry => [row.id, this.options.getParentId(row)]);
    await writeArray(
      this.storage,
      this.options.indexKeyPrefix + segmentNumber,
      JSON.stringify(entries),
    );
    await super.writeSegment(segmentNumber, rows);
  }

  private addToIndex([id, parentId]: IndexEntry): void {
    this.parentIdsById.set(id, parentId);
    appendToGroup(this.idsByParentId, parentId, id);
  }

  private readonly loadIndex = memoiseTask(async () => {
    const { storage, options, indexSegmentNumbers } = this;
    const indexes = await readArrays<IndexEntry>(
      storage,
      options.indexKeyPrefix,
      indexSegmentNumbers,
    );
    for (const { segmentNumber, items } of indexes) {
      for (const entry of items) {
        this.segmentNumbersById.set(entry[0], segmentNumber);
        this.addToIndex(entry);
      }
    }
  });
}
