import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@/constants/theme';

const DISMISS_DISTANCE = 80;
/** A flick counts for the distance that it would cover in this many seconds. */
const FLICK_SECONDS = 0.1;

/** A downward swipe, and the style that makes a view follow the finger. */
export function useSwipeDown(onDismiss: () => void): {
  swipe: PanGesture;
  dragged: AnimatedStyle<ViewStyle>;
} {
  const drag = useSharedValue(0);
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateY: drag.get() }] }));
  const swipe = Gesture.Pan()
    .activeOffsetY(14)
    .failOffsetX([-24, 24])
    .onUpdate(({ translationY }) => {
      'worklet';
      drag.set(Math.max(translationY, 0));
    })
    .onEnd(({ translationY, velocityY }, completed) => {
      'worklet';
      const far = translationY + velocityY * FLICK_SECONDS > DISMISS_DISTANCE;
      if (completed && far) scheduleOnRN(onDismiss);
      drag.set(withTiming(0, { duration: motion.slide }));
    });

  return { swipe, dragged };
}
