import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  type View,
} from 'react-native';

/** The height of a field's hint or error message. */
const FIELD_CLEARANCE = 32;

/**
 * Scrolls the focused field back into a scroll view that has shrunk for the keyboard, which iOS
 * does not do. Attach `contentRef` to the scroll view's only child.
 */
export function useFocusedFieldScroll(
  scrollViewRef: RefObject<ScrollView | null>,
  viewportHeight: number,
) {
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);

  useEffect(() => {
    function scrollToFocusedField() {
      if (!contentRef.current) return;
      // The callback does not run for a field outside the content.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const minimumOffset = top + height + FIELD_CLEARANCE - viewportHeight;
          if (minimumOffset > scrollOffset.current) {
            scrollViewRef.current?.scrollTo({ y: minimumOffset });
          }
        },
      );
    }

    // The last layout can come before or after the keyboard's event.
    if (Keyboard.isVisible()) scrollToFocusedField();
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedField);
    return () => subscription.remove();
  }, [scrollViewRef, viewportHeight]);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffset.current = nativeEvent.contentOffset.y;
  }

  return { contentRef, onScroll };
}
