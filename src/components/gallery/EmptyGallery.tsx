import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';

import { EmptyState } from '@/components/common/EmptyState';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';

interface EmptyGalleryProps {
  /** The gallery has photos, and the filter hides all of them. */
  isFiltered: boolean;
  canEdit: boolean;
  onShowAll: () => void;
}

export function EmptyGallery({ isFiltered, canEdit, onShowAll }: EmptyGalleryProps) {
  return (
    <ScreenScrollView>
      {isFiltered ? (
        <EmptyState
          icon={Images}
          pin="resolved"
          title="No open pins"
          message="Nothing in this gallery is waiting to be fixed."
          action={{ label: 'Show all photos', variant: 'secondary', onPress: onShowAll }}
        />
      ) : (
        <EmptyState
          icon={Camera}
          title="No photos yet"
          message={
            canEdit
              ? 'Photograph a snag, then tap the spot to pin it. You don’t need signal.'
              : 'Photos appear here when your team adds them.'
          }
        />
      )}
    </ScreenScrollView>
  );
}
