import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { colors } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const { background, foreground } = TONES[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-tag px-2 py-0.5"
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text
        variant="caption"
        weight="medium"
        color={foreground}
        numberOfLines={2}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
