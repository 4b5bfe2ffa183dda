import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { Photo } from '@/types/records';

import { Icon } from './Icon';
import { PhotoImage } from './PhotoImage';

interface CoverImageProps {
  photo: Photo | undefined;
  /** Shown until there is a photo. */
  icon: LucideIcon;
  size?: 'thumbnail' | 'display';
  /** The size and shape, for example `h-20 w-20 rounded-input`. */
  className: string;
}

export function CoverImage({ photo, icon, size = 'thumbnail', className }: CoverImageProps) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden bg-surfaceStrong ${className}`}
    >
      {photo ? (
        <PhotoImage media={photo} size={size} className="absolute inset-0" />
      ) : (
        <Icon icon={icon} size={30} color="controlOff" strokeWidth={1.4} />
      )}
    </View>
  );
}
