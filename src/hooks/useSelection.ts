import { useCallback, useState } from 'react';

import { useDevice } from './useDevice';

/**
 * Multi-select over `visibleItems`. An item that a filter hides is not in `selectedItems`, so a
 * bulk action changes only what the list shows.
 */
export function useSelection<Item extends { id: string }>(
  visibleItems: readonly Item[],
  isAllowed: boolean,
) {
  const device = useDevice();
  const [storedIds, setStoredIds] = useState<ReadonlySet<string>>();
  const selectedIds = isAllowed ? storedIds : undefined;

  const stop = useCallback(() => setStoredIds(undefined), []);
  const toggle = useCallback(
    ({ id }: Pick<Item, 'id'>) => {
      device.playHaptic('selection');
      setStoredIds((currentIds) => {
        const nextIds = new Set(currentIds);
        if (!nextIds.delete(id)) nextIds.add(id);
        return nextIds;
      });
    },
    [device],
  );

  return {
    /** Undefined unless the list is selecting. */
    selectedIds,
    selectedItems: selectedIds ? visibleItems.filter(({ id }) => selectedIds.has(id)) : [],
    /** `toggle` and `select` also start selecting. */
    toggle,
    select: (items: readonly Item[]) => setStoredIds(new Set(items.map(({ id }) => id))),
    stop,
  };
}
