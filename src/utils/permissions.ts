import type { Role } from '@/types/api';
import type { PinNote, ShareLink } from '@/types/records';

/** What the user may do in one project. The server enforces the same table. */
export interface Permissions {
  userId: string;
  role: Role;
  isArchived: boolean;
  /** Archive, unarchive and delete projects, manage members and rename the organisation. */
  isOwner: boolean;
  /** Create and change projects, galleries, photos, pins and links; draw, attach and sign off. */
  canEdit: boolean;
  canAddNote: boolean;
}

export function getPermissions(userId: string, role: Role, isArchived: boolean): Permissions {
  return {
    userId,
    role,
    isArchived,
    isOwner: role === 'owner',
    canEdit: role !== 'viewer' && !isArchived,
    canAddNote: !isArchived,
  };
}

/** For a pin or an attachment, or the settings of a link. */
export function canChangeOwned(permissions: Permissions, record: { createdBy?: string }): boolean {
  return permissions.canEdit && (permissions.isOwner || record.createdBy === permissions.userId);
}

/** Revoking a link and switching its downloads off also work in an archived project. */
export function canCloseLink({ userId, role }: Permissions, link: ShareLink): boolean {
  return canChangeOwned(getPermissions(userId, role, false), link);
}

export function canUnshareNote(permissions: Permissions, note: PinNote): boolean {
  const isAllowed = permissions.isOwner || note.authorUserId === permissions.userId;
  return note.isShared && permissions.canAddNote && isAllowed;
}
