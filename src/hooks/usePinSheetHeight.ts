import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The strip of the photo that stays visible between the status bar and a pin's sheet. */
export const UNCOVERED_HEIGHT = 120;

export function usePinSheetHeight(): number {
  return useWindowDimensions().height - useSafeAreaInsets().top - UNCOVERED_HEIGHT;
}
