import { useEffect, useRef, useState } from 'react';

import { showToast } from '@/components/common/Toast';
import { describeError } from '@/utils/describeError';

interface AsyncActionOptions {
  /** With `inline`, the caller renders `errorMessage` for as long as it is mounted. */
  errorDisplay?: 'toast' | 'inline';
}

/**
 * Runs `action` at most once at a time and reports a failure in the user's words.
 * `run` never rejects; it resolves to whether the action succeeded.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => unknown,
  { errorDisplay = 'toast' }: AsyncActionOptions = {},
) {
  // State alone would let a second tap through before the next render.
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  // A sheet can close while its action runs, and the failure must still be seen.
  const canShowInline = useRef(false);
  useEffect(() => {
    canShowInline.current = errorDisplay === 'inline';
    return () => void (canShowInline.current = false);
  }, [errorDisplay]);

  async function run(...args: Arguments) {
    if (isLocked.current) return false;
    isLocked.current = true;
    setIsRunning(true);
    setErrorMessage(undefined);
    try {
      await action(...args);
      return true;
    } catch (error) {
      if (canShowInline.current) setErrorMessage(describeError(error));
      else showToast(describeError(error), { type: 'error' });
      return false;
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, errorMessage, clearError: () => setErrorMessage(undefined) };
}
