import { numbersIn, shopName } from '../cells/words';
import type { Draft, Outcome } from '../reading/source';

const COUNTRY = /\s*利用国\s*[A-Z]{0,3}\s*$/;
const CHANNEL = /^((VISA|JCB|マスター|AMEX)?\s*(国内|海外)利用\s+((VS|MZ|QP|[A-Z]{2}|\d)\s+)?)/;

/** The shop without the marks that an issuer puts around it. */
export function shopOf(text: string): Pick<Draft, 'merchant' | 'abroad'> {
  const name = shopName(text);
  return { merchant: name.replace(COUNTRY, '').replace(CHANNEL, ''), abroad: /利用国(?!\s*JP)|海外利用/.test(name) };
}

/** A bill repeats a purchase in every month that pays part of it, so only the first round is an entry. */
export const inRound = (draft: Draft, months = 1, round = 1): Outcome =>
  round > 1 ? 'later_installment' : { ...draft, months };

/** From wording such as 分割3回払い(1回目) or 均等 2/6. */
export function paidAs(draft: Draft, wording: string): Outcome {
  const round = /(\d+)回目/.exec(wording)?.[1];
  const numbers = numbersIn(wording.replace(/\d+回目/, ''));
  if (numbers.length === 2) return inRound(draft, Math.max(...numbers), Math.min(...numbers));
  return inRound(draft, numbers[0], Number(round ?? 1));
}
