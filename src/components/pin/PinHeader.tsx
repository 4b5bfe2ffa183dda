import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PinMarker } from '@/components/common/PinMarker';
import { Tag } from '@/components/common/Tag';
import { Text } from '@/components/common/Text';
import type { Snag } from '@/types/records';
import { countDaysUntil } from '@/utils/dates';
import { joinDetails } from '@/utils/format';
import { formatSnagReference } from '@/utils/snagState';

const STATE_TAGS = {
  open: { label: 'Open', tone: 'accent' },
  readyToCheck: { label: 'Open · Ready to check', tone: 'warning' },
  resolved: { label: 'Resolved', tone: 'success' },
} as const;

function getStateTag({ state, task }: Snag) {
  const isOverdue = state === 'open' && task.dueDate && countDaysUntil(task.dueDate) < 0;
  return isOverdue ? ({ label: 'Open · Overdue', tone: 'accent' } as const) : STATE_TAGS[state];
}

/** The top row of a pin's sheet. `children` are the buttons at its right edge. */
export function PinHeader({ snag, children }: { snag: Snag; children: ReactNode }) {
  return (
    <View className="-ml-1.5 flex-row items-center gap-2">
      <PinMarker number={snag.pin.number} state={snag.state} />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="caption">
          {joinDetails(`Pin ${snag.pin.number}`, formatSnagReference(snag.pin))}
        </Text>
        <Tag {...getStateTag(snag)} />
      </View>
      {children}
    </View>
  );
}
