import { type GestureResponderEvent, useWindowDimensions, View } from 'react-native';
import { create } from 'zustand';

export const DOUBLE_TAP_MS = 500;
/** How far the second half of a double tap lands from the first. */
const REACH = 32;

interface Tap {
  x: number;
  y: number;
  at: number;
}

let lastTap: Tap | null = null;
const useShielded = create<{ tap: Tap | null }>(() => ({ tap: null }));

/** A press by a keyboard or a screen reader has no place. */
export function noteTap(event: GestureResponderEvent | undefined): void {
  const place = event?.nativeEvent;
  lastTap = place?.pageY ? { x: place.pageX, y: place.pageY, at: Date.now() } : null;
}

/** Call it when the tapped control is about to go away: a second tap would press whatever lies behind it. */
export function ignoreSecondTap(): void {
  const tap = lastTap;
  const left = tap ? tap.at + DOUBLE_TAP_MS - Date.now() : 0;
  if (left <= 0) return;
  useShielded.setState({ tap });
  setTimeout(() => useShielded.setState((state) => (state.tap === tap ? { tap: null } : state)), left);
}

/** Covers only the spot that was tapped, so the rest of the screen answers at once. */
export function TapShield() {
  const tap = useShielded((state) => state.tap);
  const { width } = useWindowDimensions();
  if (!tap) return null;
  // The app's column may be narrower than the window, but the two share their middle.
  const place = { left: '50%', marginLeft: tap.x - width / 2 - REACH, top: tap.y - REACH } as const;
  return (
    <View
      aria-hidden
      testID="tap-shield"
      onStartShouldSetResponder={() => true}
      className="absolute"
      style={{ ...place, width: 2 * REACH, height: 2 * REACH }}
    />
  );
}
