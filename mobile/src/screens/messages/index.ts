export * from './screens';

/** A phone has all of the app's code already. */
export function usePreloadedMessages(): void {}
