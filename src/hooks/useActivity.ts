import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { getWorkspacePrefix } from '@/sync/storage/storageKeys';
import { isUnread, listActivity } from '@/utils/activity';

import { useDevice } from './useDevice';
import { useGalleryComments } from './useRecords';
import { useActivityEvents, useSignOffs } from './useSnags';
import { useCurrentOrganisation } from './useWorkspace';

/** The organisation's activity, and how much of it the user has read on this phone. */
export function useActivity() {
  const { storage } = useDevice();
  const { userId, orgId } = useCurrentOrganisation();
  const queryClient = useQueryClient();
  const events = useActivityEvents();
  const comments = useGalleryComments();
  const signOffs = useSignOffs();
  const items = useMemo(
    () => listActivity({ events, comments, signOffs }, userId),
    [events, comments, signOffs, userId],
  );

  // Under the workspace's prefix, so that it is removed with the user's other local data.
  const storageKey = `${getWorkspacePrefix(userId)}activityReadUntil/${orgId}`;
  const { data: readUntilMs } = useQuery({
    queryKey: [storageKey],
    queryFn: async () => Number(await storage.getItem(storageKey)),
    staleTime: Infinity,
  });
  const unreadItems = items.filter((item) => isUnread(item, readUntilMs ?? Infinity));
  const latestUnreadMs = unreadItems[0]?.receivedAtMs;

  const markAllRead = useCallback(() => {
    if (latestUnreadMs === undefined) return;
    queryClient.setQueryData([storageKey], latestUnreadMs);
    // After a failed write, the items are unread again at the next launch; nothing else is lost.
    storage.setItem(storageKey, String(latestUnreadMs)).catch(() => undefined);
  }, [queryClient, storage, storageKey, latestUnreadMs]);

  return {
    items,
    /** Undefined while it is read from storage. */
    readUntilMs,
    unreadCount: unreadItems.length,
    markAllRead,
  };
}
