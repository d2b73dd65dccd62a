import {
  abs,
  addDays,
  asStatementLines,
  awaitsStatement,
  billedType,
  type Currency,
  fieldsOfKind,
  groupBy,
  homeMinor,
  isFarOff,
  largestFirst,
  MATCH_WITHIN_DAYS,
  matchEntries,
  type Reported,
  toMinor,
  type Transaction,
  wholeEntries,
} from '@family-ledger/core';
import type { FileEntry } from '../reading/file-entry';
import type { ImportContext } from './context';

export type Matches = Map<FileEntry, Transaction>;
type CardOf = (row: FileEntry) => string | null;

const NEAR_DAYS = Array.from({ length: 2 * MATCH_WITHIN_DAYS + 1 }, (_, at) => at - MATCH_WITHIN_DAYS);
const MOST_COMPARED = 200;

const reportOf = (row: FileEntry, cardOf: CardOf): Reported => ({
  type: fieldsOfKind(row.kind).type,
  amount: row.amount,
  currency: row.currency,
  occurred_on: row.day,
  card_id: cardOf(row),
  merchant: row.merchant,
  original: row.original,
});

function sameAmounts(rows: FileEntry[], entries: Transaction[], cardOf: CardOf): [FileEntry, Transaction][] {
  if (rows.length === 0 || entries.length === 0) return [];
  const reports = rows.map((row) => reportOf(row, cardOf));
  const found = matchEntries(reports, entries);
  return rows.flatMap((row, at) => (found[at] ? [[row, found[at]] as [FileEntry, Transaction]] : []));
}

/** Many statements give a foreign purchase only as billed. It is then the entry whose estimate is closest to that. */
function closeEstimates(rows: FileEntry[], entries: Transaction[], cardOf: CardOf, home: Currency) {
  const awaiting = groupBy(entries.filter(awaitsStatement), (entry) => entry.occurred_on);
  const mayBeForeign = (row: FileEntry) =>
    row.currency === home && !row.original && (row.abroad || !/[぀-ヿ가-힣一-鿿]/.test(row.merchant ?? ''));
  const pairs = (awaiting.size > 0 ? rows.filter(mayBeForeign) : []).flatMap((row) => {
    const billed = toMinor(row.amount, home);
    const near = NEAR_DAYS.flatMap((offset) => awaiting.get(addDays(row.day, offset)) ?? []);
    return near.slice(0, MOST_COMPARED).flatMap((entry) => {
      const estimate = homeMinor(entry, home);
      const sameCard = (cardOf(row) ?? entry.card_id) === entry.card_id || entry.card_id === null;
      if (!estimate || !sameCard || billedType(entry) !== fieldsOfKind(row.kind).type) return [];
      const gap = abs(billed - estimate);
      const close = row.abroad ? !isFarOff(billed, estimate) : gap * 20n <= estimate;
      return close ? [{ row, entry, gap: (gap * 10_000n) / estimate }] : [];
    });
  });
  return pairs
    .sort((a, b) => largestFirst(b.gap, a.gap))
    .map(({ row, entry }): [FileEntry, Transaction] => [row, entry]);
}

/** The ledger's entries that rows of this file could be. */
export class Matcher {
  private readonly unseen: Transaction[] = [];
  /** What earlier files of this source reported under a key that this file lacks, as when a shop's name is corrected. */
  private readonly reworded: Transaction[] = [];

  constructor(private readonly context: ImportContext) {
    const { file, ledger, earlier } = context;
    const keys = new Set(file.entries.map(({ key }) => key));
    const reported = earlier.filter(({ summary }) => summary.source === file.source).flatMap(({ trace }) => trace.rows);
    const inThisFile = new Map(reported.map(([key, entryId]) => [entryId, keys.has(key)]));

    // A statement has a purchase in installments at its full price. An app may have that, or each share.
    const stored = file.statement ? asStatementLines(ledger.all('transaction')) : ledger.all('transaction');
    const isShare = (entry: Transaction) => entry.installment_id !== null;
    const purchases = file.source === 'family_ledger' ? [] : wholeEntries(stored.filter(isShare));
    for (const entry of [...stored.filter((one) => !file.statement || !isShare(one)), ...purchases]) {
      if (!inThisFile.has(entry.id)) this.unseen.push(entry);
      else if (!inThisFile.get(entry.id)) this.reworded.push(entry);
    }
  }

  /** One for one. */
  match(rows: FileEntry[], cardOf: CardOf): Matches {
    const { file, household, ledger } = this.context;
    const matches: Matches = new Map();
    const taken = new Set<string>();
    const take = (pairs: [FileEntry, Transaction][]) => {
      for (const [row, entry] of pairs) {
        if (matches.has(row) || taken.has(entry.id)) continue;
        matches.set(row, entry);
        taken.add(entry.id);
      }
    };
    const openRows = () => rows.filter((row) => !matches.has(row));
    const free = (entries: Transaction[]) => entries.filter(({ id }) => !taken.has(id));
    const onItsDay = ([row, entry]: [FileEntry, Transaction]) => row.day === entry.occurred_on;

    for (const row of file.source === 'family_ledger' ? rows : []) {
      const exported = ledger.find('transaction', row.id);
      if (exported) take([[row, exported]]);
    }
    take(sameAmounts(openRows(), free(this.unseen), cardOf));
    // A source gives a purchase the same date each time, so yesterday's coffee in its last file is not today's.
    const reworded = groupBy(free(this.reworded), (entry) => entry.occurred_on);
    for (const [day, ofDay] of groupBy(reworded.size > 0 ? openRows() : [], (row) => row.day))
      take(sameAmounts(ofDay, reworded.get(day) ?? [], cardOf));
    if (file.statement) {
      take(closeEstimates(openRows(), free(this.unseen), cardOf, household.home_currency));
      take(closeEstimates(openRows(), free(this.reworded), cardOf, household.home_currency).filter(onItsDay));
    }
    return matches;
  }
}
