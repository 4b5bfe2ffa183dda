import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Card } from './Card';
import { Text } from './Text';

interface TotalsCardProps {
  totals: readonly { label: string; count: number; color: ColorName }[];
}

/** Figures side by side, each above its label. */
export function TotalsCard({ totals }: TotalsCardProps) {
  return (
    <Card className="flex-row py-3.5">
      {totals.map(({ label, count, color }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${count}`}
          className={`flex-1 items-center px-1 ${index > 0 ? 'border-l border-track' : ''}`}
        >
          <Text variant="title" color={color}>
            {count}
          </Text>
          <Text variant="caption" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}
