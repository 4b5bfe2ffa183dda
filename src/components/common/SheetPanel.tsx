import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { ScrollView, View, type DimensionValue } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, radii } from '@/constants/theme';
import { useFocusedFieldScroll } from '@/hooks/useFocusedFieldScroll';

import { Divider } from './Divider';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { Text } from './Text';

const DISMISS_DISTANCE = 80;
const PANEL_STYLE = {
  flexShrink: 1,
  backgroundColor: colors.background,
  borderTopLeftRadius: radii.sheet,
  borderTopRightRadius: radii.sheet,
};

export interface SheetPanelProps {
  /** The heading, and the dialog's accessible name. */
  title: string;
  subtitle?: string;
  /** Replaces the title and subtitle beside the Close button. */
  header?: ReactNode;
  /** Stays below the body and above the keyboard. */
  footer?: ReactNode;
  errorMessage?: string;
  /** By default the sheet fits its content. It shrinks for the keyboard either way. */
  height?: DimensionValue;
  /** Turn off when `children` is a list that scrolls by itself; the body then has no padding. */
  isScrollable?: boolean;
  scrollViewRef?: RefObject<ScrollView | null>;
  onClose: () => void;
  children?: ReactNode;
}

export function SheetPanel({
  title,
  subtitle,
  header,
  footer,
  errorMessage,
  height,
  isScrollable = true,
  scrollViewRef,
  onClose,
  children,
}: SheetPanelProps) {
  const hasFooter = errorMessage !== undefined || Boolean(footer);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isBodyClipped = contentHeight > Math.ceil(bodyHeight) + 1;
  const ownScrollViewRef = useRef<ScrollView>(null);
  const bodyRef = scrollViewRef ?? ownScrollViewRef;
  const { contentRef, onScroll } = useFocusedFieldScroll(bodyRef, bodyHeight);
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const drag = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0));
    });

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      style={[PANEL_STYLE, { height, paddingBottom: insets.bottom + 12 }, dragStyle]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false} className="px-page pb-3">
          <View className="my-2 h-1 w-9 self-center rounded-pill bg-track" />
          <View className="flex-row items-center gap-2 pb-1">
            <View className="flex-1 gap-0.5">
              {header ?? (
                <>
                  <Text variant="title" role="heading" numberOfLines={2}>
                    {title}
                  </Text>
                  {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
                </>
              )}
            </View>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {isScrollable ? (
        <ScrollView
          ref={bodyRef}
          onScroll={onScroll}
          scrollEventThrottle={16}
          onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_width, nextHeight) => setContentHeight(nextHeight)}
          keyboardShouldPersistTaps="handled"
        >
          <View ref={contentRef} collapsable={false} className="gap-4 px-page pb-2">
            {children}
          </View>
        </ScrollView>
      ) : (
        <View className="shrink grow">{children}</View>
      )}
      {hasFooter && (isBodyClipped || height !== undefined) && <Divider />}
      {hasFooter && (
        <View className="gap-2 px-page pt-3">
          {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
          {footer}
        </View>
      )}
    </Animated.View>
  );
}
