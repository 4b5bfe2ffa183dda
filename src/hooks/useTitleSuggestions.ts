import { useMemo } from 'react';

import { listLatestTitledSnags } from '@/store/selectors/titles';
import { listTitleSuggestions } from '@/utils/snagSuggestions';

import { useView } from './useRecords';

/** The organisation's titles, most recently used first, then the default titles. */
export function useTitleSuggestions() {
  const snags = useView(listLatestTitledSnags);
  return useMemo(() => listTitleSuggestions(snags), [snags]);
}
