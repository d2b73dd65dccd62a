import type { SignInPass } from '@family-ledger/core';

export const printedPass = (email: string, { link, code }: SignInPass): string =>
  `Sign-in link for ${email}: ${link}\ncode: ${code}`;
