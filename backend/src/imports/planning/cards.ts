import { type Card, groupBy, type ImportSource, NEW_ROW, type Transaction } from '@family-ledger/core';
import { fold, nameKey } from '../cells/words';
import type { FileEntry } from '../reading/file-entry';
import type { ImportContext } from './context';
import { type CountedMapping, fitNames, Mappings } from './mappings';

const ISSUERS: Partial<Record<ImportSource, { name: string; words: RegExp }>> = {
  rakuten: { name: '楽天カード', words: /楽天|rakuten|라쿠텐/ },
  vpass: { name: '三井住友カード', words: /三井住友|smbc|vpass|olive/ },
  jcb: { name: 'JCB', words: /jcb/ },
  paypay: { name: 'PayPayカード', words: /paypay/ },
  shinhan: { name: '신한카드', words: /신한|shinhan/ },
  samsung: { name: '삼성카드', words: /삼성|samsung/ },
  kb: { name: 'KB국민카드', words: /국민|kb/ },
  hyundai: { name: '현대카드', words: /현대|hyundai/ },
  korean_card: { name: '카드', words: /$^/ },
  chase: { name: 'Chase', words: /chase/ },
};

const CARD_WORDS = /카드|체크|カード|クレジット|デビット|card|credit|visa|amex|jcb/;
/** The share of an account's rows that must be entries of one card for the account to be taken as that card. */
const TELLING_SHARE = 0.1;

const lastDigits = (text: string) => /(\d{4})\D*$/.exec(text)?.[1];

/** A statement may give only a masked number, or nothing. */
function statementCardName(account = '', issuer = ''): string {
  const name = account.replace(/^(본인|가족)\s*/, '');
  return /\p{L}/u.test(name) ? name : `${issuer} ${lastDigits(name) ?? name}`;
}

function namedCard(name: string, cards: Card[], entries: Transaction[]): string | undefined {
  const same = cards.find((card) => nameKey(card.name) === nameKey(name));
  const digits = lastDigits(name);
  if (same || !digits) return same?.id;
  const learned = entries.findLast(({ message, card_id }) => card_id && message?.card?.includes(digits))?.card_id;
  return cards.find((card) => card.name.includes(digits) || card.id === learned)?.id;
}

/** The accounts that are plainly one of the household's cards, or no card at all. `settleCards` does the rest. */
export function mapCards(context: ImportContext): Mappings {
  const { file, ledger } = context;
  const issuer = ISSUERS[file.source]?.name;
  const fit = fitNames();
  const cardNames = new Set<string>();
  const nameOf = ({ kind, account, byCard }: FileEntry) => {
    if (kind === 'transfer' || (kind === 'income' && file.source !== 'family_ledger')) return null;
    const name = fit(issuer ? statementCardName(account, issuer) : account);
    if (issuer || byCard) cardNames.add(name);
    return { name };
  };
  const cards = ledger.all('card');
  const entries = ledger.all('transaction');
  return new Mappings('cards', context, nameOf).suggest(({ name }) => {
    const isCard = cardNames.has(name) || CARD_WORDS.test(fold(name));
    return namedCard(name, cards, entries) ?? (isCard ? undefined : null);
  });
}

/** A card that the file names otherwise shows itself by its issuer, or by the entries that the file's rows match. */
export function settleCards(mappings: Mappings, matches: Map<FileEntry, Transaction>, context: ImportContext): void {
  const { file, ledger, userId } = context;
  const issuerOf = (card: Card) => Object.values(ISSUERS).find(({ words }) => words.test(fold(card.name)));
  const issuer = ISSUERS[file.source];
  const free = () =>
    ledger
      .all('card')
      .filter((card) => !mappings.list.some(({ to }) => to === card.id))
      .filter((card) => !issuer || (issuerOf(card) ?? issuer) === issuer);
  const matchesOf = groupBy(matches, ([row]) => mappings.of(row));

  const byMatches = (mapping: CountedMapping) => {
    const byCard = groupBy(matchesOf.get(mapping) ?? [], ([, entry]) => entry.card_id);
    const hits = (card: Card) => byCard.get(card.id)?.length ?? 0;
    const [likeliest] = free().sort((a, b) => hits(b) - hits(a));
    return likeliest && hits(likeliest) >= mapping.rows * TELLING_SHARE ? likeliest.id : undefined;
  };
  const byIssuer = ({ name }: CountedMapping) => {
    const fits = (card: Card) =>
      !card.archived && card.owner_id === userId && !(lastDigits(card.name) && lastDigits(name));
    const [only, other] = free().filter((card) => issuer && issuerOf(card) === issuer && fits(card));
    return other ? undefined : only?.id;
  };
  mappings
    .suggest(byMatches)
    .suggest(byIssuer)
    .suggest(() => NEW_ROW);
}
