import { TextPromptSheet } from '@/components/common/TextPromptSheet';
import fieldLimits from '@/constants/fieldLimits.json';
import { useActions } from '@/hooks/useWorkspace';
import type { Gallery } from '@/types/records';

interface RenameGallerySheetProps {
  gallery: Gallery;
  isVisible: boolean;
  onClose: () => void;
}

export function RenameGallerySheet({ gallery, ...props }: RenameGallerySheetProps) {
  const { updateGallery } = useActions();
  return (
    <TextPromptSheet
      title="Rename gallery"
      label="Gallery name"
      submitLabel="Save"
      initialText={gallery.name}
      requiredMessage="Enter a name."
      maxLength={fieldLimits.galleryName}
      onSubmit={(name) => updateGallery(gallery.id, { name })}
      {...props}
    />
  );
}
