import { useEffect, useEffectEvent } from 'react';

import type { HardwareKeysProps } from './hardware-keys';

export function HardwareKeys({ onKey }: HardwareKeysProps) {
  const handle = useEffectEvent((event: KeyboardEvent) => {
    if (event.ctrlKey || event.metaKey || event.altKey || event.isComposing) return;
    if (event.target instanceof Element && event.target.matches('input, textarea')) return;
    if (!onKey(event.key)) return;
    event.preventDefault();
    // After typing, Enter should submit, not press whichever button was last clicked.
    if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent) => handle(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
  return null;
}
