import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Info from 'lucide-react-native/icons/info';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { OptionSheet } from '@/components/common/OptionSheet';
import { DeletePhotosDialog } from '@/components/gallery/DeletePhotosDialog';
import { MovePhotosSheet } from '@/components/gallery/MovePhotosSheet';
import { useCoverChoice } from '@/hooks/useCoverChoice';
import { useCanDelete } from '@/hooks/usePermissions';
import type { Gallery, Photo } from '@/types/records';

import { PhotoDetailsSheet } from './PhotoDetailsSheet';

interface PhotoMenuProps {
  photo: Photo;
  gallery: Gallery;
  canEdit: boolean;
  /** Places a pin without a tap on the photo, which a screen reader cannot make. */
  onAddPin: () => void;
  onDeleted: () => void;
}

export function PhotoMenu({ photo, gallery, canEdit, onAddPin, onDeleted }: PhotoMenuProps) {
  const canDelete = useCanDelete('photo', [photo.id]);
  const setCover = useCoverChoice(gallery.id);
  const [openSheet, setOpenSheet] = useState<'menu' | 'details' | 'move' | 'delete'>();
  const close = () => setOpenSheet(undefined);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Photo options"
        variant="viewer"
        onPress={() => setOpenSheet('menu')}
      />
      <OptionSheet
        isVisible={openSheet === 'menu'}
        title="Photo options"
        onClose={close}
        options={[
          { label: 'Photo details', icon: Info, onPress: () => setOpenSheet('details') },
          canEdit && { label: 'Add a pin in the centre', icon: MapPinPlus, onPress: onAddPin },
          canEdit && {
            label: 'Set as gallery cover',
            icon: Star,
            onPress: () => setCover(photo.id),
          },
          canEdit && {
            label: 'Move to another gallery',
            icon: FolderInput,
            onPress: () => setOpenSheet('move'),
          },
          canDelete && {
            label: 'Delete photo',
            icon: Trash2,
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <PhotoDetailsSheet isVisible={openSheet === 'details'} photo={photo} onClose={close} />
      <MovePhotosSheet
        isVisible={openSheet === 'move'}
        gallery={gallery}
        photoIds={[photo.id]}
        onClose={close}
      />
      <DeletePhotosDialog
        isVisible={openSheet === 'delete'}
        photoIds={[photo.id]}
        onDeleted={onDeleted}
        onClose={close}
      />
    </>
  );
}
