import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from './Divider';

/** A row of main actions above the home indicator. Give each Button a `flex-*` class. */
export function BottomBar({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="bg-background" style={{ paddingBottom: insets.bottom }}>
      <Divider />
      <View className="flex-row items-center gap-2 px-page py-3">{children}</View>
    </View>
  );
}
