export const openingLink = (): string | null => location.href;

/** A link opened in the tab that asked for it differs only after the `#`, so the page does not load again. */
export function watchLinks(opened: (link: string) => void): () => void {
  const listener = (event: HashChangeEvent) => opened(event.newURL);
  addEventListener('hashchange', listener);
  return () => removeEventListener('hashchange', listener);
}

/** Takes a token, or a screen of a ledger that was left, out of the address bar and the history. */
export const forgetOpeningLink = (): void => history.replaceState(null, '', '/');
