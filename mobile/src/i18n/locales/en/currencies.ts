export const currencies = {} as const;
