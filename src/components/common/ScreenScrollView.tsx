import { ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/constants/theme';

/** A screen's scrolling body, with the page padding and a gap between its children. */
export function ScreenScrollView(props: ScrollViewProps) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        gap: 20,
        paddingTop: 4,
        paddingHorizontal: sizes.page,
        paddingBottom: sizes.page + insets.bottom,
      }}
      {...props}
    />
  );
}
