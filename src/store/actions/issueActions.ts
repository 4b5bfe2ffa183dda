import {
  isCreateOf,
  REFERENCE_FIELDS,
  selectWithDependants,
  type OpDraft,
  type QueuedOp,
} from '@/sync/ops';
import type { SyncContext } from '@/sync/syncContext';
import type { SyncIssue } from '@/types/sync';

import type { OrganisationStore } from '../organisationStore';
import { explainFailure, type OpWriter } from './opWriter';

type IssueRef = Pick<SyncIssue, 'id' | 'orgId'>;

interface IssueActionOptions {
  context: SyncContext;
  getWriter(orgId: string): OpWriter;
  listIssues(): readonly IssueRef[];
  onRetry(): void;
}

/** Returns the failed op and the ops listed under it, in sequence order. */
function listIssueOps({ queue }: OrganisationStore, issueId: string): QueuedOp[] {
  const issueRoots = queue.findIssueRoots();
  return queue.list().filter((op) => issueRoots.get(op.id)?.id === issueId);
}

/** Gives every created record a new id, and puts the photos in `galleryId`. */
function copyOps(
  ops: QueuedOp[],
  writer: OpWriter,
  galleryId: string,
  isSameOrganisation: boolean,
) {
  const creates = ops.filter((op) => op.action === 'create');
  const newIds = new Map<unknown, string>(
    creates.map((op) => [op.entityId, writer.context.device.createId()]),
  );
  const locationName = writer.getLocationName({ type: 'gallery', id: galleryId });

  return ops.flatMap(({ entity, action, provisional, file, ...op }): OpDraft[] => {
    const entityId = newIds.get(op.entityId);
    if (!entityId) return [];
    const payload: OpDraft['payload'] = { ...op.payload, blobKey: undefined };
    for (const field of REFERENCE_FIELDS) {
      if (payload[field]) payload[field] = newIds.get(payload[field]) ?? galleryId;
    }
    if (!isSameOrganisation) delete payload.assigneeUserId;
    const copiedFile = file && { ...file, upload: undefined };
    return [{ entity, entityId, action, payload, provisional, file: copiedFile, locationName }];
  });
}

/** What the user can do in Sync issues. Each action rejects with a `UserFacingError`. */
export function createIssueActions({
  context,
  getWriter,
  listIssues,
  onRetry,
}: IssueActionOptions) {
  /** A superseded edit becomes a new edit: the latest in the queue and in time. */
  function restampOp(store: OrganisationStore, op: QueuedOp): Partial<QueuedOp> {
    const record = store.view.getUnchecked(op.entity, op.entityId);
    const updatedAt = context.clock.getTimestamp(
      record && 'updatedAt' in record ? record.updatedAt : undefined,
    );
    return { sequence: store.queue.takeSequence(), payload: { ...op.payload, updatedAt } };
  }

  async function retry({ id, orgId }: IssueRef): Promise<void> {
    const { store } = getWriter(orgId);
    await store.load();
    const failedOps = listIssueOps(store, id).filter((op) => op.failure);
    await store.queue.update(failedOps, (op) => ({
      ...(op.failure?.reason === 'superseded' && restampOp(store, op)),
      failure: undefined,
      attempts: 0,
    }));
    onRetry();
  }

  /** Dependants go first, so a crash leaves the rest of the issue listed. */
  function discard({ id, orgId }: IssueRef): Promise<void> {
    const { store } = getWriter(orgId);
    return context.files.removeOps(store.queue, () => listIssueOps(store, id).reverse());
  }

  /** The copies are stored before the originals are removed, and take over their files. */
  async function addToGallery(issue: IssueRef, target: { orgId: string; galleryId: string }) {
    const { store } = getWriter(issue.orgId);
    const writer = getWriter(target.orgId);
    const photoOps = selectWithDependants(listIssueOps(store, issue.id), (op) =>
      isCreateOf(op, 'photo'),
    );
    await writer.write(() => {
      writer.requireRecord('gallery', target.galleryId);
      return copyOps(photoOps, writer, target.galleryId, issue.orgId === target.orgId);
    });
    await store.queue.remove(() => [...photoOps].reverse());
  }

  return {
    retry: (issue: IssueRef) => explainFailure(() => retry(issue)),
    retryAll: () =>
      explainFailure(async () => {
        for (const issue of listIssues()) await retry(issue);
      }),
    /** Removes the change, its dependants and their files from the phone. */
    discard: (issue: IssueRef) => explainFailure(() => discard(issue)),
    /** Adds the issue's new photos, with their pins, notes and drawings, to another gallery. */
    addToGallery: (issue: IssueRef, target: { orgId: string; galleryId: string }) =>
      explainFailure(() => addToGallery(issue, target)),
  };
}

export type IssueActions = ReturnType<typeof createIssueActions>;
