import './global.css';

import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { ThemeProvider } from '@/components/common/ThemeProvider';
import { ToastHost } from '@/components/common/Toast';
import { useAppFonts } from '@/hooks/useAppFonts';
import { DeviceContext } from '@/hooks/useDevice';
import { ServicesContext } from '@/hooks/useServices';
import { AppNavigation, type NavigationRef } from '@/navigation/AppNavigation';
import type { Services } from '@/store/services';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  navigationRef?: NavigationRef;
}

export function App({ services, navigationRef }: AppProps) {
  const { device, session, queryClient } = services;
  const areFontsReady = useAppFonts();
  const isSessionRestored = useStore(session.store, ({ isRestored }) => isRestored);
  const isReady = areFontsReady && isSessionRestored;

  useEffect(() => {
    void session.restore();
    return device.appState.subscribe((isForeground) => {
      focusManager.setFocused(isForeground);
      if (isForeground) void session.restore();
    });
  }, [device, session]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <DeviceContext value={device}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemeProvider>
                  <ErrorBoundary>
                    <AppNavigation navigationRef={navigationRef} />
                  </ErrorBoundary>
                  <ToastHost />
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </DeviceContext>
    </ServicesContext>
  );
}
