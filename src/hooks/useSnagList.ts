import { useMemo } from 'react';

import { listSnags, type SnagScope } from '@/store/selectors/snags';
import { groupSnagsByStatus, matchesTradeAndGallery, type SnagFilter } from '@/utils/snagFilters';
import { buildSnagIndex, searchSnags } from '@/utils/snagSearch';

import { usePausableView } from './usePausableView';
import { useCurrentOrganisation } from './useWorkspace';

/**
 * Searches and filters the snags of one project, or of every active project. Unless `isVisible`,
 * a change of the records does not re-render the caller.
 */
export function useSnagList(
  projectId: string | undefined,
  filter: SnagFilter,
  today: string,
  isVisible: boolean,
) {
  const { query, trade, galleryId } = filter;
  const { userId } = useCurrentOrganisation();
  const scope: SnagScope = projectId ? { type: 'project', id: projectId } : undefined;
  const storedSnags = usePausableView((view) => listSnags(view, scope), !isVisible);

  const unfilteredSnags = useMemo(
    () => (projectId ? storedSnags : storedSnags.filter(({ project }) => !project.archived)),
    [storedSnags, projectId],
  );
  const index = useMemo(() => {
    const choices = { trade, galleryId };
    return buildSnagIndex(unfilteredSnags.filter((snag) => matchesTradeAndGallery(snag, choices)));
  }, [unfilteredSnags, trade, galleryId]);
  const snagsByStatus = useMemo(
    () => groupSnagsByStatus(searchSnags(index, query), { userId, today }),
    [index, query, userId, today],
  );

  return { unfilteredSnags, snagsByStatus };
}
