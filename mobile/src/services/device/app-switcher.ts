/** iOS pictures the app after it has drawn its own cover, and a browser has no app switcher. */
export const hideFromAppSwitcher = (): (() => void) | undefined => undefined;
