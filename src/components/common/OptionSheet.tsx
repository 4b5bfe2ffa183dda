import { View } from 'react-native';

import { OptionRow, type SheetOption } from './OptionRow';
import { Sheet, type SheetProps } from './Sheet';

export type { SheetOption };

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
            <OptionRow
              key={option.key ?? option.label}
              option={{
                ...option,
                onPress: () => {
                  sheetProps.onClose();
                  option.onPress();
                },
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
