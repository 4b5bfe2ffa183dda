import { useSyncExternalStore } from 'react';

import type { RecordView } from '@/store/recordView';

import { useCurrentOrganisation } from './useWorkspace';

const subscribeToNothing = () => () => undefined;

/**
 * Like `useView`, but while `isPaused` a change neither runs `select` nor re-renders. A screen stays
 * mounted behind others, so an organisation-wide value would otherwise add its cost to each edit.
 */
export function usePausableView<Value>(select: (view: RecordView) => Value, isPaused: boolean) {
  const { state, view } = useCurrentOrganisation().store;
  return useSyncExternalStore(isPaused ? subscribeToNothing : state.subscribe, () => select(view));
}
