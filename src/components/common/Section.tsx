import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** A group of cards under a small heading. */
export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2.5">
      <Text variant="caption" weight="medium" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}
