import { useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { slotAt } from './geometry';

interface ScrubberProps {
  count: number;
  index: number;
  onChange: (index: number) => void;
  /** The chart as a sentence. */
  label: string;
  /** The chosen point as a sentence. */
  reading: string;
  testID?: string;
}

const STEPS: Record<string, number> = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Lies over a chart, and picks one of its points by a touch, a slide, the arrow keys or a screen reader's swipe. */
export function Scrubber({ count, index, onChange, label, reading, testID }: ScrubberProps) {
  const box = useRef({ left: 0, width: 0 });
  const pick = (next: number) => next !== index && next >= 0 && next < count && onChange(next);
  const step = (name: string) => pick(index + (STEPS[name] ?? 0));
  const follow = ({ nativeEvent }: GestureResponderEvent) =>
    pick(slotAt(nativeEvent.pageX - box.current.left, box.current.width, count));
  const keyboard = { onKeyDown: ({ key }: { key: string }) => step(key) };
  return (
    <View
      {...keyboard}
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count - 1}
      aria-valuenow={index}
      aria-valuetext={reading}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      onLayout={({ nativeEvent }) => void (box.current.width = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => {
        box.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
        follow(event);
      }}
      onResponderMove={follow}
      testID={testID}
      className="absolute inset-0 web:cursor-pointer web:touch-pan-y"
    />
  );
}
