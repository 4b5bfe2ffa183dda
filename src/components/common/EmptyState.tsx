import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { PinMarker } from './PinMarker';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** The pin on the illustration; `none` suits errors and searches with no matches. */
  pin?: 'open' | 'resolved' | 'none';
}

export function EmptyState({ icon, title, message, action, pin = 'open' }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center px-1 pb-16 pt-8">
      <View aria-hidden className="mb-7 h-32 w-44">
        <View
          className="absolute left-1 top-2 h-28 w-32 rounded-card bg-surface"
          style={{ transform: [{ rotate: '-8deg' }] }}
        />
        <View className="absolute bottom-0 right-0 h-28 w-36 items-center justify-center rounded-card bg-accentSurface">
          <Icon icon={icon} size={68} color="accentMuted" strokeWidth={1.1} />
        </View>
        {pin !== 'none' && (
          <View className="absolute -top-1 right-2">
            <PinMarker number={1} state={pin} scale={1.15} />
          </View>
        )}
      </View>
      <Text variant="title" role="heading" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" className="mt-2 max-w-xs text-center">
          {message}
        </Text>
      )}
      {action && <Button className="mt-6 self-stretch" {...action} />}
    </View>
  );
}
