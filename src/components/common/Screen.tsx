import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  children: ReactNode;
  appearance?: 'light' | 'dark';
}

/** A page below the status bar. The tab bar or a BottomBar clears the home indicator. */
export function Screen({ children, appearance = 'light' }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isDark = appearance === 'dark';
  return (
    <View
      className={`flex-1 ${isDark ? 'bg-viewerBackground' : 'bg-background'}`}
      style={{ paddingTop: insets.top }}
    >
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      {children}
    </View>
  );
}
