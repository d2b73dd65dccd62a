import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useState } from 'react';

const FLASH_LIST_DEFAULT = 250;

type Measured = Pick<FlashListRef<unknown>, 'getFirstItemOffset' | 'getWindowSize'>;
type Props = Pick<FlashListProps<unknown>, 'drawDistance' | 'onScroll'>;

/**
 * At its top, FlashList draws rows for its whole height plus twice `drawDistance`, however much of that its header
 * takes: on a trip, three rows off screen for each one in view. Until the first scroll, these props make it stop
 * `drawDistance` past the screen's edge.
 */
export function useDrawDistance(
  list: RefObject<Measured | null>,
  { drawDistance = FLASH_LIST_DEFAULT, onScroll }: Props,
) {
  const [scrolled, setScrolled] = useState(false);
  const [header, setHeader] = useState<number>();
  // A header that changes size by itself is only measured when the list draws again.
  const [, setContentHeight] = useState(0);
  // On the web a size is reported from a timer, which throws if its handler has gone meanwhile.
  if (scrolled) return { drawDistance, onContentSizeChange: () => undefined };

  const measure = () => {
    if (list.current)
      setHeader(Math.round(Math.min(list.current.getFirstItemOffset(), list.current.getWindowSize().height)));
  };
  return {
    drawDistance: (drawDistance - (header ?? 0)) / 2,
    onLoad: measure,
    onCommitLayoutEffect: header === undefined ? undefined : measure,
    onContentSizeChange: (_width, height) => setContentHeight(height),
    onScroll: (event) => {
      setScrolled(true);
      onScroll?.(event);
    },
  } satisfies Partial<FlashListProps<unknown>>;
}
