import type { Timestamp } from '../calendar/timestamps';
import type { Tokens } from '../sync/protocol';

export const SIGN_IN_CODE_LENGTH = 8;

/** The digits of a complete code, typed in any width and with any spacing. Otherwise null. */
export function readSignInCode(typed: string): string | null {
  const digits = typed.normalize('NFKC').replace(/[\s-]/g, '');
  return digits.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(digits) ? digits : null;
}

/** What a server tells anyone about signing in to it. */
export interface SignInOptions {
  /** Where a link that is asked for goes: by mail, to the server's terminal, or nowhere, so the operator makes one. */
  delivery: 'mail' | 'terminal' | 'operator';
  sign_up: 'open' | 'invite';
  apple: boolean;
  public_url: string;
}

export interface SignedIn extends Tokens {
  /** The invitation that the link was asked for with, so that it is not lost when the link opens in another browser. */
  invite_code?: string;
}

/** A link and its code. Using either spends both. */
export interface SignInPass {
  link: string;
  code: string;
  minutes: number;
}

export interface Device {
  id: string;
  system: string | null;
  /** Null for the phone app. */
  browser: string | null;
  /** Null for a session from before devices were listed. */
  signed_in_at: Timestamp | null;
  last_used_at: Timestamp;
  current: boolean;
}

export interface MemberAddress {
  user_id: string;
  /** Apple may have given none. */
  email: string | null;
}
