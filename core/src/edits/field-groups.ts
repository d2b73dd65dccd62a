import type { Rows, WritableEntity } from '../entities/entities';

/** A purchase is edited as one entry, and this extra field of it counts its shares. */
export const SHARES = 'live_shares';

/** What a purchase cost, and how that is spread over its shares. */
export const PRICE_GROUP = [
  'amount',
  'currency',
  'home_amount',
  'rate_to_home',
  'rate',
  'estimate',
  'statement_checked',
  'installment_id',
  'share_count',
  SHARES,
] as const;

type Group<Field = string> = readonly [Field, ...Field[]];

/**
 * Fields that depend on each other count as one: an edit of any of them brings them all, as its author saw them. Every
 * other field merges by itself. Stored rows name a group by its first field, so add to a group at its end.
 */
const FIELD_GROUPS: { [E in WritableEntity]?: Group<(keyof Rows[E] & string) | typeof SHARES>[] } = {
  transaction: [
    PRICE_GROUP,
    ['category_id', 'type', 'refund', 'refund_of'],
    ['occurred_on', 'occurred_time'],
    ['member_id', 'typed_by'],
    ['trip_id', 'trip_segment'],
  ],
  category: [['name', 'translation_key']],
  card: [['goal', 'billing_day', 'goal_is_limit', 'earlier_terms']],
  asset_account: [['currency', 'target_balance']],
  asset_snapshot: [['balance', 'currency', 'closed_from']],
  typed_rate: [['from', 'to']],
  trip: [['start_on', 'end_on']],
  recurring_rule: [
    ['amount', 'currency'],
    ['category_id', 'type'],
    ['start_month', 'end_month'],
  ],
};

/** What no member edits: it names the row, follows from other fields, or is the backend's to write. */
export const UNEDITED_FIELDS: ReadonlySet<string> = new Set([
  'id',
  'household_id',
  'created_at',
  'updated_at',
  'versions',
  'home_currency',
  'as_set',
  'share_number',
  'purchased_on',
  'last_generated',
  'status',
]);

/** The groups that these fields belong to, each once. */
export function groupsOf(entity: WritableEntity, fields: readonly string[]): Group[] {
  const declared: Group[] = FIELD_GROUPS[entity] ?? [];
  const groups = fields.map((field): Group => declared.find((group) => group.includes(field)) ?? [field]);
  return [...new Map(groups.map((group) => [group[0], group])).values()];
}
