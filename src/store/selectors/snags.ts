import { createEmptyTask } from '@/sync/applyOp';
import type {
  Gallery,
  Photo,
  Pin,
  PinEvent,
  Project,
  RecordRef,
  Snag,
  SnagCounts,
} from '@/types/records';
import { isActivityFor } from '@/utils/activity';
import { addCounts, countStates, getSnagState, NO_SNAGS } from '@/utils/snagState';

import { ROOT_ID, type RecordView } from '../recordView';
import { listChildren } from './children';

/** Undefined is the whole organisation. */
export type SnagScope = RecordRef<'project' | 'gallery' | 'photo'> | undefined;

const NO_ITEMS: readonly never[] = [];

/** Returns the projects of the organisation, the galleries of a project or a gallery's photos. */
export function listChildScopes(view: RecordView, scope: SnagScope): NonNullable<SnagScope>[] {
  const type = !scope ? 'project' : scope.type === 'project' ? 'gallery' : 'photo';
  return listChildren(view, type, scope?.id).map(({ id }) => ({ type, id }));
}

function getPinState(view: RecordView, pin: Pin) {
  const events = view.getChildren('pinEvent', pin.id);
  const hasFixReport = events.some(({ type }) => type === 'fixReported');
  return getSnagState(pin, hasFixReport ? listChildren(view, 'pinEvent', pin.id) : NO_ITEMS);
}

/** After an edit, only the counts of the edited photo and its ancestors are recomputed. */
export function countSnags(view: RecordView, scope: SnagScope): SnagCounts {
  return view.derive(scope?.id ?? ROOT_ID, 'counts', () =>
    scope?.type === 'photo'
      ? countStates(view.getChildren('pin', scope.id).map((pin) => getPinState(view, pin)))
      : listChildScopes(view, scope)
          .map((childScope) => countSnags(view, childScope))
          .reduce(addCounts, NO_SNAGS),
  );
}

export function getSnag(view: RecordView, pinId: string): Snag | undefined {
  const pin = view.get('pin', pinId);
  const photo = pin && view.getUnchecked('photo', pin.photoId);
  const gallery = photo && view.getUnchecked('gallery', photo.galleryId);
  const project = gallery && view.getUnchecked('project', gallery.projectId);
  return project && buildSnag(view, { pin, photo, gallery, project });
}

function buildSnag(
  view: RecordView,
  records: { pin: Pin; photo: Photo; gallery: Gallery; project: Project },
): Snag {
  const { id } = records.pin;
  const task =
    view.getUnchecked('pinTask', id) ?? view.derive(id, 'emptyTask', () => createEmptyTask(id));
  return view.intern(id, 'snag', { id, state: getPinState(view, records.pin), task, ...records });
}

/** In the order of projects, galleries, photos and pin numbers. Includes archived projects. */
export function listSnags(view: RecordView, scope: SnagScope): readonly Snag[] {
  if (scope && !view.get(scope.type, scope.id)) return NO_ITEMS;
  if (scope?.type === 'photo') {
    const snags = listChildren(view, 'pin', scope.id).flatMap(({ id }) => getSnag(view, id) ?? []);
    return view.intern(scope.id, 'snags', snags);
  }
  return view.derive(scope?.id ?? ROOT_ID, 'snags', () =>
    concatenate(listChildScopes(view, scope).map((childScope) => listSnags(view, childScope))),
  );
}

/** Returns the pin events of `scope` that are activity for `userId`, in no particular order. */
export function listActivityEvents(
  view: RecordView,
  userId: string,
  scope?: SnagScope,
): readonly PinEvent[] {
  const scopeId = scope?.id ?? ROOT_ID;
  return view.derive(scopeId, `activityEvents/${userId}`, () => {
    if (scope?.type === 'photo') {
      return view
        .getChildren('pin', scope.id)
        .flatMap((pin) => view.getChildren('pinEvent', pin.id))
        .filter((event) => isActivityFor(userId, event));
    }
    const lists = listChildScopes(view, scope)
      .map((child) => listActivityEvents(view, userId, child))
      .filter((events) => events.length > 0);
    return concatenateOnce(view.intern(scopeId, `activityEventLists/${userId}`, lists));
  });
}

const concatenationsByLists = new WeakMap<object, readonly PinEvent[]>();

/** Most edits change no event, and then cost a comparison per child instead of one per event. */
function concatenateOnce(lists: (readonly PinEvent[])[]): readonly PinEvent[] {
  const events = concatenationsByLists.get(lists) ?? concatenate(lists);
  concatenationsByLists.set(lists, events);
  return events;
}

/** `concat` copies whole arrays natively, where `flat` visits each item. */
function concatenate<Item>(lists: (readonly Item[])[]): Item[] {
  return ([] as Item[]).concat(...lists);
}
