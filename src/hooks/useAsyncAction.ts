import { useRef, useState } from 'react';

import { showToast } from '@/components/common/Toast';
import { describeError } from '@/utils/describeError';

interface AsyncActionOptions {
  /** With `inline`, the caller renders `errorMessage`. */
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

  async function run(...args: Arguments) {
    if (isLocked.current) return false;
    isLocked.current = true;
    setIsRunning(true);
    setErrorMessage(undefined);
    try {
      await action(...args);
      return true;
    } catch (error) {
      if (errorDisplay === 'toast') showToast(describeError(error), { type: 'error' });
      else setErrorMessage(describeError(error));
      return false;
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, errorMessage, clearError: () => setErrorMessage(undefined) };
}
