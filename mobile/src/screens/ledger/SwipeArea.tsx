import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { type SwipeAreaProps, swipeStep } from './swipe-step';

export function SwipeArea({ onSwipe, children }: SwipeAreaProps) {
  const pan = Gesture.Pan()
    .withTestId('month-swipe')
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-16, 16])
    .onEnd(({ translationX, translationY }, completed) => {
      const step = completed && swipeStep(translationX, translationY);
      if (step) onSwipe(step);
    });
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} className="flex-1">
        {children}
      </View>
    </GestureDetector>
  );
}
