import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { RecordList } from '@/components/common/RecordList';
import { sizes } from '@/constants/theme';
import type { Photo } from '@/types/records';

import { PhotoTile } from './PhotoTile';

const TILE_MARGIN = 4;

interface PhotoGridProps {
  photos: readonly Photo[];
  /** Scrolls with the photos. */
  header: ReactNode;
  selectedIds?: ReadonlySet<string>;
  onPress: (photo: Photo) => void;
  onLongPress?: (photo: Photo) => void;
}

export function PhotoGrid({ photos, header, selectedIds, onPress, onLongPress }: PhotoGridProps) {
  const listRef = useRef<FlashListRef<Photo>>(null);
  const lastPhoto = photos.at(-1);
  const unsyncedLastId = lastPhoto?.serverChangedAt === undefined ? lastPhoto?.id : undefined;

  // A photo that was just taken is the last one, and must not land out of sight.
  useEffect(() => {
    if (unsyncedLastId) listRef.current?.scrollToEnd();
  }, [unsyncedLastId]);

  return (
    <RecordList
      ref={listRef}
      data={photos}
      ListHeaderComponent={<View className="px-1 pb-1">{header}</View>}
      numColumns={2}
      keyExtractor={({ id }) => id}
      contentContainerStyle={{ paddingHorizontal: sizes.page - TILE_MARGIN, paddingBottom: 12 }}
      renderItem={({ item, index }) => (
        <PhotoTile
          photo={item}
          number={index + 1}
          isSelected={selectedIds?.has(item.id)}
          onPress={onPress}
          onLongPress={onLongPress}
        />
      )}
    />
  );
}
