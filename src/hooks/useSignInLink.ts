import { useEffect, useEffectEvent, useState } from 'react';

import { ApiError } from '@/api/errors';
import { UserFacingError } from '@/utils/describeError';

import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';

const SIGN_IN_URL_PATTERN = /^snaglens:\/\/sign-in\/?\?(?:[^#]*&)?token=([\w-]+)/;
const USED_TOKEN_KEY = 'session/usedLinkToken';
const UNUSABLE_LINK_MESSAGE =
  'That sign-in link has expired or was already used. Ask for a new code.';

export type SignInLink = ReturnType<typeof useSignInLink>;

/**
 * Handles the mailed link, at launch or while running. It signs a signed-out user in at once, and
 * waits for `confirm` before it replaces a signed-in one. Mount it once, after the session is restored.
 */
export function useSignInLink() {
  const { device, session } = useServices();
  const [unconfirmedToken, setUnconfirmedToken] = useState<string>();

  const signIn = useAsyncAction(async (token: string) => {
    try {
      await session.signIn({ token });
    } catch (error) {
      const isRefused = error instanceof ApiError && error.status === 400;
      throw isRefused ? new UserFacingError(UNUSABLE_LINK_MESSAGE) : error;
    }
    await device.storage.setItem(USED_TOKEN_KEY, token);
  });

  const handleUrl = useEffectEvent(async (url: string | null) => {
    const token = url?.match(SIGN_IN_URL_PATTERN)?.[1];
    // Android repeats the launch URL when it restores the app from the recent apps.
    if (!token || token === (await device.storage.getItem(USED_TOKEN_KEY))) return;
    if (session.store.getState().account) setUnconfirmedToken(token);
    else void signIn.run(token);
  });
  useEffect(() => {
    void device.deepLinks.getInitialUrl().then((url) => handleUrl(url));
    return device.deepLinks.subscribe((url) => void handleUrl(url));
  }, [device]);

  return {
    isSigningIn: signIn.isRunning,
    needsConfirmation: unconfirmedToken !== undefined,
    confirm: () => unconfirmedToken && void signIn.run(unconfirmedToken),
    dismiss: () => setUnconfirmedToken(undefined),
  };
}
