import { shallow } from 'zustand/vanilla/shallow';

import { appendToGroup, removeFromGroup } from '@/sync/collections';
import { getParent, mapRecordTypes } from '@/sync/recordTypes';
import type { AnyRecord, RecordRef, Records, RecordType } from '@/types/records';

/** The parent id of projects, members and sign-offs, and the scope of organisation-wide values. */
export const ROOT_ID = 'organisation';

interface DerivedValue {
  value: unknown;
  isStale: boolean;
}

function isEqual(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (!Array.isArray(first) || !Array.isArray(second)) return shallow(first, second);
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/**
 * One organisation's records as the screens show them, indexed by parent. Records and derived
 * values keep their identity until their content changes, so React can skip what is unchanged.
 */
export class RecordView {
  private readonly recordsById = mapRecordTypes(() => new Map<string, AnyRecord>());
  private readonly idsByParentId = mapRecordTypes(() => new Map<string, string[]>());
  private readonly sortedListsByParentId = mapRecordTypes(() => new Map<string, AnyRecord[]>());
  private readonly derivedValuesByScopeId = new Map<string, Map<string, DerivedValue>>();

  /** Returns undefined if the record or one of its ancestors is deleted or has not arrived. */
  get<Type extends RecordType>(type: Type, id: string): Records[Type] | undefined {
    const record = this.getUnchecked(type, id);
    const parent = record && getParent(type, record);
    return parent && !this.get(parent.type, parent.id) ? undefined : record;
  }

  /** Like `get`, for a caller that knows the ancestors to exist. */
  getUnchecked<Type extends RecordType>(type: Type, id: string): Records[Type] | undefined {
    return this.recordsById[type].get(id) as Records[Type] | undefined;
  }

  /** Returns a new array, in no particular order. */
  getChildren<Type extends RecordType>(type: Type, parentId: string): Records[Type][] {
    const ids = this.idsByParentId[type].get(parentId) ?? [];
    return ids.map((id) => this.recordsById[type].get(id) as Records[Type]);
  }

  /** Caches the result until one of these children changes. A type must always use one `sort`. */
  getSortedChildren<Type extends RecordType>(
    type: Type,
    parentId: string,
    sort: (records: Records[Type][]) => Records[Type][],
  ): readonly Records[Type][] {
    const lists = this.sortedListsByParentId[type];
    if (!lists.has(parentId)) lists.set(parentId, sort(this.getChildren(type, parentId)));
    return lists.get(parentId) as Records[Type][];
  }

  /** Returns the nearest record of `type` from `ref` upwards. */
  findAncestor<Type extends RecordType>(type: Type, ref: RecordRef): Records[Type] | undefined {
    if (ref.type === type) return this.get(type, ref.id);
    const record = this.getUnchecked(ref.type, ref.id);
    const parent = record && getParent(ref.type, record);
    return parent && this.findAncestor(type, parent);
  }

  /** Adds, replaces or removes a record. */
  set(type: RecordType, id: string, record: AnyRecord | undefined): void {
    const previousRecord = this.recordsById[type].get(id);
    if (previousRecord ? shallow(previousRecord, record) : !record) return;
    if (record) this.recordsById[type].set(id, record);
    else this.recordsById[type].delete(id);

    const previousParentId = previousRecord && this.invalidateAncestors(type, previousRecord);
    const parentId = record && this.invalidateAncestors(type, record);
    if (previousParentId) this.sortedListsByParentId[type].delete(previousParentId);
    if (parentId) this.sortedListsByParentId[type].delete(parentId);
    if (previousParentId !== parentId) {
      if (previousParentId) removeFromGroup(this.idsByParentId[type], previousParentId, id);
      if (parentId) appendToGroup(this.idsByParentId[type], parentId, id);
    }
    this.invalidate(id);
    // A gallery's snags include their project.
    if (type === 'project') {
      this.getChildren('gallery', id).forEach((gallery) => this.invalidate(gallery.id));
    }
  }

  /** Caches and interns `compute()` until the record `scopeId` or a descendant changes. */
  derive<Value>(scopeId: string, name: string, compute: () => Value): Value {
    const cached = this.derivedValuesByScopeId.get(scopeId)?.get(name);
    return cached && !cached.isStale
      ? (cached.value as Value)
      : this.intern(scopeId, name, compute());
  }

  /** Returns the previous value of this name if it is shallowly equal to `newValue`. */
  intern<Value>(scopeId: string, name: string, newValue: Value): Value {
    const values = this.derivedValuesByScopeId.get(scopeId) ?? new Map<string, DerivedValue>();
    const cached = values.get(name);
    const value = cached && isEqual(cached.value, newValue) ? (cached.value as Value) : newValue;
    this.derivedValuesByScopeId.set(scopeId, values.set(name, { value, isStale: false }));
    return value;
  }

  /** Returns the id of the record's parent. */
  private invalidateAncestors(type: RecordType, record: AnyRecord): string {
    const parent = getParent(type, record);
    const parentId = parent?.id ?? ROOT_ID;
    if (this.derivedValuesByScopeId.size === 0) return parentId;
    this.invalidate(parentId);
    const parentRecord = parent && this.getUnchecked(parent.type, parent.id);
    if (parentRecord) this.invalidateAncestors(parent.type, parentRecord);
    return parentId;
  }

  private invalidate(scopeId: string): void {
    this.derivedValuesByScopeId.get(scopeId)?.forEach((cached) => (cached.isStale = true));
  }
}
