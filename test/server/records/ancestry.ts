import type { Collection, Records } from '../types';
import type { RecordStore, Row } from './recordStore';

type ParentReference = [Collection, string] | undefined;

/** Sign-offs have no parent here, because a delete never cascades to them. */
const parentGetters: { [C in Collection]?: (record: Records[C]) => ParentReference } = {
  galleries: (gallery) => ['projects', gallery.projectId],
  photos: (photo) => ['galleries', photo.galleryId],
  pins: (pin) => ['photos', pin.photoId],
  pinTasks: (task) => ['pins', task.id],
  pinEvents: (event) => ['pins', event.pinId],
  pinNotes: (note) => ['pins', note.pinId],
  attachments: (attachment) => ['pins', attachment.pinId],
  strokes: (stroke) => ['photos', stroke.photoId],
  shareLinks: (link) => ['projects', link.projectId],
  galleryComments: (comment) => ['shareLinks', comment.shareLinkId],
};

function getParent<C extends Collection>(records: RecordStore, row: Row<C>): Row | undefined {
  const reference = parentGetters[row.collection]?.(row.record);
  return reference && records.getRow(...reference);
}

/** Returns `row` followed by its ancestors, nearest first. */
function listAncestry(records: RecordStore, row: Row): Row[] {
  const parent = getParent(records, row);
  return parent ? [row, ...listAncestry(records, parent)] : [row];
}

export function listDescendants(records: RecordStore, root: Row): Row[] {
  return records
    .listRows()
    .filter((row) => row !== root && !row.isDeleted && listAncestry(records, row).includes(root));
}

export function isRowOf<C extends Collection>(row: Row, collection: C): row is Row<C> {
  return row.collection === collection;
}

export function getProject(records: RecordStore, row: Row): Records['projects'] {
  const root = listAncestry(records, row).at(-1);
  if (!root || !isRowOf(root, 'projects')) {
    throw new Error(`${row.collection} row ${row.record.id} has no project ancestor`);
  }
  return root.record;
}
