import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useDevice } from './useDevice';
import { useWorkspace } from './useWorkspace';

/** The bytes that the user's photos and files take on this phone. */
export function useStorageUsed(): number {
  const { files } = useDevice();
  const { mediaCache, status, userId } = useWorkspace();
  const downloadedBytes = useStore(mediaCache.store, ({ totalBytes }) => totalBytes);
  const queuedCount = useStore(status, ({ pendingCount, issueCount }) => pendingCount + issueCount);
  const { data: unsentBytes = 0 } = useQuery({
    queryKey: ['unsentBytes', userId, queuedCount],
    queryFn: async () => {
      const queuedFiles = await files.list(`queue/${userId}`);
      return queuedFiles.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
    },
    // A tab stays mounted, and listing the files blocks the JavaScript thread.
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
  return downloadedBytes + unsentBytes;
}
