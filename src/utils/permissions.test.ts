import type { Role } from '@/types/api';
import type { PinNote, ShareLink } from '@/types/records';

import { canChangeOwned, canCloseLink, canUnshareNote, getPermissions } from './permissions';

const ROLES: Role[] = ['owner', 'member', 'viewer'];

function listAllowedRoles(
  isAllowed: (permissions: ReturnType<typeof getPermissions>) => boolean,
  { isArchived = false } = {},
) {
  return ROLES.filter((role) => isAllowed(getPermissions('me', role, isArchived)));
}

describe('permissions', () => {
  it('let owners and members edit, and everyone add a note', () => {
    expect(listAllowedRoles(({ canEdit }) => canEdit)).toEqual(['owner', 'member']);
    expect(listAllowedRoles(({ canAddNote }) => canAddNote)).toEqual(ROLES);
  });

  it('allow no edit and no note in an archived project', () => {
    expect(
      listAllowedRoles(({ canEdit, canAddNote }) => canEdit || canAddNote, { isArchived: true }),
    ).toEqual([]);
  });

  it.each([
    ['me', ['owner', 'member']],
    ['someone else', ['owner']],
  ])('let a record created by %s be changed by %j', (createdBy, expectedRoles) => {
    expect(listAllowedRoles((permissions) => canChangeOwned(permissions, { createdBy }))).toEqual(
      expectedRoles,
    );
  });

  it('let a link be closed in an archived project', () => {
    const link = { createdBy: 'me' } as ShareLink;

    const roles = listAllowedRoles((permissions) => canCloseLink(permissions, link), {
      isArchived: true,
    });

    expect(roles).toEqual(['owner', 'member']);
  });

  it.each([
    ['me', ROLES],
    ['someone else', ['owner']],
  ])('let a shared note by %s be unshared by %j', (authorUserId, expectedRoles) => {
    const note = { authorUserId, isShared: true } as PinNote;

    expect(listAllowedRoles((permissions) => canUnshareNote(permissions, note))).toEqual(
      expectedRoles,
    );
  });
});
