import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Signature from 'lucide-react-native/icons/signature';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { OptionSheet } from '@/components/common/OptionSheet';
import { DeleteGalleryDialog } from '@/components/galleries/DeleteGalleryDialog';
import { RenameGallerySheet } from '@/components/galleries/RenameGallerySheet';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { useCanDelete, usePermissions } from '@/hooks/usePermissions';
import { useSignOffs } from '@/hooks/useSnags';
import type { Gallery } from '@/types/records';

interface GalleryMenuProps {
  gallery: Gallery;
  hasPhotos: boolean;
  onSelectPhotos: () => void;
}

export function GalleryMenu({ gallery, hasPhotos, onSelectPhotos }: GalleryMenuProps) {
  const navigation = useNavigation();
  const { canEdit } = usePermissions({ type: 'gallery', id: gallery.id });
  const canDelete = useCanDelete('gallery', [gallery.id]);
  const hasSignOffs = useSignOffs({ type: 'gallery', id: gallery.id }).length > 0;
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | 'rename' | 'delete'>();
  const close = () => setOpenSheet(undefined);
  const scope = { projectId: gallery.projectId, galleryId: gallery.id };

  return (
    <>
      <IconButton icon={Ellipsis} label="Gallery options" onPress={() => setOpenSheet('menu')} />
      <OptionSheet
        isVisible={openSheet === 'menu'}
        title={gallery.name}
        onClose={close}
        options={[
          canEdit &&
            hasPhotos && { label: 'Select photos', icon: CircleCheck, onPress: onSelectPhotos },
          { label: 'Create a report', icon: FileText, onPress: () => setOpenSheet('report') },
          canEdit && {
            label: 'Sign off',
            icon: Signature,
            onPress: () => navigation.navigate('SignOff', scope),
          },
          hasSignOffs && {
            label: 'Past sign-offs',
            icon: History,
            onPress: () => navigation.navigate('SignOffHistory', scope),
          },
          canEdit && { label: 'Rename', icon: Pencil, onPress: () => setOpenSheet('rename') },
          canDelete && {
            label: 'Delete gallery',
            icon: Trash2,
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <ReportSheet
        isVisible={openSheet === 'report'}
        scopeName={gallery.name}
        scope={scope}
        onClose={close}
      />
      <RenameGallerySheet isVisible={openSheet === 'rename'} gallery={gallery} onClose={close} />
      <DeleteGalleryDialog
        isVisible={openSheet === 'delete'}
        gallery={gallery}
        onDeleted={navigation.goBack}
        onClose={close}
      />
    </>
  );
}
