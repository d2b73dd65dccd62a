/** In a browser react-query follows the window's online and offline events by itself. */
export function watchConnectivity(): void {}

/** react-query takes a page that was loaded offline to be online. */
export const hasNetwork = (): boolean => navigator.onLine;
