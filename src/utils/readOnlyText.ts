import type { Permissions } from './permissions';

/** Tells a user without `canEdit` why the editing controls are absent. */
export function describeReadOnly({ isArchived }: Permissions): string {
  return isArchived
    ? "This project is archived, so it's read-only."
    : 'As a viewer, you can open pins and add notes.';
}
