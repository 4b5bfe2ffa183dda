import type { GalleryComment, PinEvent, SignOff } from '@/types/records';

interface ActivityBase {
  id: string;
  /** When the server stored it, in milliseconds. It orders the list and decides what is unread. */
  receivedAtMs: number;
  /** The user's own sign-offs are listed, but are never unread. */
  isOwn: boolean;
}

export type ActivityItem = ActivityBase &
  (
    | { kind: 'pinEvent'; record: PinEvent }
    | { kind: 'galleryComment'; record: GalleryComment }
    | { kind: 'signOff'; record: SignOff }
  );

interface ActivitySources {
  events: readonly PinEvent[];
  comments: readonly GalleryComment[];
  signOffs: readonly SignOff[];
}

/** True for a link comment, a fix report, and an assignment to `userId` by someone else. */
export function isActivityFor(
  userId: string,
  { type, assigneeUserId, actorUserId }: PinEvent,
): boolean {
  if (type === 'assigned') return assigneeUserId === userId && actorUserId !== userId;
  return type === 'commented' || type === 'fixReported';
}

/** Merges the sources, newest first. */
export function listActivity(
  { events, comments, signOffs }: ActivitySources,
  userId: string,
): ActivityItem[] {
  // An assignment made offline has an old `createdAt`, and must still arrive as unread.
  const describeArrival = (record: PinEvent | GalleryComment): ActivityBase => ({
    id: record.id,
    receivedAtMs: Date.parse(record.serverChangedAt ?? record.createdAt),
    isOwn: false,
  });
  const items: ActivityItem[] = [
    ...events.map((record) => ({ kind: 'pinEvent' as const, record, ...describeArrival(record) })),
    ...comments.map((record) => ({
      kind: 'galleryComment' as const,
      record,
      ...describeArrival(record),
    })),
    // A sign-off's `serverChangedAt` advances again when its certificate is stored.
    ...signOffs.map((record) => ({
      kind: 'signOff' as const,
      record,
      id: record.id,
      receivedAtMs: Date.parse(record.receivedAt ?? record.createdAt),
      isOwn: record.method === 'inPerson' && record.createdBy === userId,
    })),
  ];
  return items.sort((first, second) => second.receivedAtMs - first.receivedAtMs);
}

export function isUnread({ isOwn, receivedAtMs }: ActivityItem, readUntilMs: number): boolean {
  return !isOwn && receivedAtMs > readUntilMs;
}
