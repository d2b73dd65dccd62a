/** The token of an emailed link, or of the same link under the app's own scheme. */
export const tokenOf = (link: string | null): string | null => link?.match(/\/sign-in\/?#token=([\w-]+)/)?.[1] ?? null;

export const appLinkFor = (token: string): string => `familyledger://sign-in#token=${token}`;
