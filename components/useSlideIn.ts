import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

const SLIDE_DISTANCE = 120;
const SLIDE_DURATION_MS = 180;

/** Returns an offset that reaches 0 after mounting: at once if the user prefers reduced motion. */
export function useSlideIn(): Animated.Value {
  const [offset] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  useEffect(() => {
    async function startAnimation(): Promise<void> {
      const duration = (await AccessibilityInfo.isReduceMotionEnabled()) ? 0 : SLIDE_DURATION_MS;
      Animated.timing(offset, {
        toValue: 0,
        duration,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
    }
    void startAnimation();
  }, [offset]);
  return offset;
}
