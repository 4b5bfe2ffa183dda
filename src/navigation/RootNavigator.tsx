import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { colors } from '@/constants/theme';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { VerifyCodeScreen } from '@/screens/auth/VerifyCodeScreen';
import { CaptureScreen } from '@/screens/capture/CaptureScreen';
import { GalleryScreen } from '@/screens/gallery/GalleryScreen';
import { MembersScreen } from '@/screens/members/MembersScreen';
import { ShareLinksScreen } from '@/screens/shareLinks/ShareLinksScreen';
import { SignOffHistoryScreen } from '@/screens/signOff/SignOffHistoryScreen';
import { SignOffScreen } from '@/screens/signOff/SignOffScreen';
import { SyncIssuesScreen } from '@/screens/sync/SyncIssuesScreen';
import { PhotoViewerScreen } from '@/screens/viewer/PhotoViewerScreen';

import { MainTabs } from './MainTabs';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

type RootStack = typeof Stack;

// Types `useNavigation()` throughout the app.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}

// These screens use horizontal drags, so the swipe that goes back on iOS is off.
const DARK_SCREEN_OPTIONS = {
  animation: 'fade',
  animationDuration: 150,
  gestureEnabled: false,
  contentStyle: { backgroundColor: colors.viewerBackground },
} as const;

/** Use only the card presentation: sheets are drawn in the root view, below a native modal. */
export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="Gallery" component={GalleryScreen} />
          <Stack.Screen name="Capture" component={CaptureScreen} options={DARK_SCREEN_OPTIONS} />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={DARK_SCREEN_OPTIONS}
          />
          <Stack.Screen name="ShareLinks" component={ShareLinksScreen} />
          <Stack.Screen name="Members" component={MembersScreen} />
          <Stack.Screen name="SyncIssues" component={SyncIssuesScreen} />
          <Stack.Screen
            name="SignOff"
            component={SignOffScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="SignOffHistory" component={SignOffHistoryScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
