import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

export interface SheetOption {
  /** Required only when labels can repeat. */
  key?: string;
  label: string;
  description?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Set on every option of a choice, which gives it the `radio` role. Leave unset in a menu. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress: () => void;
}

export function OptionRow({ option }: { option: SheetOption }) {
  const { label, description, isSelected } = option;
  const isChoice = isSelected !== undefined;
  return (
    <ListRow
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isSelected}
      title={label}
      subtitle={description}
      icon={option.icon}
      leading={option.leading}
      isDestructive={option.isDestructive}
      trailing={
        isChoice && (
          <View className="w-5">
            {isSelected && <Icon icon={Check} color="accent" strokeWidth={2.4} />}
          </View>
        )
      }
      onPress={option.onPress}
    />
  );
}
