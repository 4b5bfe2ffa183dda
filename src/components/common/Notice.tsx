import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { colors } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** An inline message, such as a failed save or a read-only state. */
export function Notice({ message, tone = 'neutral', icon }: NoticeProps) {
  const { background, foreground } = TONES[tone];
  const isError = tone === 'danger';
  return (
    <View
      accessible
      role={isError ? 'alert' : undefined}
      aria-live="polite"
      className="flex-row items-center gap-2.5 rounded-input px-3.5 py-3"
      style={{ backgroundColor: colors[background] }}
    >
      <Icon icon={icon ?? (isError ? CircleAlert : Info)} size={18} color={foreground} />
      <Text variant="chip" color={foreground} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
