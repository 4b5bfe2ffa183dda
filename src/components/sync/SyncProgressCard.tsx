import { useState } from 'react';

import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import type { SyncStatus } from '@/types/sync';
import { formatCount } from '@/utils/format';

/** Says what the queue is doing. Renders nothing while it is empty and the server is reachable. */
export function SyncProgressCard({ status }: { status: SyncStatus }) {
  const { pendingCount, isOffline, hasError } = status;
  const [totalCount, setTotalCount] = useState(pendingCount);
  if (pendingCount > totalCount || (pendingCount === 0 && totalCount > 0))
    setTotalCount(pendingCount);

  if (isOffline || hasError) {
    const fallbackTitle = isOffline ? "You're offline" : "The last sync didn't finish";
    return (
      <Card className="mx-page mb-2.5 mt-1 gap-1 p-4">
        <Text weight="semibold">
          {pendingCount > 0 ? `${formatCount(pendingCount, 'change')} waiting` : fallbackTitle}
        </Text>
        <Text variant="caption">
          {isOffline
            ? 'Keep working. Everything is saved on this phone and is sent when you have signal.'
            : 'Your work is safe on this phone. Snaglens will try again by itself.'}
        </Text>
      </Card>
    );
  }
  if (pendingCount === 0) return null;

  const sentCount = totalCount - pendingCount;
  return (
    <Card className="mx-page mb-2.5 mt-1 gap-3 p-4">
      <Text weight="semibold">
        Sending {sentCount + 1} of {formatCount(totalCount, 'change')}
      </Text>
      <ProgressBar label="Changes sent" progress={sentCount / totalCount} />
    </Card>
  );
}
