import Hand from 'lucide-react-native/icons/hand';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SegmentedControl } from '@/components/common/SegmentedControl';

import type { ViewerMode } from './PhotoCanvas';

const MODE_OPTIONS = [
  { value: 'view', label: 'View', icon: Hand },
  { value: 'pin', label: 'Pin', icon: MapPin },
  { value: 'draw', label: 'Draw', icon: Pencil },
] as const;

interface ViewerToolbarProps {
  mode: ViewerMode;
  /** Without it, the mode control is hidden. */
  onModeChange?: (mode: ViewerMode) => void;
  /** The mode's tools. Their area has a fixed height, so that the photo never shifts. */
  children: ReactNode;
}

export function ViewerToolbar({ mode, onModeChange, children }: ViewerToolbarProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="bg-viewerBackground" style={{ paddingBottom: insets.bottom + 8 }}>
      <View className="h-[120px] justify-center gap-2">{children}</View>
      {onModeChange && (
        <View className="px-page">
          <SegmentedControl
            label="Mode"
            appearance="dark"
            size="large"
            options={MODE_OPTIONS}
            value={mode}
            onChange={onModeChange}
          />
        </View>
      )}
    </View>
  );
}
