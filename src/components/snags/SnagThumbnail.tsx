import { View } from 'react-native';

import { PhotoImage } from '@/components/common/PhotoImage';
import type { Snag } from '@/types/records';
import { getThumbnailCrop } from '@/utils/thumbnailCrop';

/** A square of the snag's photo, cropped on its pin. */
export function SnagThumbnail({ snag: { photo, pin }, side }: { snag: Snag; side: number }) {
  const { x, y, width, height } = getThumbnailCrop(photo, pin, side);
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-input bg-surface"
      style={{ width: side, height: side }}
    >
      <PhotoImage
        media={photo}
        size="thumbnail"
        style={{ position: 'absolute', left: x, top: y, width, height }}
      />
    </View>
  );
}
