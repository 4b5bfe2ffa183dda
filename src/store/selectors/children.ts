import type { Records, RecordType } from '@/types/records';
import { sortNaturally } from '@/utils/text';

import { ROOT_ID, type RecordView } from '../recordView';

/** Sorts after every `serverChangedAt`. */
const UNSYNCED = '~';

/** Sorts by a timestamp, then in the server's order. Unsynced records keep their queue order. */
function sortByTime<Item extends { serverChangedAt?: string }>(
  items: Item[],
  getTimestamp?: (item: Item) => string,
): Item[] {
  return items
    .map((item) => ({
      item,
      time: getTimestamp ? Date.parse(getTimestamp(item)) : 0,
      cursor: item.serverChangedAt ?? UNSYNCED,
    }))
    .sort(
      (first, second) =>
        first.time - second.time ||
        Number(first.cursor > second.cursor) - Number(first.cursor < second.cursor),
    )
    .map(({ item }) => item);
}

export function sortByCreation<Item extends { createdAt: string; serverChangedAt?: string }>(
  items: Item[],
): Item[] {
  return sortByTime(items, (item) => item.createdAt);
}

const SORTERS: { [Type in RecordType]: (records: Records[Type][]) => Records[Type][] } = {
  project: (projects) => sortNaturally(projects, (project) => project.name),
  gallery: (galleries) => sortNaturally(galleries, (gallery) => gallery.name),
  member: (members) => sortNaturally(members, (member) => member.displayName ?? member.email),
  // The id breaks ties, because `serverChangedAt` changes with each new pin.
  photo: (photos) =>
    photos.sort(
      (first, second) =>
        Date.parse(first.takenAt) - Date.parse(second.takenAt) || (first.id < second.id ? -1 : 1),
    ),
  pin: (pins) => pins.sort((first, second) => first.number - second.number),
  pinTask: (tasks) => tasks,
  pinEvent: (events) => sortByTime(events),
  pinNote: sortByCreation,
  attachment: sortByCreation,
  stroke: sortByCreation,
  shareLink: sortByCreation,
  galleryComment: sortByCreation,
  signOff: sortByCreation,
};

/**
 * Returns names in natural order, pins by number, and everything else oldest first.
 * Projects, members and sign-offs have no parent.
 */
export function listChildren<Type extends RecordType>(
  view: RecordView,
  type: Type,
  parentId = ROOT_ID,
): readonly Records[Type][] {
  return view.getSortedChildren(type, parentId, SORTERS[type]);
}

/** Returns the links of a project, or of every project, except those of deleted galleries. */
export function listShareLinks(view: RecordView, projectId?: string) {
  return view.derive(projectId ?? ROOT_ID, 'allShareLinks', () => {
    const projectIds = projectId ? [projectId] : view.getChildren('project', ROOT_ID).map(getId);
    const links = projectIds.flatMap((id) => view.getChildren('shareLink', id));
    return sortByCreation(
      links.filter(({ galleryId }) => !galleryId || view.get('gallery', galleryId)),
    );
  });
}

export function listGalleryComments(view: RecordView) {
  return view.derive(ROOT_ID, 'allGalleryComments', () =>
    sortByCreation(
      listShareLinks(view).flatMap(({ id }) => view.getChildren('galleryComment', id)),
    ),
  );
}

function getId({ id }: { id: string }): string {
  return id;
}
