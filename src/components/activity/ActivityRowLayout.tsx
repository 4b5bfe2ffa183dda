import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { TONES, type Tone } from '@/components/common/tones';
import { Touchable } from '@/components/common/Touchable';
import { colors } from '@/constants/theme';
import { formatShortTimestamp } from '@/utils/dates';
import { joinDetails } from '@/utils/format';

interface ActivityRowLayoutProps {
  icon: LucideIcon;
  tone: Tone;
  actor: string;
  /** Follows `actor` in a sentence. */
  action: string;
  /** The snag or the outcome that the action concerns. */
  subject?: string;
  quote?: string;
  location?: string;
  createdAt: string;
  thumbnail?: ReactNode;
  isUnread: boolean;
  onPress: () => void;
}

export function ActivityRowLayout(props: ActivityRowLayoutProps) {
  const { icon, tone, actor, action, subject, quote, location, isUnread } = props;
  const { background, foreground } = TONES[tone];
  const details = joinDetails(formatShortTimestamp(props.createdAt), location);
  return (
    <View>
      <Touchable
        aria-label={joinDetails(
          isUnread && 'Unread',
          `${actor} ${action}`,
          subject,
          quote,
          details,
        )}
        onPress={props.onPress}
        className="flex-row gap-3 py-3.5"
      >
        <View
          className="h-10 w-10 items-center justify-center rounded-pill"
          style={{ backgroundColor: colors[background] }}
        >
          <Icon icon={icon} color={foreground} />
          {isUnread && (
            <View className="absolute -right-0.5 -top-0.5 h-3.5 w-3.5 rounded-pill border-2 border-white bg-accent" />
          )}
        </View>
        <View className="flex-1 gap-0.5">
          <Text>
            <Text weight="semibold">{actor}</Text> {action}
          </Text>
          {subject !== undefined && (
            <Text variant="chip" numberOfLines={1}>
              {subject}
            </Text>
          )}
          {quote !== undefined && (
            <Text variant="chip" weight="regular" color="textSecondary" numberOfLines={3}>
              {`“${quote}”`}
            </Text>
          )}
          <Text variant="caption" numberOfLines={1} className="mt-0.5">
            {details}
          </Text>
        </View>
        {props.thumbnail}
      </Touchable>
      <Divider />
    </View>
  );
}
