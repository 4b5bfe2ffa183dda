import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Replaces the default padding, `p-4`. */
  className?: string;
  onPress?: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
}

export function Card({ className = 'p-4', ...props }: CardProps) {
  const cardClassName = `overflow-hidden rounded-card bg-surface ${className}`;
  if (props.onPress) return <Touchable className={cardClassName} {...props} />;
  return <View className={cardClassName}>{props.children}</View>;
}
