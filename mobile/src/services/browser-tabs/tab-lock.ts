/** A phone runs one copy of the app, so the database is always its own. The web twin shares it between tabs. */
export const tabLock = {
  claim: async (): Promise<boolean> => true,
  takeOver: async (): Promise<void> => undefined,
};
