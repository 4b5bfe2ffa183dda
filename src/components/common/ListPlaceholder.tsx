import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { useLoadState } from '@/hooks/useRecords';
import { useSyncStatus } from '@/hooks/useSync';
import { useWorkspace } from '@/hooks/useWorkspace';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface ListPlaceholderProps {
  /** The size and shape of one row, for the skeleton. */
  rowClassName: string;
  /** The empty state. */
  children: ReactNode;
}

/** Fills a list that has no rows. It claims to be empty only once the records have arrived. */
export function ListPlaceholder({ rowClassName, children }: ListPlaceholderProps) {
  const { isLoaded, hasPulled, loadError } = useLoadState();
  const { isOffline, hasError } = useSyncStatus();
  const { sync } = useWorkspace();

  if (isLoaded && hasPulled) return children;
  if (loadError !== undefined) {
    return <ErrorState message="The work saved on this phone couldn't be read." onRetry={sync} />;
  }
  if (isLoaded && isOffline) {
    return (
      <EmptyState
        icon={CloudOff}
        pin="none"
        title="Nothing on this phone yet"
        message="Your team's work downloads as soon as you have signal."
      />
    );
  }
  if (isLoaded && hasError) {
    return <ErrorState message="Your team's work couldn't be downloaded." onRetry={sync} />;
  }
  return <Skeleton className={rowClassName} count={4} />;
}
