import { listChildren } from '@/store/selectors/children';
import {
  countSnags,
  getSnag,
  listActivityEvents,
  listSnags,
  type SnagScope,
} from '@/store/selectors/snags';
import { getSignOffStatus, listSignOffs } from '@/store/selectors/summaries';
import type { RecordRef } from '@/types/records';

import { useView } from './useRecords';
import { useCurrentOrganisation } from './useWorkspace';

export function useSnag(pinId: string | undefined) {
  return useView((view) => (pinId === undefined ? undefined : getSnag(view, pinId)));
}

/** The snags of a photo, gallery or project, or of the organisation with its archived projects. */
export function useSnags(scope?: SnagScope) {
  return useView((view) => listSnags(view, scope));
}

export function useSnagCounts(scope?: SnagScope) {
  return useView((view) => countSnags(view, scope));
}

/** The pin events that are activity for the user, unsorted. */
export function useActivityEvents() {
  const { userId } = useCurrentOrganisation();
  return useView((view) => listActivityEvents(view, userId));
}

/** The sign-offs of a gallery, of a project and its galleries, or all of them, oldest first. */
export function useSignOffs(scope?: RecordRef<'project' | 'gallery'>) {
  return useView((view) => (scope ? listSignOffs(view, scope) : listChildren(view, 'signOff')));
}

export function useSignOffStatus(scope: RecordRef<'project' | 'gallery'>) {
  return useView((view) => getSignOffStatus(view, scope));
}
