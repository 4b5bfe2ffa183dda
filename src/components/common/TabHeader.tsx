import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** The DropdownButton that says whose records the tab shows. */
  scope: ReactNode;
  /** The SyncBanner. */
  status: ReactNode;
  actions?: ReactNode;
}

export function TabHeader({ title, scope, status, actions }: TabHeaderProps) {
  return (
    <View className="px-page pb-3">
      <View className="min-h-touchTarget flex-row items-center justify-between gap-3">
        <View className="flex-1 items-start">{scope}</View>
        {status}
      </View>
      <View className="min-h-touchTarget flex-row items-center gap-2">
        <Text variant="pageTitle" role="heading" numberOfLines={1} className="flex-1">
          {title}
        </Text>
        {actions}
      </View>
    </View>
  );
}
