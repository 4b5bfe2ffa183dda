import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import type { Snag } from '@/types/records';

import { useDevice } from './useDevice';

/**
 * Multi-select over `visibleSnags`. A snag that a filter hides is not in `selectedSnags`, so a
 * bulk action changes only rows that the list shows. Android Back ends the selection.
 */
export function useSnagSelection(visibleSnags: readonly Snag[], isAllowed: boolean) {
  const device = useDevice();
  const [storedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const selectedIds = isAllowed ? storedIds : undefined;
  const isSelecting = selectedIds !== undefined;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(undefined);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  const toggle = useCallback(
    ({ id }: Snag) => {
      device.playHaptic('selection');
      setSelectedIds((currentIds) => {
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
    selectedSnags: selectedIds ? visibleSnags.filter(({ id }) => selectedIds.has(id)) : [],
    toggle,
    /** Starts selecting if needed, and replaces the selection. */
    select: (snags: readonly Snag[]) => setSelectedIds(new Set(snags.map(({ id }) => id))),
    stop: () => setSelectedIds(undefined),
  };
}
