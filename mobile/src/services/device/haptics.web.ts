/** Browsers have no haptic ticks, only a buzz that is too coarse for a keypad. */
export const tapFeedback = (): void => undefined;

export const refusalFeedback = (): void => undefined;
