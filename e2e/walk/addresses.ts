import type { Client } from '../support';
import { linking } from '../../mobile/src/navigation/linking';

type Screens = Record<string, string | { path?: string; screens?: object } | undefined>;

/** Each screen's name and path pattern, from the table that the app itself navigates by. */
function patternsOf(screens: Screens, base = ''): [name: string, pattern: string][] {
  return Object.entries(screens).flatMap(([name, config]) => {
    const { path, screens: inner } = typeof config === 'object' ? config : { path: config, screens: undefined };
    const pattern = path ? `${base}/${path}` : base;
    return inner ? patternsOf(inner as Screens, pattern) : [[name, pattern]];
  });
}

/** For each screen that takes an id: rows that between them show its different states. */
async function sampleIds(member: Client): Promise<Record<string, (string | undefined)[]>> {
  const ids = (rows: { id: string }[]) => rows.map((row) => row.id);
  const entries = await member.rows('transaction');
  const trips = ids(await member.rows('trip'));
  const cards = ids(await member.rows('card'));
  const accounts = ids(await member.rows('asset_account'));
  const foreign = entries.find((entry) => entry.trip_id && entry.currency !== entry.home_currency);
  return {
    Entry: [foreign?.id, entries.findLast((entry) => entry.installment_id)?.id],
    Trip: trips.slice(-3),
    TripForm: trips.slice(-1),
    QuickAdd: trips.slice(-2),
    Wallet: trips.slice(-3),
    AttachEntries: trips.slice(-1),
    Card: cards.slice(0, 2),
    CardForm: cards.slice(0, 1),
    RuleForm: ids(await member.rows('recurring_rule')).slice(0, 1),
    Account: [accounts[0], accounts.at(-1)],
    AccountForm: accounts.slice(0, 1),
  };
}

/** The addresses of every screen. A new screen joins by itself, unless it takes an id that has no sample above. */
export async function addressesOf(member: Client): Promise<[name: string, addresses: string[]][]> {
  const samples = await sampleIds(member);
  return patternsOf(linking.config?.screens ?? {}).map(([name, pattern]) => {
    if (!pattern.includes(':')) return [name, [pattern || '/']];
    const ids = samples[name];
    if (!ids?.length || ids.includes(undefined)) throw new Error(`The walk has no sample id for the screen ${name}.`);
    const withIds = ids.map((id) => pattern.replace(/:\w+\??/, String(id)));
    return [name, pattern.endsWith('?') ? [pattern.replace(/\/:\w+\?$/, ''), ...withIds] : withIds];
  });
}

/** What the household's members wrote, which is in no language of the app's. Longest first. */
export async function writtenBy(member: Client): Promise<string[]> {
  const texts = new Set<string | null>([(await member.household()).invite_code, member.email]);
  for (const entity of ['household', 'card', 'recurring_rule', 'asset_account', 'trip'] as const) {
    for (const row of await member.rows(entity)) texts.add(row.name);
  }
  for (const row of await member.rows('category')) texts.add(row.translation_key ? null : row.name);
  for (const row of await member.rows('member')) texts.add(row.display_name);
  for (const row of await member.rows('transaction')) {
    texts.add(row.note).add(row.merchant);
    for (const friend of row.owed?.friends ?? []) texts.add(friend.name);
  }
  return [...texts].flatMap((text) => text || []).sort((a, b) => b.length - a.length);
}
