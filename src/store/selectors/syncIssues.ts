import { appendToGroup } from '@/sync/collections';
import type { OpQueue } from '@/sync/opQueue';
import { isCreateOf, isRejected, type Entity, type QueuedOp } from '@/sync/ops';
import type { FailureReason, SyncIssue, UnsentChange } from '@/types/sync';

const ENTITY_NAMES: Record<Entity, string> = {
  project: 'project',
  gallery: 'gallery',
  photo: 'photo',
  pin: 'pin',
  pinTask: 'snag details',
  pinNote: 'note',
  attachment: 'attachment',
  stroke: 'drawing',
  shareLink: 'share link',
  signOff: 'sign-off',
};

const ACTION_NAMES = { create: 'New', update: 'Changed', delete: 'Deleted' };

const EXPLANATIONS: Record<FailureReason, string> = {
  superseded: 'Someone else changed this after you did.',
  gone: 'What this belongs to has been deleted.',
  forbidden: 'You no longer have permission, or the project is archived.',
  invalid: 'The server could not accept this.',
  attemptsExhausted: 'This could not be sent after 5 tries.',
  fileMissing: 'The file is no longer on this phone.',
  unreadableImage: 'This phone could not read the picture.',
  storageFull: 'There was no space on this phone to prepare the photo.',
};

const TEXT_FIELDS = [
  'name',
  'siteRef',
  'title',
  'room',
  'trade',
  'dueDate',
  'text',
  'label',
  'signerName',
  'fileName',
];

function getTitle({ entity, action, payload, provisional }: QueuedOp): string {
  if (payload.status) return payload.status === 'resolved' ? 'Resolved snag' : 'Reopened snag';
  if (payload.revoked) return 'Revoked share link';
  if (provisional?.number) return `New pin ${provisional.number}`;
  return `${ACTION_NAMES[action]} ${ENTITY_NAMES[entity]}`;
}

function describeOp(op: QueuedOp, getFileUri: (path: string) => string): UnsentChange {
  const { id, file, payload, locationName, createdAt } = op;
  const texts = TEXT_FIELDS.map((field) => payload[field]).filter(Boolean);
  return {
    id,
    title: getTitle(op),
    text: texts.join(' · ') || undefined,
    file: file && {
      path: file.path,
      uri: getFileUri(file.path),
      fileName:
        payload.fileName ?? ENTITY_NAMES[op.entity] + (/\.\w+$/.exec(file.path)?.[0] ?? '.jpg'),
      mimeType: file.mimeType,
    },
    locationName,
    createdAt,
  };
}

/** Returns each failed op with its dependants, in queue order. */
export function listSyncIssues(
  orgId: string,
  queue: OpQueue,
  getFileUri: (path: string) => string,
): SyncIssue[] {
  const opsByIssueId = new Map<string, QueuedOp[]>();
  for (const [opId, root] of queue.findIssueRoots()) {
    const op = queue.get(opId);
    if (op) appendToGroup(opsByIssueId, root.id, op);
  }
  return [...opsByIssueId.values()].flatMap((ops) => {
    const [root, ...dependants] = ops;
    if (!root?.failure) return [];
    return {
      ...describeOp(root, getFileUri),
      orgId,
      reason: root.failure.reason,
      explanation: EXPLANATIONS[root.failure.reason],
      isRejected: isRejected(root),
      dependants: dependants.map((op) => describeOp(op, getFileUri)),
      canAddToGallery: isRejected(root) && ops.some((op) => isCreateOf(op, 'photo')),
    };
  });
}

export function countQueuedOps(queues: readonly OpQueue[]) {
  const totals = { pendingCount: 0, uploadCount: 0, issueCount: 0 };
  for (const counts of queues.map((queue) => queue.getCounts())) {
    totals.pendingCount += counts.pendingCount;
    totals.uploadCount += counts.uploadCount;
    totals.issueCount += counts.issueCount;
  }
  return totals;
}
