import assert from 'node:assert/strict';
import {
  bySubject,
  type Clash,
  type EntityRow,
  groupsOf,
  isSameDecimal,
  isWritable,
  subjectOf,
  UNEDITED_FIELDS,
  type WritableEntity,
} from '@family-ledger/core';
import type { Written } from '@/services/writing/ledger-writer';

/** Fields that follow from others, or that the backend works out. */
const DERIVED = [
  'home_amount',
  'rate_to_home',
  'rate',
  'installment_id',
  'share_count',
  'trip_segment',
  'translation_key',
  'earlier_terms',
  'refund',
  'refund_of',
];

type Values = Record<string, unknown>;
type ValuesById = Map<string, Values & { entity: WritableEntity }>;

/** The fields of each row or whole purchase among these, by its id. */
export function valuesIn(items: Iterable<EntityRow>): ValuesById {
  const written = [...items].filter((item): item is Written => isWritable(item.entity) && item.entity !== 'clash');
  const subjects = bySubject(written).map((parts) => subjectOf(parts));
  return new Map(subjects.map(({ entity, row }) => [row.id, { ...row, entity, deleted_at: row.deleted_at !== null }]));
}

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b) || isSameDecimal(a, b);

interface Save {
  /** Undefined when the phone found nothing to send. */
  changeId: string | undefined;
  author: string;
  entity: WritableEntity;
  id: string;
  /** What the author's screen showed, and what they changed of it. */
  seen: Values | undefined;
  set: Values;
}

/** Follows each value that a member saved, knowing only what screens showed: nothing of how the merge keeps track. */
export class SavedValues {
  readonly saves: Save[] = [];
  /** Those that have reached a phone of their own member. */
  readonly clashes = new Map<string, Clash>();

  add(changeId: string | undefined, author: string, before: ValuesById, after: ValuesById): void {
    for (const [id, { entity, ...values }] of after) {
      const seen = before.get(id);
      const changed = Object.entries(values).filter(
        ([field, value]) =>
          !UNEDITED_FIELDS.has(field) && !DERIVED.includes(field) && !(seen && isSame(seen[field], value)),
      );
      this.saves.push({ changeId, author, entity, id, seen, set: Object.fromEntries(changed) });
    }
  }

  /** Every saved value survives, was replaced by someone who had seen it, or was reported to its author. */
  check(ledger: EntityRow[], refused: ReadonlySet<string>, count: (event: string) => void): void {
    const stored = valuesIn(ledger);
    for (const save of this.saves.filter(({ changeId }) => !refused.has(changeId))) {
      for (const [field, value] of Object.entries(save.set)) {
        const fate = this.fateOf(save, field, value, stored.get(save.id));
        assert.ok(fate, `A value was lost in silence: ${field} = ${JSON.stringify(value)} of ${save.id}`);
        count(`values ${fate}`);
      }
    }
  }

  private fateOf(save: Save, field: string, value: unknown, stored: Values | undefined): string | undefined {
    const holds = (values: Values | undefined) => values !== undefined && isSame(values[field], value);
    if (holds(stored) && (field === 'deleted_at' || !stored.deleted_at)) return 'that survive';

    // The backend stores no month that a wrong clock made, and so no delete of one.
    if (!stored && field === 'deleted_at' && value === true) return 'that survive';

    const ofRow = this.saves.filter(({ id }) => id === save.id);
    // Of two members who set the same value apart, the one whose edit came first stands for both.
    const authors = ofRow.filter(({ set }) => holds(set)).map(({ author }) => author);
    const tells = ({ member_id, fields, lost }: Clash) =>
      authors.includes(member_id) &&
      (fields.includes(field) || fields.includes('deleted_at')) &&
      holds(valuesIn(lost).get(save.id));
    if ([...this.clashes.values()].some(tells)) return 'that were reported';

    // Fields that depend on each other count as one, so whoever edits one of them takes over the others.
    const [group] = groupsOf(save.entity, [field]);
    const replaces = (other: Save) =>
      other !== save && holds(other.seen) && (group.some((one) => one in other.set) || other.set.deleted_at === true);
    const lostItsTrip = field === 'trip_id' && this.saves.some(({ id, set }) => id === value && set.deleted_at);
    return lostItsTrip || ofRow.some(replaces) ? 'replaced in sight' : undefined;
  }
}
