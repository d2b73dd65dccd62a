export type InstallSteps = 'shareSheet' | 'browserMenu';

/** How to put the app on the home screen, where it is not there yet. */
export const installSteps = (): InstallSteps | null => null;
