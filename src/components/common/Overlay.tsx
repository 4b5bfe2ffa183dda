import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { memo, use, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/theme';

import { useIsTopOverlay } from './OverlayHost';

const PLACEMENTS = {
  bottom: { animationIn: 'slideInUp', animationOut: 'slideOutDown', justifyContent: 'flex-end' },
  centre: { animationIn: 'fadeIn', animationOut: 'fadeOut', justifyContent: 'center' },
} as const;

interface OverlayProps {
  isVisible: boolean;
  placement: keyof typeof PLACEMENTS;
  /** Called for a press on the backdrop and for Android Back. */
  onDismiss: () => void;
  isBackdropClear?: boolean;
  children: ReactNode;
}

/** Keeps the last open content on screen during the exit animation. */
const RetainedContent = memo(
  function RetainedContent({ children }: { isOpen: boolean; children: ReactNode }) {
    return children;
  },
  (_previousProps, nextProps) => !nextProps.isOpen,
);

/**
 * The layer under every sheet and dialog. It is a portal, not a native modal: iOS cannot present
 * a modal, a picker or the share sheet while another modal is closing, and toasts cannot be drawn
 * above one. `children` mount afresh each time it opens.
 */
export function Overlay({
  isVisible,
  placement,
  onDismiss,
  isBackdropClear,
  children,
}: OverlayProps) {
  const isFocused = useIsFocused();
  const isOpen = isVisible && isFocused;
  const isOnTop = useIsTopOverlay(isOpen);
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const insets = useSafeAreaInsets();

  const [presentation, setPresentation] = useState({ isOpen, isMounted: isOpen, key: 0 });
  if (isOpen !== presentation.isOpen) {
    setPresentation({ isOpen, isMounted: true, key: presentation.key + Number(isOpen) });
  }

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isOpen]);

  if (!presentation.isMounted) return null;

  const { animationIn, animationOut, justifyContent } = PLACEMENTS[placement];
  return (
    <Portal key={presentation.key}>
      <View
        aria-hidden={!isOnTop}
        collapsable={false}
        onAccessibilityEscape={onDismiss}
        pointerEvents={isOpen ? 'auto' : 'none'}
        style={StyleSheet.absoluteFill}
      >
        <Modal
          isVisible={isOpen}
          coverScreen={false}
          useNativeDriver
          animationIn={animationIn}
          animationOut={animationOut}
          animationInTiming={240}
          animationOutTiming={180}
          backdropTransitionOutTiming={180}
          backdropOpacity={isBackdropClear ? 0 : 0.5}
          backdropColor={colors.viewerBackground}
          onBackButtonPress={onDismiss}
          onModalHide={() =>
            setPresentation((current) => ({ ...current, isMounted: current.isOpen }))
          }
          style={styles.modal}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            testID="overlay-backdrop"
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            pointerEvents="box-none"
            style={{ flex: 1, justifyContent, paddingTop: insets.top + 12 }}
          >
            <NavigationContext value={navigation}>
              <NavigationRouteContext value={route}>
                <RetainedContent isOpen={isOpen}>{children}</RetainedContent>
              </NavigationRouteContext>
            </NavigationContext>
          </KeyboardAvoidingView>
        </Modal>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ modal: { margin: 0 } });
