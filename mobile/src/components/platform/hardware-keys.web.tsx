import { useEffect, useEffectEvent } from 'react';

import type { HardwareKeysProps } from './hardware-keys';

/** Whether the focus was last moved by a click rather than by Tab. It outlasts a sheet, which hands the focus back. */
let clicked = false;

export function HardwareKeys({ onKey }: HardwareKeysProps) {
  const handle = useEffectEvent((event: KeyboardEvent) => {
    if (event.ctrlKey || event.metaKey || event.altKey || event.isComposing) return;
    if (event.target instanceof Element && event.target.matches('input, textarea')) return;
    if (!onKey(event.key)) return;
    event.preventDefault();
    event.stopPropagation();
    // After typing, Enter should submit, not press whichever button has the focus.
    if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
  });
  useEffect(() => {
    const listening = new AbortController();
    const { signal } = listening;
    // Enter presses the focused control only if the member reached that control with Tab.
    const beforeControls = (event: KeyboardEvent) => {
      if (event.key === 'Tab') clicked = false;
      else if (event.key === 'Enter' && clicked) handle(event);
    };
    document.addEventListener('pointerdown', () => (clicked = true), { signal, capture: true });
    document.addEventListener('keydown', beforeControls, { signal, capture: true });
    document.addEventListener('keydown', (event) => handle(event), { signal });
    return () => listening.abort();
  }, []);
  return null;
}
