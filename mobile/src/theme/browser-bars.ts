/** A phone's bars lie over the app itself. */
export const tintBrowserBars: (color: string) => void = () => undefined;
