import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { OptionSheet } from '@/components/common/OptionSheet';
import type { PickedFile } from '@/device/captureTypes';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDevice } from '@/hooks/useDevice';
import { useActions } from '@/hooks/useWorkspace';

export function AttachButton({ pinId }: { pinId: string }) {
  const actions = useActions();
  const { pickers, playHaptic } = useDevice();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const attaching = useAsyncAction(async (pickFile: () => Promise<PickedFile | null>) => {
    const file = await pickFile();
    if (!file) return;
    await actions.addAttachment(pinId, file);
    playHaptic('success');
  });

  return (
    <>
      <IconButton
        icon={Paperclip}
        label="Attach a file"
        isLoading={attaching.isRunning}
        onPress={() => setIsMenuOpen(true)}
      />
      <OptionSheet
        isVisible={isMenuOpen}
        title="Attach a file"
        subtitle="Up to 10 files a pin, 25 MB each"
        onClose={() => setIsMenuOpen(false)}
        options={[
          { label: 'Take a photo', icon: Camera, onPress: () => attaching.run(pickers.takePhoto) },
          {
            label: 'Choose a photo',
            icon: Image,
            onPress: () => attaching.run(pickers.pickImageFile),
          },
          {
            label: 'Choose a file',
            icon: FileText,
            onPress: () => attaching.run(pickers.pickDocument),
          },
        ]}
      />
    </>
  );
}
