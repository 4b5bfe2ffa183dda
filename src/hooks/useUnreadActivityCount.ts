import { useActivity } from './useActivity';

/** The number on the Activity tab's badge. */
export function useUnreadActivityCount(): number {
  return useActivity().unreadCount;
}
