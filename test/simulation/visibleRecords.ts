import { ROOT_ID, type RecordView } from '@/store/recordView';
import { mapRecordTypes, RECORD_TYPES } from '@/sync/recordTypes';
import type { AnyRecord, RecordType } from '@/types/records';

const PARENT_TYPES: readonly RecordType[] = ['project', 'gallery', 'shareLink', 'photo', 'pin'];

/** Returns every record that a screen can reach, by type. */
export function listVisibleRecords(view: RecordView): Record<RecordType, AnyRecord[]> {
  const records = mapRecordTypes((): AnyRecord[] => []);
  const parentIds = [ROOT_ID];
  for (const type of RECORD_TYPES) {
    records[type] = parentIds.flatMap((parentId) => view.getChildren(type, parentId));
    if (PARENT_TYPES.includes(type)) parentIds.push(...records[type].map(({ id }) => id));
  }
  return records;
}
