import { groupBy } from '../collections';
import { MERCHANT_LIMIT, type Transaction } from '../entities/transaction';
import { type EntryKind, kindOf } from './effect';
import { newestFirst } from './filter';
import { hangulInitials, merchantKey } from './search';

/** A merchant's name as an entry holds it: on one line, cut at the limit, and null when blank. */
export const fitMerchant = (name: string | null | undefined): string | null =>
  [...(name ?? '').normalize('NFC').replace(/\s+/g, ' ').trim()].slice(0, MERCHANT_LIMIT).join('').trim() || null;

/** A purchase stands for its later shares, which are dated ahead. */
const isChosen = (entry: Transaction) => (entry.share_number ?? 1) === 1;

/** Entries with the same key teach the same things, so only the latest is needed. Null for one that teaches nothing. */
export function habitKey(entry: Transaction): string | null {
  if (!isChosen(entry) || (entry.merchant === null && !entry.message?.card)) return null;
  const { merchant, message, card_id, category_id } = entry;
  return [kindOf(entry), merchantKey(merchant), message?.card, Number(!card_id), Number(!category_id)].join('/');
}

export interface Merchant {
  /** As it was last written. */
  name: string;
  key: string;
  uses: number;
  /** The last category that it was given. */
  category_id: string | null;
  /** What it was last paid with. */
  card_id: string | null;
}

/** The merchants of entries of one kind, the latest first. A refund goes to a shop of the household's expenses. */
export function merchantsOf(entries: readonly Transaction[], kind: EntryKind): Merchant[] {
  const wanted = kind === 'refund' ? 'expense' : kind;
  const own = entries.filter((entry) => entry.merchant !== null && isChosen(entry) && kindOf(entry) === wanted);
  return [...groupBy(own.sort(newestFirst), (entry) => merchantKey(entry.merchant))].map(([key, uses]) => ({
    name: uses[0].merchant ?? '',
    key,
    uses: uses.length,
    category_id: uses.find((entry) => entry.category_id !== null)?.category_id ?? null,
    // A message whose card is not known yet does not mean cash.
    card_id: uses.find((entry) => entry.card_id !== null || entry.message === null)?.card_id ?? null,
  }));
}

/** The most used and the latest, in turn. `merchants` come latest first. */
export function usualMerchants(merchants: readonly Merchant[], count: number): Merchant[] {
  const frequent = [...merchants].sort((a, b) => b.uses - a.uses).slice(0, count);
  return [...new Set(frequent.flatMap((merchant, index) => [merchant, merchants[index] ?? merchant]))].slice(0, count);
}

const INITIALS = 'ᄀᄁᄂᄃᄄᄅᄆᄇᄈᄉᄊᄋᄌᄍᄎᄏᄐᄑᄒ';
const ONLY_INITIALS = new RegExp(`^[${INITIALS}]{2,}$`);
const FINALS = 'ᆨᆩᆫᆮᆯᆷᆸᆺᆻᆼᆽᆾᆿᇀᇁᇂ';
const FINALS_AS_INITIALS = 'ᄀᄁᄂᄃᄅᄆᄇᄉᄊᄋᄌᄎᄏᄐᄑᄒ';

/** Hangul letter by letter: on the way to 스타벅스 a keyboard shows 슽, which must find it too. */
const lettersOf = (key: string) =>
  key.normalize('NFD').replace(/[ᆨ-ᇂ]/g, (final) => FINALS_AS_INITIALS[FINALS.indexOf(final)] ?? final);

/** Gives the function that finds merchants by part of a name, or by its Hangul initials. Names that begin so come first. */
export function merchantSearch(merchants: readonly Merchant[]): (typed: string, count: number) => Merchant[] {
  const spelled = merchants.map((merchant) => ({
    merchant,
    letters: lettersOf(merchant.key),
    initials: hangulInitials(merchant.key),
  }));
  return (typed, count) => {
    const sought = lettersOf(merchantKey(typed));
    const spelling = ONLY_INITIALS.test(sought) ? 'initials' : 'letters';
    const found = spelled.filter((one) => one[spelling].includes(sought));
    const starting = found.filter((one) => one[spelling].startsWith(sought));
    return [...new Set([...starting, ...found])].slice(0, count).map(({ merchant }) => merchant);
  };
}
