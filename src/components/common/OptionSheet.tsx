import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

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

interface OptionSheetProps extends Pick<
  SheetProps,
  'isVisible' | 'title' | 'subtitle' | 'footer' | 'onClose'
> {
  /** `false` entries are skipped, so `canDelete && {...}` hides an option. */
  options: readonly (SheetOption | false)[];
}

/** A menu or a single choice. A press calls `onClose`, then the option's `onPress`. */
export function OptionSheet({ options, ...sheetProps }: OptionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {options
          .filter((option) => option !== false)
          .map((option) => (
            <ListRow
              key={option.key ?? option.label}
              role={option.isSelected === undefined ? 'button' : 'radio'}
              aria-checked={option.isSelected}
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              leading={option.leading}
              isDestructive={option.isDestructive}
              trailing={
                option.isSelected ? <Icon icon={Check} color="accent" strokeWidth={2.4} /> : null
              }
              onPress={() => {
                sheetProps.onClose();
                option.onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
