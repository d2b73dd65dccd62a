import { useEffect } from 'react';

/** The key code of a key that an input method has taken. */
const TAKEN_BY_INPUT_METHOD = 229;
/** Some input methods end the composition first, and then pass its key on as an ordinary one. */
const SAME_STROKE_MS = 50;

/** Escape cancels a Korean or Japanese composition. Its release, on which a Modal closes, must go no further. */
export function useCompositionEscape(): void {
  useEffect(() => {
    const listening = new AbortController();
    const options = { signal: listening.signal, capture: true };
    let endedAt = -Infinity;
    let composing = false;
    const onKeyDown = ({ isComposing, keyCode, timeStamp }: KeyboardEvent) => {
      composing = isComposing || keyCode === TAKEN_BY_INPUT_METHOD || timeStamp - endedAt < SAME_STROKE_MS;
    };
    const onKeyUp = (event: KeyboardEvent) => {
      if (event.key === 'Escape' && (composing || event.isComposing)) event.stopPropagation();
    };
    window.addEventListener('compositionend', ({ timeStamp }) => (endedAt = timeStamp), options);
    window.addEventListener('keydown', onKeyDown, options);
    window.addEventListener('keyup', onKeyUp, options);
    return () => listening.abort();
  }, []);
}
