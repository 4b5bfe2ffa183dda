import { useMemo } from 'react';

import { sortByCreation } from '@/store/selectors/children';

import { useChildren } from './useRecords';
import { useActivityEvents } from './useSnags';

export interface LinkComment {
  id: string;
  authorName: string;
  /** For a comment on a pin, only its start. The pin has the whole text. */
  text: string;
  createdAt: string;
  pinId?: string;
  isFixReport?: boolean;
}

/** Everything posted through one link, oldest first. */
export function useLinkComments(linkId: string): LinkComment[] {
  const galleryComments = useChildren('galleryComment', linkId);
  const events = useActivityEvents();
  return useMemo(
    () =>
      sortByCreation<LinkComment>([
        ...galleryComments.map((comment) => ({ ...comment, authorName: comment.clientName })),
        ...events
          .filter(({ shareLinkId }) => shareLinkId === linkId)
          .map(({ id, pinId, createdAt, type, clientName = '', excerpt = '' }) => ({
            id,
            pinId,
            createdAt,
            authorName: clientName,
            text: excerpt,
            isFixReport: type === 'fixReported',
          })),
      ]),
    [galleryComments, events, linkId],
  );
}
