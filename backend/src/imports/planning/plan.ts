import { type ImportCounts, type MappedEntity, Refusal, type Transaction } from '@family-ledger/core';
import { giveWay } from '../../common/give-way';
import type { FileEntry } from '../reading/file-entry';
import { mapCards, settleCards } from './cards';
import type { ImportContext } from './context';
import { mapCategories, mapMembers, type Mappings } from './mappings';
import { Matcher } from './matching';

export interface Duplicate {
  /** Among the file's entries. */
  index: number;
  row: FileEntry;
  /** A whole purchase, where the row has its full price. */
  entry: Transaction;
  bills: boolean;
  addAnyway: boolean;
}

/** What becomes of each entry of a file. The preview shows it, and applying carries it out. */
export interface Plan {
  mappings: Record<MappedEntity, Mappings>;
  importedBefore: FileEntry[];
  duplicates: Duplicate[];
  toAdd: FileEntry[];
}

/** Two cards of one issuer can have the same row, so a statement's row is known only on the card that it went to. */
function importedBefore({ file, earlier, ledger }: ImportContext, cards: Mappings): Set<FileEntry> {
  const known = new Set<FileEntry>();
  const byKey = new Map(file.entries.map((row) => [row.key, row]));
  for (const { trace } of earlier.filter(({ summary }) => summary.source === file.source)) {
    const wentTo = new Map(trace.mappings.cards.map(({ name, to }) => [name, ledger.find('card', to)?.id]));
    for (const [key] of trace.rows) {
      const row = byKey.get(key);
      const card = row && cards.of(row);
      const earlierCard = file.statement && card?.to ? wentTo.get(card.name) : undefined;
      if (row && (!earlierCard || earlierCard === card?.to)) known.add(row);
    }
  }
  return known;
}

export async function planImport(context: ImportContext): Promise<Plan> {
  const { file, choices, household, ledger } = context;
  if (choices.trip_id && !ledger.find('trip', choices.trip_id)) throw new Refusal('unknown_reference');
  const cards = mapCards(context);
  await giveWay();
  const mappings = { categories: mapCategories(context), members: mapMembers(context), cards };
  await giveWay();
  const known = importedBefore(context, cards);
  const rows = file.entries.filter((row) => !known.has(row));

  const matcher = new Matcher(context);
  const cardOf = (row: FileEntry) => cards.of(row)?.to ?? null;
  await giveWay();
  if (cards.open.length > 0) {
    settleCards(cards, matcher.match(rows, cardOf), context);
    await giveWay();
  }
  // NEW_ROW is no card's id, so a card that is yet to be made contradicts every other.
  const matches = matcher.match(rows, cardOf);

  const home = household.home_currency;
  const added = new Set(choices.add_anyway === 'all' ? file.entries.keys() : choices.add_anyway);
  const duplicates = file.entries.flatMap((row, index): Duplicate[] => {
    const entry = matches.get(row);
    if (!entry) return [];
    const bills = file.statement && row.currency === home && entry.currency !== home && !entry.statement_checked;
    return [{ index, row, entry, bills, addAnyway: added.has(index) }];
  });
  const skipped = new Set(duplicates.filter(({ addAnyway }) => !addAnyway).map(({ row }) => row));
  return { mappings, importedBefore: [...known], duplicates, toAdd: rows.filter((row) => !skipped.has(row)) };
}

export function countsOf({ toAdd, duplicates }: Plan): ImportCounts {
  const matched = duplicates.filter(({ addAnyway }) => !addAnyway);
  return { added: toAdd.length, matched: matched.length, billed: matched.filter(({ bills }) => bills).length };
}
