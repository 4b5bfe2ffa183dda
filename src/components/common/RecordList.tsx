import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

import { sizes } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

const CONTENT_STYLE = { paddingHorizontal: sizes.page, paddingBottom: sizes.page };
// By default FlashList holds the visible rows still, which hides a row inserted at the top.
const VISIBLE_CONTENT_POSITION = { disabled: true };

/** A virtualised list with the page padding. Pulling it down syncs. */
export function RecordList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      contentContainerStyle={CONTENT_STYLE}
      {...usePullToRefresh()}
      {...props}
    />
  );
}
