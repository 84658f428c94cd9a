import { useEffect } from 'react';
import { Animated, useAnimatedValue } from 'react-native';

/** Returns a value that goes from 0 to 1 once, when the component mounts. */
export function useMountAnimation(durationMs: number): Animated.Value {
  const progress = useAnimatedValue(0);

  useEffect(() => {
    Animated.timing(progress, { toValue: 1, duration: durationMs, useNativeDriver: true }).start();
  }, [durationMs, progress]);

  return progress;
}
