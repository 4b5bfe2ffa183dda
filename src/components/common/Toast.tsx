import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useLayoutEffect } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';

import { shadows } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;
const TOAST_ICONS = { success: CircleCheck, info: Info, error: CircleAlert };

interface ToastOptions {
  type?: keyof typeof TOAST_ICONS;
  action?: { label: string; onPress: () => void };
}

/** Shows `message` above every screen and sheet, replacing the current toast. */
export function showToast(message: string, { type = 'success', action }: ToastOptions = {}) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'default',
    props: { message, type, action },
    visibilityTime: type === 'success' && !action ? SHORT_DURATION_MS : LONG_DURATION_MS,
  });
}

type ToastCardProps = ToastOptions & { message: string };

/** A tap dismisses it, because it can cover a control. */
function ToastCard({ message, type = 'success', action }: ToastCardProps) {
  return (
    <Pressable
      accessible={false}
      onPress={Toast.hide}
      className={`mx-page min-h-touchTarget flex-row items-center gap-2.5 rounded-sheet pl-4 ${type === 'error' ? 'bg-danger' : 'bg-viewerControl'}`}
      style={{ boxShadow: shadows.floating }}
    >
      <Icon icon={TOAST_ICONS[type]} size={18} color="white" />
      <Text variant="chip" color="white" className="shrink py-3 pr-4">
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
          className="min-h-touchTarget justify-center pl-1 pr-5"
        >
          <Text variant="chip" weight="semibold" color="warning">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Pressable>
  );
}

const TOAST_RENDERERS = {
  default: ({ props }: { props: ToastCardProps }) => <ToastCard {...props} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // ToastManager does not cancel its timer on unmount. Its ref is still set in a layout cleanup.
  useLayoutEffect(() => Toast.hide, []);
  // Below the header row, so Back stays reachable. The default Modal would block every touch.
  return (
    <ToastManager
      useModal={false}
      showProgressBar={false}
      topOffset={insets.top + 60}
      config={TOAST_RENDERERS}
    />
  );
}
