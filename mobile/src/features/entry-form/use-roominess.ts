import { useRef, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTextScale } from '@/components/platform/text-scale';

/** The height of a new entry's form without its keys, with its merchants, a home amount and two lines of pills. */
const BESIDE_KEYS = { tight: 440, snug: 464, roomy: 562 };
/** What a saved entry adds to that: who made it, and a notice. */
const SAVED_EXTRA = 56;
const TIGHT = 620;
const KEY_ROWS = 4;
const LARGEST_KEY = 64;
/** With its margins a key is still 44 high. */
const SMALLEST_KEY = 36;
/** Narrower than this, the pills take a line more. */
const NARROW = 360;
const PILL_LINE = 44;
/** About how much of the form's height is text, which grows with the device's text size. */
const TEXT_HEIGHT = 220;

/** The height that is left to lay out as on a phone with text of the ordinary size. */
function useUsableHeight(): number {
  const { top, bottom } = useSafeAreaInsets();
  const forLargeText = TEXT_HEIGHT * Math.max(0, useTextScale() - 1);
  return useWindowDimensions().height - top - bottom - forLargeText;
}

const useExtraPillLine = () => (useWindowDimensions().width / useTextScale() < NARROW ? PILL_LINE : 0);

/** How much a screen may spread out and still fit without scrolling: from 320×568 through 375×667 to taller phones. */
export function useRoominess(): keyof typeof BESIDE_KEYS {
  const height = useUsableHeight();
  return height < TIGHT ? 'tight' : height < 750 ? 'snug' : 'roomy';
}

/** Whether the pills can wrap and still leave room for a home amount. */
export function usePillsFit(editing: boolean): boolean {
  const extraLine = useExtraPillLine();
  return useUsableHeight() - (editing ? extraLine : 0) >= TIGHT;
}

/**
 * The keys take the height that is usually left, so that none moves when a line appears above them. Where the form
 * still overflows the scroll view that gets these handlers, they shrink, and never grow back while it is open.
 */
export function useKeySize(editing: boolean) {
  const left = useUsableHeight() - useExtraPillLine() - BESIDE_KEYS[useRoominess()] - (editing ? SAVED_EXTRA : 0);
  const [shrunk, setShrunk] = useState({ left, size: LARGEST_KEY });
  const usual = Math.max(SMALLEST_KEY, Math.min(LARGEST_KEY, Math.floor(left / KEY_ROWS)));
  const keySize = shrunk.left === left ? Math.min(usual, shrunk.size) : usual;
  const heights = useRef({ view: 0, content: 0 });

  function measured(fields: Partial<typeof heights.current>) {
    const { view, content } = Object.assign(heights.current, fields);
    const overflow = Math.floor(content - view);
    if (view === 0 || overflow <= 0 || keySize === SMALLEST_KEY) return;
    setShrunk({ left, size: Math.max(SMALLEST_KEY, keySize - Math.ceil(overflow / KEY_ROWS)) });
  }
  return {
    keySize,
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => measured({ view: nativeEvent.layout.height }),
    onContentSizeChange: (_: number, content: number) => measured({ content }),
  };
}
