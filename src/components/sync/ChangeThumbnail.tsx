import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import type { UnsentChange } from '@/types/sync';

/** The change's picture, over an icon that shows when it has none or it cannot be read. */
export function ChangeThumbnail({ file }: Pick<UnsentChange, 'file'>) {
  return (
    <View
      aria-hidden
      className="h-control w-control items-center justify-center overflow-hidden rounded-input bg-white"
    >
      <Icon icon={file ? FileText : PencilLine} size={22} color="textSecondary" />
      {file?.mimeType.startsWith('image/') && (
        <Image
          source={{ uri: file.uri }}
          accessibilityLabel=""
          recyclingKey={file.uri}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
