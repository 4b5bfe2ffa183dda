import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { colors } from '@/constants/theme';
import { useDevice } from '@/hooks/useDevice';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const APPEARANCES = {
  light: { track: 'surface', thumb: 'text', selectedText: 'white', text: 'textSecondary' },
  dark: {
    track: 'viewerControl',
    thumb: 'white',
    selectedText: 'text',
    text: 'viewerTextSecondary',
  },
} as const;

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
  appearance?: keyof typeof APPEARANCES;
  size?: 'medium' | 'large';
}

/** Fills its parent's width. Each segment has the `tab` role. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  appearance = 'light',
  size = 'medium',
}: SegmentedControlProps<Value>) {
  const { playHaptic } = useDevice();
  const palette = APPEARANCES[appearance];
  const isLarge = size === 'large';
  return (
    <View
      role="tablist"
      aria-label={label}
      className="flex-row rounded-pill px-1"
      style={{ backgroundColor: colors[palette.track] }}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? palette.selectedText : palette.text;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            className="flex-1 py-1"
          >
            <View
              className={`flex-row items-center justify-center gap-1.5 overflow-hidden rounded-pill px-2 ${isLarge ? 'min-h-touchTarget' : 'min-h-10'}`}
              style={{ backgroundColor: colors[isSelected ? palette.thumb : palette.track] }}
            >
              {option.icon && <Icon icon={option.icon} size={18} color={color} />}
              <Text
                variant={isLarge ? 'body' : 'chip'}
                weight={isLarge ? 'semibold' : 'medium'}
                color={color}
                numberOfLines={1}
                className="shrink"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
