import type { Role } from '@/types/api';
import type { SyncNotice } from '@/types/sync';

const ROLE_NAMES: Record<Role, string> = {
  owner: 'an owner',
  member: 'a member',
  viewer: 'a viewer',
};

export const STORAGE_FULL_NOTICE: SyncNotice = {
  type: 'storageFull',
  message: 'This phone’s storage is full. Free up some space and try again.',
};

export const ACCESS_REMOVED_NOTICE: SyncNotice = {
  type: 'accessChanged',
  message: 'You are no longer a member of one of your organisations.',
};

export function createRoleChangedNotice(role: Role): SyncNotice {
  return {
    type: 'accessChanged',
    message: `Your role has changed. You are now ${ROLE_NAMES[role]}.`,
  };
}

export function createRejectionNotice(isForbidden: boolean): SyncNotice {
  const message = isForbidden
    ? 'You don’t have permission for a change you made. It is kept in Sync issues.'
    : 'A change you made could not be saved. It is kept in Sync issues.';
  return { type: 'changeRejected', message };
}

export function createRenumberedNotice(previousNumber: number, number: number): SyncNotice {
  return { type: 'pinRenumbered', message: `Pin ${previousNumber} is now pin ${number}.` };
}
