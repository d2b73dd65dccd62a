import type { Card } from '../entities/card';
import { isLive } from '../entities/ledger-row';
import type { Transaction } from '../entities/transaction';
import { newestFirst } from '../entries/filter';
import { foldText } from '../entries/search';

/** What members call each card company. */
const ISSUERS = [
  /신한|shinhan/,
  /국민|\bkb|kookmin/,
  /삼성|samsung/,
  /현대|hyundai/,
  /롯데|lotte/,
  /하나|\bhana/,
  /우리(?!집| 집)|woori/,
  /농협|\bnh/,
  /비씨|bc\b/,
  /카카오|kakao/,
  /토스|toss/,
  /楽天|rakuten/,
  /三井住友|smbc|olive/,
  /jcb/,
  /chase/,
  /capital ?one/,
];

const digitsOf = (label: string) => /(?:^| )([\d*]{4,5})$/.exec(label)?.[1];
const issuerOf = (label: string) => ISSUERS.find((issuer) => issuer.test(foldText(label)));

/** One company writes "신한카드(1017)" at home and "신한(1017)" abroad. */
export function isSameCard(label: string, other: string): boolean {
  const digits = digitsOf(label);
  return digits ? digits === digitsOf(other) && issuerOf(label) === issuerOf(other) : label === other;
}

/**
 * Gives the function that finds the card which a message names: the one that its last such entry was given, else the
 * only one that has those digits or that company in its name and is not known by other digits.
 */
export function cardFinder(cards: readonly Card[], entries: readonly Transaction[], memberId: string) {
  const usable = cards.filter((card) => isLive(card) && !card.archived);
  const lessons = entries
    .filter(({ message, card_id }) => message?.card && usable.some(({ id }) => id === card_id))
    .sort(newestFirst)
    .map(({ message, card_id, member_id }) => ({ label: message?.card ?? '', card_id, member_id }));

  return (label: string | null): string | null => {
    if (!label) return null;
    const digits = digitsOf(label);
    // Two members can each have "현대카드 M", which only digits tell apart.
    const learned = lessons.find((one) => isSameCard(label, one.label) && (digits || one.member_id === memberId));
    if (learned) return learned.card_id;
    const hasOtherDigits = ({ id }: Card) => digits && lessons.some((one) => one.card_id === id && digitsOf(one.label));
    const byDigits = usable.filter(({ name }) => digits && foldText(name).includes(digits));
    const byIssuer = usable.filter((card) => issuerOf(label)?.test(foldText(card.name)) && !hasOtherDigits(card));
    const own = byIssuer.filter(({ owner_id }) => owner_id === memberId);
    return [byDigits, own, byIssuer].find((found) => found.length === 1)?.[0]?.id ?? null;
  };
}
