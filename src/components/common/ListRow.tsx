import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'accessibilityLabel'
> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row; `null` removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Truncates instead of wrapping, for text with no spaces such as an e-mail address. */
  isSingleLine?: boolean;
  onPress?: () => void;
}

const ROW_CLASS_NAME = 'min-h-control flex-row items-center gap-3 py-2.5';

/** A row with no horizontal padding: its card or sheet supplies that. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} size={18} color="textSecondary" />,
  isDestructive,
  isSingleLine,
  ...accessibilityProps
}: ListRowProps) {
  const color = isDestructive ? 'danger' : 'text';
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      {leading}
      <View className="flex-1">
        <Text
          weight={leading ? 'semibold' : 'medium'}
          color={color}
          numberOfLines={isSingleLine ? 1 : 2}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" numberOfLines={isSingleLine ? 1 : undefined}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} className={ROW_CLASS_NAME} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}
