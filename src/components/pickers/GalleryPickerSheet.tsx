import Images from 'lucide-react-native/icons/images';

import { Notice } from '@/components/common/Notice';
import { OptionSheet } from '@/components/common/OptionSheet';
import { useOpenGalleries } from '@/hooks/useOpenGalleries';

interface GalleryPickerSheetProps {
  isVisible: boolean;
  title: string;
  /** Without it, the galleries of every active project are offered. */
  projectId?: string;
  excludedGalleryId?: string;
  /** Called after `onClose`. */
  onSelect: (galleryId: string) => void;
  onClose: () => void;
}

export function GalleryPickerSheet(props: GalleryPickerSheetProps) {
  const { projectId, excludedGalleryId, onSelect, ...sheetProps } = props;
  const options = useOpenGalleries(projectId)
    .filter(({ gallery }) => gallery.id !== excludedGalleryId)
    .map(({ gallery, project }) => ({
      key: gallery.id,
      label: gallery.name,
      description: projectId ? undefined : project.name,
      icon: Images,
      onPress: () => onSelect(gallery.id),
    }));
  return (
    <OptionSheet
      {...sheetProps}
      options={options}
      footer={
        options.length === 0 && <Notice message="There is no gallery to pick. Create one first." />
      }
    />
  );
}
