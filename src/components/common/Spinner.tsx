import { ActivityIndicator } from 'react-native-paper';

import { colors, type ColorName } from '@/constants/theme';

interface SpinnerProps {
  size?: number;
  color?: ColorName;
  label?: string;
}

export function Spinner({ size = 20, color = 'accent', label = 'Loading' }: SpinnerProps) {
  return <ActivityIndicator aria-label={label} size={size} color={colors[color]} />;
}
