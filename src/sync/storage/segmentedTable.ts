import type { KeyValueStorage } from '@/device/types';

/** In characters of JSON. A segment exceeds it by one row, or by growth of its rows. */
export const SEGMENT_SIZE = 32 * 1024;

export interface Row {
  id: string;
}

/**
 * Rows stored as JSON arrays under numbered keys. A new row joins the last segment and never
 * moves, so changing one row rewrites one key, whatever the size of the table.
 * `put` and `delete` change memory; `flush` persists. Only one flush may run at a time.
 */
export class SegmentedTable<TableRow extends Row> {
  protected readonly segments = new Map<number, Map<string, TableRow>>();
  protected readonly segmentNumbersById = new Map<string, number>();
  protected lastSegmentNumber = 0;
  private lastSegmentSize = 0;
  private readonly dirtySegmentNumbers = new Set<number>();
  /** The JSON that measured each new row, kept until the flush so that a pull serialises once. */
  private readonly jsonsByNewRow = new Map<TableRow, string>();

  protected readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;

  constructor(storage: KeyValueStorage, keyPrefix: string) {
    this.storage = storage;
    this.keyPrefix = keyPrefix;
  }

  async load(storedKeys: readonly string[]): Promise<void> {
    const segmentNumbers = findSegmentNumbers(storedKeys, this.keyPrefix);
    this.lastSegmentNumber = Math.max(0, ...segmentNumbers);
    await this.loadSegments(segmentNumbers);
  }

  get(id: string): TableRow | undefined {
    const segmentNumber = this.segmentNumbersById.get(id);
    return segmentNumber === undefined ? undefined : this.segments.get(segmentNumber)?.get(id);
  }

  /** Returns the rows that are in memory. */
  list(): TableRow[] {
    return [...this.segments.values()].flatMap((rows) => [...rows.values()]);
  }

  put(row: TableRow): void {
    const segmentNumber = this.segmentNumbersById.get(row.id) ?? this.allocateSegment(row);
    const rows = this.segments.get(segmentNumber) ?? new Map<string, TableRow>();
    this.segments.set(segmentNumber, rows.set(row.id, row));
    this.dirtySegmentNumbers.add(segmentNumber);
  }

  delete(id: string): void {
    const segmentNumber = this.segmentNumbersById.get(id);
    if (segmentNumber === undefined) return;
    this.segmentNumbersById.delete(id);
    this.segments.get(segmentNumber)?.delete(id);
    this.dirtySegmentNumbers.add(segmentNumber);
  }

  /** Writes changed segments in the order in which they changed. A failed one stays dirty. */
  async flush(): Promise<void> {
    for (const segmentNumber of [...this.dirtySegmentNumbers]) {
      const rows = [...(this.segments.get(segmentNumber)?.values() ?? [])];
      await this.writeSegment(segmentNumber, rows);
      this.dirtySegmentNumbers.delete(segmentNumber);
    }
    this.jsonsByNewRow.clear();
  }

  protected async writeSegment(segmentNumber: number, rows: TableRow[]): Promise<void> {
    const jsons = rows.map((row) => this.jsonsByNewRow.get(row) ?? JSON.stringify(row));
    const json = `[${jsons.join(',')}]`;
    await writeArray(this.storage, this.keyPrefix + segmentNumber, json);
    if (segmentNumber === this.lastSegmentNumber) this.lastSegmentSize = json.length;
  }

  protected async loadSegments(segmentNumbers: readonly number[]): Promise<void> {
    const segments = await readArrays<TableRow>(this.storage, this.keyPrefix, segmentNumbers);
    for (const { segmentNumber, items, size } of segments) {
      if (segmentNumber === this.lastSegmentNumber) this.lastSegmentSize = size;
      this.addSegment(segmentNumber, items);
    }
  }

  protected addSegment(segmentNumber: number, rows: TableRow[]): void {
    const rowsById = new Map<string, TableRow>();
    for (const row of rows) {
      rowsById.set(row.id, row);
      this.segmentNumbersById.set(row.id, segmentNumber);
    }
    this.segments.set(segmentNumber, rowsById);
  }

  private allocateSegment(row: TableRow): number {
    if (this.lastSegmentSize >= SEGMENT_SIZE) {
      this.lastSegmentNumber += 1;
      this.lastSegmentSize = 0;
    }
    const json = JSON.stringify(row);
    this.jsonsByNewRow.set(row, json);
    this.lastSegmentSize += json.length;
    this.segmentNumbersById.set(row.id, this.lastSegmentNumber);
    return this.lastSegmentNumber;
  }
}

export function findSegmentNumbers(storedKeys: readonly string[], keyPrefix: string): number[] {
  return storedKeys
    .filter((key) => key.startsWith(keyPrefix))
    .map((key) => Number(key.slice(keyPrefix.length)));
}

/** A missing key is an empty array. */
export async function readArrays<Item>(
  storage: KeyValueStorage,
  keyPrefix: string,
  segmentNumbers: readonly number[],
) {
  if (segmentNumbers.length === 0) return [];
  const entries = await storage.multiGet(segmentNumbers.map((number) => keyPrefix + number));
  return entries.map(([key, json]) => ({
    segmentNumber: Number(key.slice(keyPrefix.length)),
    items: JSON.parse(json ?? '[]') as Item[],
    size: json?.length ?? 0,
  }));
}

/** Removes the key of an empty array. */
export function writeArray(storage: KeyValueStorage, key: string, json: string): Promise<void> {
  return json === '[]' ? storage.removeItem(key) : storage.setItem(key, json);
}
