/** A phone's SQLite opens at once, and its app must be registered at once. The web twin has a worker to start. */
export const afterWarmUp = (start: () => void): void => start();
