import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 60_000;

/** Keeps the cached user, roles and invitations current. With no signal the cache stays as it is. */
export function useAccountRefresh(userId: string) {
  const { device, session } = useServices();
  const { refetch } = useQuery({
    queryKey: ['account', userId],
    queryFn: session.refresh,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  useEffect(
    () =>
      device.network.subscribe((isConnected) => isConnected && refetch({ cancelRefetch: false })),
    [device, refetch],
  );
  return refetch;
}
