import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, radii } from '@/constants/theme';
import { useDevice } from '@/hooks/useDevice';

import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const THUMB_STYLE = {
  width: THUMB_SIZE,
  height: THUMB_SIZE,
  borderRadius: radii.pill,
  backgroundColor: colors.white,
};

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A labelled switch. The whole row is the touch target. */
export function SwitchRow({
  label,
  description,
  value,
  onValueChange,
  isDisabled,
}: SwitchRowProps) {
  const { playHaptic } = useDevice();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onValueChange(!value);
      }}
      className="min-h-control flex-row items-center gap-4 py-2"
    >
      <View className="flex-1">
        <Text>{label}</Text>
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </View>
      <View
        className={`w-control rounded-pill p-[3px] ${value ? 'bg-success' : 'bg-controlOff'} ${isDisabled ? 'opacity-40' : ''}`}
      >
        <Animated.View style={[THUMB_STYLE, thumbPosition]} />
      </View>
    </Touchable>
  );
}
