import { useEffect, useRef } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

/**
 * Keeps the last field of a sheet in sight: iOS does not scroll to a focused input when the sheet
 * shrinks for the keyboard. Spread `wrapperProps` on a View around the field.
 */
export function useLastFieldScroll() {
  const scrollViewRef = useRef<ScrollView>(null);
  const isFocused = useRef(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (isFocused.current) scrollViewRef.current?.scrollToEnd();
    });
    return () => subscription.remove();
  }, []);

  const wrapperProps = {
    onFocus: () => void (isFocused.current = true),
    onBlur: () => void (isFocused.current = false),
  };
  return { scrollViewRef, wrapperProps };
}
