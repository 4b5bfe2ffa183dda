import { Image, type ImageProps } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useMediaUri, type MediaSize, type MediaSource } from '@/hooks/useMediaUri';

import { Icon } from './Icon';

interface PhotoImageProps extends Pick<ImageProps, 'contentFit' | 'contentPosition'> {
  /** A photo, an image attachment, or `{ blobKey }`. */
  media: MediaSource & { id?: string; needsCompression?: boolean };
  /** `original` is decoded at full resolution, for zooming. */
  size: MediaSize;
  /** Without it the image is decorative. */
  accessibilityLabel?: string;
  className?: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows an image from the phone's storage, downloading it first if needed. */
export function PhotoImage({
  media,
  size,
  accessibilityLabel,
  className = '',
  style,
  ...layout
}: PhotoImageProps) {
  const { uri, isDownloading } = useMediaUri(media, size);
  const [unreadableUri, setUnreadableUri] = useState<string>();
  const hasImage = !!uri && uri !== unreadableUri;

  return (
    <View
      testID={isDownloading ? 'photo-loading' : undefined}
      className={`items-center justify-center overflow-hidden ${className}`}
      style={style}
    >
      {hasImage ? (
        <Image
          {...layout}
          testID="photo-image"
          source={{ uri }}
          style={StyleSheet.absoluteFill}
          accessibilityLabel={accessibilityLabel}
          accessible={!!accessibilityLabel}
          alt={accessibilityLabel ?? ''}
          // The same record keeps its picture while a better size replaces it.
          recyclingKey={media.id ?? media.blobKey}
          // Android crashes on drawing a bitmap above 100 MB, which a raw photo can be.
          allowDownscaling={size !== 'original' || !!media.needsCompression}
          // The file is already on disk, and a second copy would outlive sign-out.
          cachePolicy={size === 'thumbnail' ? 'memory' : 'none'}
          onError={() => setUnreadableUri(uri)}
        />
      ) : (
        // Translucent grey suits both the white screens and the dark viewer.
        <View className="absolute inset-0 bg-controlOff opacity-20" />
      )}
      {!hasImage && !isDownloading && (
        <View accessible role="img" aria-label="Photo not available">
          <Icon icon={ImageOff} color="controlOff" />
        </View>
      )}
    </View>
  );
}
