import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

/** The address that opened the app. */
export const openingLink = (): string | null => getLinkingURL();

/** Hears each link that is opened while the app runs. Returns the function that stops listening. */
export function watchLinks(opened: (link: string) => void): () => void {
  const subscription = addEventListener('url', ({ url }) => opened(url));
  return () => subscription.remove();
}

export const forgetOpeningLink = (): void => clearInitialURL();
