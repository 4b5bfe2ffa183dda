import { useAsyncAction } from './useAsyncAction';
import { useWorkspace } from './useWorkspace';

/** Props for a list whose pull-down gesture runs a sync cycle. */
export function usePullToRefresh() {
  const { isRunning, run } = useAsyncAction(useWorkspace().sync);
  return { refreshing: isRunning, onRefresh: () => void run() };
}
