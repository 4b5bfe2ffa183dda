import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PinMarker } from '@/components/common/PinMarker';
import { Tag } from '@/components/common/Tag';
import { Text } from '@/components/common/Text';
import { useToday } from '@/hooks/useToday';
import type { Snag } from '@/types/records';
import { joinDetails } from '@/utils/format';
import { isOverdue } from '@/utils/snagFilters';
import { formatSnagReference } from '@/utils/snagState';

const STATE_TAGS = {
  open: { label: 'Open', tone: 'accent' },
  readyToCheck: { label: 'Open · Ready to check', tone: 'warning' },
  resolved: { label: 'Resolved', tone: 'success' },
  overdue: { label: 'Open · Overdue', tone: 'accent' },
} as const;

/** The top row of a pin's sheet. `children` are the buttons at its right edge. */
export function PinHeader({ snag, children }: { snag: Snag; children: ReactNode }) {
  const today = useToday();
  const tagName = snag.state === 'open' && isOverdue(snag, today) ? 'overdue' : snag.state;
  return (
    <View className="-ml-1.5 flex-row items-center gap-2">
      <PinMarker number={snag.pin.number} state={snag.state} />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="caption">
          {joinDetails(`Pin ${snag.pin.number}`, formatSnagReference(snag.pin))}
        </Text>
        <Tag {...STATE_TAGS[tagName]} />
      </View>
      {children}
    </View>
  );
}
