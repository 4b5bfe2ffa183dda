import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** IconButtons at the right edge. */
  actions?: ReactNode;
  appearance?: 'light' | 'dark';
  onBack?: () => void;
}

/** The header of a pushed screen. */
export function Header({ title, subtitle, actions, appearance = 'light', onBack }: HeaderProps) {
  const navigation = useNavigation();
  const isDark = appearance === 'dark';
  return (
    <View className="flex-row items-center gap-2.5 px-page py-2">
      <IconButton
        icon={ChevronLeft}
        label="Back"
        variant={isDark ? 'viewer' : 'secondary'}
        onPress={onBack ?? navigation.goBack}
      />
      <View className="flex-1">
        <Text variant="heading" role="heading" color={isDark ? 'white' : 'text'} numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color={isDark ? 'viewerTextSecondary' : 'textSecondary'}
            numberOfLines={1}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}
