import type { Collection, Records } from '../types';

/** A deleted row keeps its record, because ancestry checks still read its parent id. */
export interface Row<C extends Collection = Collection> {
  collection: C;
  record: Records[C];
  isDeleted: boolean;
}

export type RecordFields<C extends Collection> = Omit<Records[C], 'deleted' | 'serverChangedAt'>;

/** The synced records of one organisation, and its `serverChangedAt` counter. */
export class RecordStore {
  private readonly rows = new Map<string, Row>();
  private lastChangeMicroseconds = 0;

  constructor(
    private readonly now: () => number,
    private readonly onChange: () => void,
  ) {}

  getRow<C extends Collection>(collection: C, id: string): Row<C> | undefined {
    return this.rows.get(`${collection}:${id}`) as Row<C> | undefined;
  }

  /** Returns the record unless it is unknown or deleted. */
  find<C extends Collection>(collection: C, id: string): Records[C] | undefined {
    const row = this.getRow(collection, id);
    return row?.isDeleted ? undefined : row?.record;
  }

  /** Returns the records that are not deleted, in creation order. */
  list<C extends Collection>(collection: C): Records[C][] {
    return this.listRows()
      .filter((row): row is Row<C> => row.collection === collection && !row.isDeleted)
      .map((row) => row.record);
  }

  listRows(): Row[] {
    return [...this.rows.values()];
  }

  /** Stores the record under a new `serverChangedAt`, omitting null and undefined fields. */
  save<C extends Collection>(collection: C, fields: RecordFields<C>): Records[C] {
    const entries = Object.entries({ ...fields, deleted: false, serverChangedAt: this.advance() });
    const record = Object.fromEntries(
      entries.filter(([, value]) => value !== null && value !== undefined),
    ) as unknown as Records[C];
    this.rows.set(`${collection}:${record.id}`, { collection, record, isDeleted: false });
    return record;
  }

  /** Marks the rows deleted. Only `root` gets a new `serverChangedAt`. */
  delete(root: Row, descendants: Row[] = []): void {
    root.record = { ...root.record, serverChangedAt: this.advance() };
    for (const row of [root, ...descendants]) row.isDeleted = true;
  }

  private advance(): string {
    const microseconds = Math.max(Math.floor(this.now()) * 1000, this.lastChangeMicroseconds + 1);
    this.lastChangeMicroseconds = microseconds;
    this.onChange();
    const timestamp = new Date(Math.floor(microseconds / 1000)).toISOString();
    return timestamp.replace('Z', `${String(microseconds % 1000).padStart(3, '0')}Z`);
  }
}
