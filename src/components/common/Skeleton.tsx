import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

interface SkeletonProps {
  /** The size and shape of one block, for example `h-24 rounded-card`. */
  className: string;
  count?: number;
}

/** Pulsing blocks that stand in for a list while it loads. */
export function Skeleton({ className, count = 1 }: SkeletonProps) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[{ gap: 10 }, pulse]}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className={`bg-surfaceStrong ${className}`} />
      ))}
    </Animated.View>
  );
}
