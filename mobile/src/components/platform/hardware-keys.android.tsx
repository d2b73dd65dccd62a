/** Android gives a text field no key events from an attached keyboard, and a focused one can raise the on-screen keyboard. */
export const HardwareKeys = (): null => null;
