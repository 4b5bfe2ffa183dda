import { useEffect, useState } from 'react';

import { toIsoDate } from '@/utils/dates';

import { useDevice } from './useDevice';

/** The phone's date as `yyyy-MM-dd`. It is read again each time the app enters the foreground. */
export function useToday(): string {
  const { appState } = useDevice();
  const [today, setToday] = useState(() => toIsoDate(new Date()));
  useEffect(() => appState.subscribe(() => setToday(toIsoDate(new Date()))), [appState]);
  return today;
}
