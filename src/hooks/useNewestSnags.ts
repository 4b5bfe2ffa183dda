import { useMemo } from 'react';

import { listSnags } from '@/store/selectors/snags';
import { sortByNewest } from '@/utils/snagSuggestions';

import { useView } from './useRecords';

/** The organisation's snags, newest first. Empty, and free of cost, unless `isEnabled`. */
export function useNewestSnags(isEnabled: boolean) {
  const snags = useView((view) => (isEnabled ? listSnags(view, undefined) : undefined));
  return useMemo(() => sortByNewest(snags ?? []), [snags]);
}
