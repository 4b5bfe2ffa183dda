import { useMemo } from 'react';

import { isEntirelyOwnedBy } from '@/store/selectors/summaries';
import type { RecordRef } from '@/types/records';
import { getPermissions, type Permissions } from '@/utils/permissions';

import { useView } from './useRecords';
import { useCurrentOrganisation } from './useWorkspace';

/** The user's permissions in the project that holds `record`, or in the organisation. */
export function usePermissions(record?: RecordRef): Permissions {
  const { userId, role } = useCurrentOrganisation();
  const isArchived = useView(
    (view) => (record && view.findAncestor('project', record)?.archived) ?? false,
  );
  return useMemo(() => getPermissions(userId, role, isArchived), [userId, role, isArchived]);
}

/** Whether the user may delete all of these photos, or galleries, of one project. */
export function useCanDelete(type: 'photo' | 'gallery', ids: readonly string[]): boolean {
  const { canEdit, isOwner, userId } = usePermissions({ type, id: ids[0] ?? '' });
  return useView(
    (view) =>
      canEdit && (isOwner || ids.every((id) => isEntirelyOwnedBy(view, { type, id }, userId))),
  );
}
