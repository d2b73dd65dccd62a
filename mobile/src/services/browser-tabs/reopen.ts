/** Tries once more to open a ledger that would not open. */
export const reopen = (open: () => Promise<void>): Promise<void> => open();
