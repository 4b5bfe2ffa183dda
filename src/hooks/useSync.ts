import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { IssueActions } from '@/store/actions/issueActions';
import { awaitsUpload, isRejected } from '@/sync/ops';
import type { RecordType } from '@/types/records';
import type { SyncIssue, SyncProgress, UploadState, UploadStatus } from '@/types/sync';

import { useView } from './useRecords';
import { useWorkspace } from './useWorkspace';

export function useSyncStatus(): SyncProgress {
  return useStore(useWorkspace().status);
}

/** The issues of all the user's organisations. */
export function useSyncIssues(): readonly SyncIssue[] {
  const workspace = useWorkspace();
  return useSyncExternalStore(workspace.status.subscribe, () => workspace.listIssues());
}

export function useIssueActions(): IssueActions {
  return useWorkspace().issueActions;
}

/** True while a change to this record waits to be sent, such as the revoke of a link. */
export function useIsUnsynced(type: RecordType, id: string): boolean {
  return useView((_, { projector }) => projector.listOps(type, id).some((op) => !isRejected(op)));
}

/** `uploaded` means that the record itself is on the server. */
export function useUploadStatus(type: 'photo' | 'attachment', id: string): UploadStatus {
  const progress = useStore(useWorkspace().uploadProgress, (progressById) => progressById[id]);
  const queueState = useView((_, { projector }): UploadState => {
    const createOp = projector.listOps(type, id).find((op) => op.action === 'create');
    if (!createOp) return 'uploaded';
    return createOp.failure || (awaitsUpload(createOp) && createOp.attempts > 0)
      ? 'failed'
      : 'local';
  });
  return useMemo(
    () =>
      progress === undefined
        ? { state: queueState, progress: queueState === 'uploaded' ? 1 : 0 }
        : { state: 'uploading', progress },
    [progress, queueState],
  );
}
