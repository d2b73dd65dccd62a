import {
  type CategoryKind,
  checks,
  groupBy,
  type MappedEntity,
  NAME_LIMIT,
  type NameMapping,
  NEW_ROW,
  Refusal,
  holdsRefunds,
} from '@family-ledger/core';
import { cut, nameKey } from '../cells/words';
import type { FileEntry } from '../reading/file-entry';
import { DEFAULT_BY_OTHER_NAME, DEFAULT_BY_OWN_NAME } from './category-names';
import type { ImportContext } from './context';

const ENTITY_OF = { categories: 'category', cards: 'card', members: 'member' } as const;
/** Past this many, a column hardly holds names, and the rarer ones are left empty. */
const MOST_NAMES = { categories: 150, cards: 40, members: 40 };

export type Name = Pick<NameMapping, 'name' | 'kind'>;
export type CountedMapping = NameMapping & { rows: number };

const placeOf = ({ name, kind }: Name) => `${kind ?? ''}/${name}`;

/** What each name of one sort in a file stands for in the ledger. */
export class Mappings {
  readonly list: CountedMapping[];
  private readonly ofEntry = new Map<FileEntry, CountedMapping>();
  private readonly unsettled = new Set<CountedMapping>();

  /** A name stands for what the member chose, or else what it stood for in their last import from that source. */
  constructor(sort: MappedEntity, context: ImportContext, nameOf: (entry: FileEntry) => Name | null) {
    const { file, choices, ledger, earlier, userId } = context;
    const exists = ({ to }: NameMapping) => to === null || ledger.find(ENTITY_OF[sort], to) !== undefined;
    const before = earlier
      .filter(
        ({ summary }) => summary.source === file.source && (sort === 'categories' || summary.member_id === userId),
      )
      .flatMap(({ trace }) => trace.mappings[sort].filter(exists));
    const given = choices[sort] ?? [];
    if (!given.every((mapping) => exists(mapping) || (mapping.to === NEW_ROW && sort !== 'members')))
      throw new Refusal('unknown_reference');
    const chosen = new Map([...before.reverse(), ...given].map((mapping) => [placeOf(mapping), mapping.to]));

    const named = file.entries.flatMap((entry) => {
      const name = nameOf(entry);
      return name?.name ? [{ entry, name }] : [];
    });
    const groups = [...groupBy(named, ({ name }) => placeOf(name))].sort(([, a], [, b]) => b.length - a.length);
    this.list = groups.slice(0, MOST_NAMES[sort]).map(([place, group]) => {
      const mapping = { ...group[0].name, to: chosen.get(place) ?? null, rows: group.length };
      for (const { entry } of group) this.ofEntry.set(entry, mapping);
      if (!chosen.has(place)) this.unsettled.add(mapping);
      return mapping;
    });
  }

  get open(): CountedMapping[] {
    return [...this.unsettled];
  }

  of(entry: FileEntry): CountedMapping | undefined {
    return this.ofEntry.get(entry);
  }

  /** Gives a default to each name that has none yet. Undefined leaves it open. */
  suggest(defaultOf: (name: CountedMapping) => string | null | undefined): this {
    for (const mapping of this.open) {
      const to = defaultOf(mapping);
      if (to === undefined) continue;
      mapping.to = to;
      this.unsettled.delete(mapping);
    }
    return this;
  }
}

/** As the ledger can hold it, or '' when nothing of it shows. */
export function fitName(text = ''): string {
  const name = cut(text.replace(/\s+/g, ' ').trim(), NAME_LIMIT).trim();
  return name && checks.name(name, {}) === null ? name : '';
}

/** A name is looked at once, however many rows have it. */
export function fitNames(): (text?: string) => string {
  const fitted = new Map<string | undefined, string>();
  return (text) => fitted.get(text) ?? (fitted.set(text, fitName(text)).get(text) as string);
}

export function mapCategories(context: ImportContext): Mappings {
  const { file, ledger } = context;
  const categories = ledger.all('category').sort((a, b) => Number(a.archived) - Number(b.archived));
  const fit = fitNames();
  const kindOf = ({ kind }: FileEntry): CategoryKind => (kind === 'income' ? 'income' : 'expense');
  const nameOf = (entry: FileEntry) =>
    entry.kind === 'transfer' ? null : { name: fit(entry.category), kind: kindOf(entry) };
  return new Mappings('categories', context, nameOf).suggest(({ name, kind }) => {
    const key = nameKey(name);
    const likeDefault =
      DEFAULT_BY_OWN_NAME.get(key) ?? (file.source === 'family_ledger' ? undefined : DEFAULT_BY_OTHER_NAME.get(key));
    const fitting = categories.filter((category) => category.kind === kind || holdsRefunds(category));
    const found =
      fitting.find((category) => nameKey(category.name) === key) ??
      fitting.find((category) => category.translation_key === likeDefault);
    // A card company's kinds of business are not categories that the household chose.
    return found?.id ?? (file.statement ? null : NEW_ROW);
  });
}

export function mapMembers(context: ImportContext): Mappings {
  const { ledger, userId } = context;
  const members = ledger.all('member');
  const others = members.filter((member) => member.id !== userId);
  const fit = fitNames();
  return new Mappings('members', context, ({ member }) => ({ name: fit(member) })).suggest(({ name }) => {
    const named = members.find((member) => nameKey(member.display_name ?? '') === nameKey(name));
    const familyCard = /^ご?(家族|가족)/.test(name) && others.length === 1 ? others[0] : undefined;
    return (named ?? familyCard)?.id ?? userId;
  });
}
