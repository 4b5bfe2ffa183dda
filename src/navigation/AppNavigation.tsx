import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import type { Ref } from 'react';

import { SignedInProviders } from '@/components/app/SignedInProviders';
import { DisplayNamePrompt } from '@/components/account/DisplayNamePrompt';
import { SignInLinkDialog } from '@/components/auth/SignInLinkDialog';
import { OverlayHost } from '@/components/common/OverlayHost';
import { colors } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useSessionState } from '@/hooks/useSession';
import { useSignInLink } from '@/hooks/useSignInLink';
import { NoOrganisationScreen } from '@/screens/account/NoOrganisationScreen';
import { getCurrentMembership } from '@/store/session';

import { RootNavigator } from './RootNavigator';
import type { RootStackParamList } from './types';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.background },
};

export type NavigationRef = Ref<NavigationContainerRef<RootStackParamList>>;

/** Chooses the screens for the session. A change of user or organisation starts them afresh. */
export function AppNavigation({ navigationRef }: { navigationRef?: NavigationRef }) {
  const { account } = useSessionState();
  const workspace = useServices().getWorkspace();
  const signInLink = useSignInLink();
  const orgId = account && getCurrentMembership(account)?.orgId;

  const screens = (
    <NavigationContainer key={orgId} ref={navigationRef} theme={NAVIGATION_THEME}>
      <OverlayHost>
        {account && !orgId ? (
          <NoOrganisationScreen />
        ) : (
          <RootNavigator isSignedIn={account !== undefined} />
        )}
        {account && <DisplayNamePrompt />}
        <SignInLinkDialog link={signInLink} />
      </OverlayHost>
    </NavigationContainer>
  );
  if (!account || !workspace) return screens;
  return (
    <SignedInProviders key={account.user.id} account={account} workspace={workspace}>
      {screens}
    </SignedInProviders>
  );
}
