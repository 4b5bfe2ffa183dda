import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  /** Without it the chip is read-only. */
  onPress?: () => void;
  accessibilityLabel?: string;
}

/** A 36 dp pill inside a 48 dp target, so rows of chips need no vertical gap. */
export function Chip({ label, icon, isSelected, onPress, accessibilityLabel = label }: ChipProps) {
  const color = isSelected ? 'white' : 'text';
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
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      className="max-w-full"
    >
      {pill}
    </Touchable>
  );
}
