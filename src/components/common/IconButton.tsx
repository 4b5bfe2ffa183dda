import type { LucideIcon } from 'lucide-react-native';

import { colors } from '@/constants/theme';

import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  isLoading = false,
  isDisabled = false,
}: IconButtonProps) {
  const { background, foreground } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled || isLoading}
      hitSlop={2}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-pill ${isDisabled ? 'opacity-40' : ''}`}
      style={{ backgroundColor: colors[background] }}
    >
      {isLoading ? (
        <Spinner color={foreground} />
      ) : (
        <Icon icon={icon} size={variant === 'plain' ? 19 : 22} color={foreground} />
      )}
    </Touchable>
  );
}
