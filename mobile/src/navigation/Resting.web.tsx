import { useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { Freeze } from 'react-freeze';

import type { RestingProps } from './Resting';

const SLIDE = { transform: ['translateX(28px)', 'none'] };
const SLIDE_TIMING = { duration: 180, easing: 'cubic-bezier(0.2, 0.9, 0.3, 1)' };

function createPage() {
  const element = document.createElement('div');
  element.className = 'scene';
  const offsets = new Map<Element, Pick<Element, 'scrollTop' | 'scrollLeft'>>();
  element.addEventListener(
    'scroll',
    ({ target }) =>
      target instanceof Element && offsets.set(target, { scrollTop: target.scrollTop, scrollLeft: target.scrollLeft }),
    { capture: true, passive: true },
  );
  return {
    element,
    /** An element forgets its scroll position outside the document. */
    attachTo(frame: Element) {
      frame.append(element);
      offsets.forEach((offset, list) => (list.isConnected ? Object.assign(list, offset) : offsets.delete(list)));
      return () => element.remove();
    },
  };
}

/** Comes before the screen, so that the screen's own effects measure a page that is in the document. */
function Attached({ page, frame }: { page: ReturnType<typeof createPage>; frame: Element }) {
  useLayoutEffect(() => page.attachTo(frame), [page, frame]);
  return null;
}

/**
 * A resting screen is frozen as on a phone, and is out of the document, so nothing can find it. React's Activity will
 * not do: it stops effects and goes on rendering, which FlashList does not survive.
 */
export function Resting({ when, pushed, children }: RestingProps) {
  const [page] = useState(createPage);
  const [frame, setFrame] = useState<Element | null>(null);
  // The screen draws once more before it freezes, to put its sheets away.
  const [settled, setSettled] = useState(when);
  useLayoutEffect(() => setSettled(when), [when]);
  useLayoutEffect(() => {
    if (pushed && !matchMedia('(prefers-reduced-motion)').matches) frame?.animate(SLIDE, SLIDE_TIMING);
  }, [frame, pushed]);
  return (
    <div ref={setFrame} className="scene">
      {frame && (
        <Freeze freeze={when && settled}>
          <Attached page={page} frame={frame} />
          {createPortal(children, page.element)}
        </Freeze>
      )}
    </div>
  );
}
