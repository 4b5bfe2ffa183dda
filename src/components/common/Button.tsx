import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors, radii, sizes } from '@/constants/theme';

import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const BUTTON_SIZES = {
  large: { height: sizes.control, padding: 18, iconSize: 20, textVariant: 'heading' },
  medium: { height: sizes.touchTarget, padding: 16, iconSize: 18, textVariant: 'chip' },
  small: { height: 36, padding: 12, iconSize: 16, textVariant: 'chip' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof BUTTON_SIZES;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when several buttons share a label. */
  accessibilityLabel?: string;
  /** Positions the button in its parent, for example `flex-1`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const { background, foreground } = BUTTON_VARIANTS[variant];
  const { height, padding, iconSize, textVariant } = BUTTON_SIZES[size];
  return (
    <View className={className}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={accessibilityLabel}
        aria-busy={isLoading}
        disabled={isDisabled || isLoading}
        hitSlop={Math.max(0, (sizes.touchTarget - height) / 2)}
        rippleColor={`${colors[foreground]}29`}
        onPress={() => onPress()}
        style={{
          backgroundColor: colors[background],
          borderRadius: radii.pill,
          opacity: isDisabled ? 0.4 : 1,
        }}
      >
        <View
          className="flex-row items-center justify-center gap-2 py-1"
          style={{ minHeight: height, paddingHorizontal: padding }}
        >
          {isLoading && <Spinner size={iconSize} color={foreground} />}
          {!isLoading && icon && <Icon icon={icon} size={iconSize} color={foreground} />}
          <Text
            variant={textVariant}
            weight="semibold"
            color={foreground}
            numberOfLines={2}
            className="shrink text-center"
          >
            {label}
          </Text>
        </View>
      </TouchableRipple>
    </View>
  );
}
