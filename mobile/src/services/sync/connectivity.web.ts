/** In a browser react-query follows the window's online and offline events by itself. */
export function watchConnectivity(): void {}
