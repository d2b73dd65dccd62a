import { useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { type SwipeAreaProps, swipeStep } from './swipe-step';

/** Plain touch events, which keep the gesture and animation libraries out of the web bundle. */
export function SwipeArea({ onSwipe, children }: SwipeAreaProps) {
  const start = useRef<{ pageX: number; pageY: number }>(undefined);
  const finish = ({ nativeEvent: { changedTouches } }: GestureResponderEvent) => {
    const from = start.current;
    const to = changedTouches[0];
    const step = from && to && swipeStep(to.pageX - from.pageX, to.pageY - from.pageY);
    if (step) onSwipe(step);
  };
  return (
    <View
      className="flex-1"
      onTouchStart={({ nativeEvent: { touches } }) =>
        void (start.current = touches.length === 1 ? touches[0] : undefined)
      }
      onTouchEnd={finish}
    >
      {children}
    </View>
  );
}
