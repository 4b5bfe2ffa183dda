import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { avatarColors, colors } from '@/constants/theme';
import { getInitials } from '@/utils/text';

import { Icon } from './Icon';
import { Text } from './Text';

const AVATAR_SIZES = {
  small: { diameter: 32, textVariant: 'caption' },
  medium: { diameter: 42, textVariant: 'chip' },
  large: { diameter: 56, textVariant: 'title' },
} as const;

interface AvatarProps {
  name: string;
  size?: keyof typeof AVATAR_SIZES;
  /** Replaces the initials, on a grey disc. */
  icon?: LucideIcon;
}

function getAvatarColor(name: string) {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length];
}

export function Avatar({ name, size = 'medium', icon }: AvatarProps) {
  const { diameter, textVariant } = AVATAR_SIZES[size];
  const backgroundColor = icon ? colors.controlOff : getAvatarColor(name);
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-pill"
      style={{ width: diameter, height: diameter, backgroundColor }}
    >
      {icon ? (
        <Icon icon={icon} size={diameter * 0.45} color="white" />
      ) : (
        <Text variant={textVariant} weight="semibold" color="white" allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}
