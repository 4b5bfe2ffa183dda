import { useMemo } from 'react';

import { groupSnagsByStatus, matchesTradeAndGallery, type SnagFilter } from '@/utils/snagFilters';
import { buildSnagIndex, searchSnags } from '@/utils/snagSearch';

import { useSnags } from './useSnags';
import { useCurrentOrganisation } from './useWorkspace';

/** Searches and filters the snags of one project, or of every active project. */
export function useSnagList(projectId: string | undefined, filter: SnagFilter, today: string) {
  const { query, trade, galleryId } = filter;
  const { userId } = useCurrentOrganisation();
  const storedSnags = useSnags(projectId ? { type: 'project', id: projectId } : undefined);

  const unfilteredSnags = useMemo(
    () => (projectId ? storedSnags : storedSnags.filter(({ project }) => !project.archived)),
    [storedSnags, projectId],
  );
  const index = useMemo(
    () =>
      buildSnagIndex(
        unfilteredSnags.filter((snag) => matchesTradeAndGallery(snag, { trade, galleryId })),
      ),
    [unfilteredSnags, trade, galleryId],
  );
  const snagsByStatus = useMemo(
    () => groupSnagsByStatus(searchSnags(index, query), { userId, today }),
    [index, query, userId, today],
  );

  return { unfilteredSnags, snagsByStatus };
}
