import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { OrganisationStore } from '@/store/organisationStore';
import type { RecordView } from '@/store/recordView';
import { listChildren, listGalleryComments, listShareLinks } from '@/store/selectors/children';
import { getCoverPhoto, listProjectSummaries } from '@/store/selectors/summaries';
import type { LazyRecordType } from '@/sync/recordTypes';
import type { ProjectSummary, Records, RecordType } from '@/types/records';

import { useCurrentOrganisation } from './useWorkspace';

/**
 * Subscribes to a value of the current organisation. `select` runs after every change and must
 * return a primitive, a record or the result of a selector, so that unchanged values are identical.
 */
export function useView<Value>(
  select: (view: RecordView, store: OrganisationStore) => Value,
): Value {
  const { store } = useCurrentOrganisation();
  return useStore(store.state, () => select(store.view, store));
}

export function useLoadState() {
  const { store } = useCurrentOrganisation();
  return useStore(
    store.state,
    useShallow(({ isLoaded, loadError }) => ({
      /** The stored records are read. Before that, every record hook is empty. */
      isLoaded,
      /** The first pull has completed, so an empty list is really empty. */
      hasPulled: store.records.cursor?.isComplete ?? false,
      /** Why the stored records could not be read. A sync cycle tries again. */
      loadError,
    })),
  );
}

/** Returns undefined once the record or one of its ancestors is deleted. */
export function useRecord<Type extends RecordType>(type: Type, id: string | undefined) {
  return useView((view) => (id === undefined ? undefined : view.get(type, id)));
}

/** Returns names in natural order, pins by number, and everything else oldest first. */
export function useChildren<Type extends Exclude<RecordType, LazyRecordType>>(
  type: Type,
  parentId: string,
): readonly Records[Type][] {
  return useView((view) => listChildren(view, type, parentId));
}

/** A pin's notes or a photo's strokes, which are read from storage on first use. */
export function useLazyChildren<Type extends LazyRecordType>(type: Type, parentId: string) {
  const { store } = useCurrentOrganisation();
  const [failedParentId, setFailedParentId] = useState<string>();
  const load = useCallback(() => {
    store.loadChildren(type, parentId).catch(() => setFailedParentId(parentId));
  }, [store, type, parentId]);
  useEffect(load, [load]);
  const retry = useCallback(() => {
    setFailedParentId(undefined);
    load();
  }, [load]);
  const records = useView((view) =>
    store.hasLoadedChildren(parentId) ? listChildren(view, type, parentId) : undefined,
  );

  return {
    /** Oldest first. Undefined until they are read. */
    records,
    hasFailed: !records && failedParentId === parentId,
    retry,
  };
}

/** Active and archived projects. Cached summaries are available before `isLoaded`. */
export function useProjectSummaries(): readonly ProjectSummary[] {
  return useView((view, { state, summaryCache }) =>
    state.getState().isLoaded ? listProjectSummaries(view) : summaryCache.summaries,
  );
}

export function useCoverPhoto(galleryId: string) {
  return useView((view) => getCoverPhoto(view, galleryId));
}

/** Members and invitations. */
export function useMembers() {
  return useView((view) => listChildren(view, 'member'));
}

/** The links of a project and of its galleries, or of all projects, oldest first. */
export function useShareLinks(projectId?: string) {
  return useView((view) => listShareLinks(view, projectId));
}

/** The comments of all links that are not about one pin, oldest first. */
export function useGalleryComments() {
  return useView(listGalleryComments);
}
