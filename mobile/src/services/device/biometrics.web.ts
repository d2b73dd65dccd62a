/** In a browser only the PIN opens the lock. */
export const hasBiometrics = (): Promise<boolean> => Promise.resolve(false);

export const passesBiometrics = (): Promise<boolean> => Promise.resolve(false);
