import { useState } from 'react';

import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { useRemainingUploadBytes } from '@/hooks/useRemainingUploadBytes';
import type { SyncProgress } from '@/types/sync';
import { formatBytes, formatCount } from '@/utils/format';

/** Says what the queue is doing. Renders nothing while it is empty and the server is reachable. */
export function SyncProgressCard({ status }: { status: SyncProgress }) {
  const { pendingCount, uploadCount, isOffline, hasError } = status;
  const remainingBytes = useRemainingUploadBytes(uploadCount);
  const isStalled = isOffline || hasError;
  if (!isStalled && pendingCount === 0) return null;

  return (
    <Card className="mx-page mb-2.5 mt-1 gap-2 p-4">
      {isStalled && <StalledQueue status={status} />}
      {!isStalled && uploadCount > 0 && (
        <QueueProgress verb="Uploading" noun="file" remainingCount={uploadCount} />
      )}
      {!isStalled && uploadCount === 0 && (
        <QueueProgress verb="Sending" noun="change" remainingCount={pendingCount} />
      )}
      {uploadCount > 0 && remainingBytes > 0 && (
        <Text variant="caption">{formatBytes(remainingBytes)} left</Text>
      )}
    </Card>
  );
}

function StalledQueue({ status: { pendingCount, isOffline } }: { status: SyncProgress }) {
  const emptyTitle = isOffline ? "You're offline" : "The last sync didn't finish";
  return (
    <>
      <Text weight="semibold">
        {pendingCount > 0 ? `${formatCount(pendingCount, 'change')} waiting` : emptyTitle}
      </Text>
      <Text variant="caption">
        {isOffline
          ? 'Keep working. Everything is saved on this phone and is sent when you have signal.'
          : 'Your work is safe on this phone. Snaglens will try again by itself.'}
      </Text>
    </>
  );
}

interface QueueProgressProps {
  verb: string;
  noun: string;
  remainingCount: number;
}

/** The total is the largest `remainingCount` since the component mounted. */
function QueueProgress({ verb, noun, remainingCount }: QueueProgressProps) {
  const [totalCount, setTotalCount] = useState(remainingCount);
  if (remainingCount > totalCount) setTotalCount(remainingCount);
  const doneCount = totalCount - remainingCount;
  return (
    <>
      <Text weight="semibold">
        {verb} {doneCount + 1} of {formatCount(totalCount, noun)}
      </Text>
      <ProgressBar label={verb} progress={doneCount / totalCount} />
    </>
  );
}
