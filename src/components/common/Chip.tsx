import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  /** Set on a filter, which makes it a toggle button. */
  isSelected?: boolean;
  /** Greys a chip whose value is not set. */
  isPlaceholder?: boolean;
  /** Without it the chip is read-only. */
  onPress?: () => void;
  accessibilityLabel?: string;
}

/** A 36 dp pill inside a 48 dp target, so rows of chips need no vertical gap. */
export function Chip({
  label,
  icon,
  isSelected,
  isPlaceholder,
  onPress,
  accessibilityLabel = label,
}: ChipProps) {
  const restingColor = isPlaceholder ? 'textSecondary' : 'text';
  const color = isSelected ? 'white' : restingColor;
  const pill = (
    <View
      className={`my-1.5 min-h-9 min-w-touchTarget max-w-full flex-row items-center justify-center gap-1.5 rounded-pill px-3.5 ${isSelected ? 'bg-text' : 'bg-surface'}`}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="chip" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      className="max-w-full"
    >
      {pill}
    </Touchable>
  );
}
