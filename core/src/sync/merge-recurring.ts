import { addDays, addMonths, firstDay, type Month, monthOf, monthsOf } from '../calendar/days';
import { toTimestamp } from '../calendar/timestamps';
import { changedFields, withFieldsOf } from '../edits/fields';
import { recurringEntryId } from '../entities/derived-ids';
import { isLive } from '../entities/ledger-row';
import type { RecurringRule } from '../entities/recurring-rule';
import type { Transaction } from '../entities/transaction';
import { Refusal } from '../errors';
import { dueDay, isUngenerated, MAX_DAYS_EARLY, recurringEntry } from '../recurring/months';
import type { MergeDraft } from './merge-draft';
import type { Change } from './protocol';

const MOST_MONTHS_MOVED = 24;
/** How far the latest local date is ahead of UTC. */
const FURTHEST_EAST_MS = 14 * 3_600_000;

/** Only a phone whose clock is wrong generates such a month. */
const isFarFromDue = (entry: Transaction, draft: MergeDraft) =>
  entry.occurred_on > addDays(draft.today, MAX_DAYS_EARLY);

/**
 * A phone that was offline generates from the rule as it last saw it. For days after the rule was edited or stopped,
 * or after its member left, the stored rule decides. Returns the rules that did. A month that is far from due is
 * left for later.
 */
export async function regenerateOutdated(draft: MergeDraft): Promise<string[]> {
  const decided: string[] = [];
  for (const entry of draft.rowsOf('transaction')) {
    const rule =
      entry.recurring_id && isLive(entry) && (await draft.context.find('recurring_rule', entry.recurring_id));
    if (!rule) continue;
    if (isFarFromDue(entry, draft)) {
      draft.remove('transaction', entry.id);
      continue;
    }
    const left = (await draft.context.find('member', rule.member_id))?.deleted_at;
    const changed = left ?? (rule.updated_at > entry.updated_at ? rule.updated_at : null);
    const month = monthOf(entry.occurred_on);
    // Its sender had the stored rule, and reads it differently: it is of an earlier release, or its edit was refused.
    if (!changed && dueDay(rule, month) === null) throw new Refusal('month_not_owed');
    if (!changed || entry.occurred_on <= changed.slice(0, 10)) continue;
    decided.push(rule.id);
    const day = left ? null : dueDay(rule, month);
    // When the day has moved later and not yet come, a phone generates the month again then.
    if (day === null || (day > entry.occurred_on && day > draft.today)) draft.remove('transaction', entry.id);
    else
      draft.put('transaction', {
        ...recurringEntry(rule, month, { ...draft.restatement, now: entry.created_at }),
        id: entry.id,
      });
  }
  return decided;
}

/** What becomes of a month's entry once its rule is `after` and no longer `before`. */
function revised(draft: MergeDraft, entry: Transaction, month: Month, before: RecurringRule, after: RecurringRule) {
  const generation = { ...draft.restatement, now: entry.created_at };
  const wanted = recurringEntry(after, month, generation);
  const fields = changedFields('transaction', recurringEntry(before, month, generation), wanted);
  const isOwed = dueDay(after, month) !== null;
  const flipped = isOwed !== (dueDay(before, month) !== null);
  if (!flipped && fields.length === 0) return null;
  const deleted_at = isOwed ? null : draft.context.now;
  return { ...withFieldsOf('transaction', entry, wanted, fields), ...(flipped && { deleted_at }) };
}

/**
 * An edit of a rule may arrive after another phone has generated later months from the rule as it was. Those follow
 * the edit, unless a member has edited them.
 */
export async function reviseLaterMonths(draft: MergeDraft, { rows, made_on }: Change): Promise<void> {
  for (const { entity, row } of rows) {
    const before = entity === 'recurring_rule' && (await draft.context.find(entity, row.id));
    const after = before && (await draft.find(entity, row.id));
    if (!after || !before.last_generated) continue;
    const editedAt = draft.capped(row.updated_at, before);
    const editedOn = made_on ?? toTimestamp(Date.parse(editedAt) + FURTHEST_EAST_MS).slice(0, 10);
    const earliest = firstDay(addMonths(monthOf(before.last_generated), -MOST_MONTHS_MOVED));
    for (const month of monthsOf({ from: editedOn > earliest ? editedOn : earliest, to: before.last_generated })) {
      const entry = await draft.context.find('transaction', recurringEntryId(row.id, month));
      const isLater = entry && entry.occurred_on > editedOn && entry.created_at > editedAt;
      const next = isLater && !('versions' in entry) && revised(draft, entry, month, before, after);
      if (next) draft.put('transaction', next);
    }
  }
}

/** The month that an entry was generated for, which its id still tells after a member has moved it to a later one. */
function monthMadeFor(entry: Transaction, ruleId: string): Month {
  const dated = monthOf(entry.occurred_on);
  const candidates = Array.from({ length: MOST_MONTHS_MOVED + 1 }, (_, back) => addMonths(dated, -back));
  return candidates.find((month) => recurringEntryId(ruleId, month) === entry.id) ?? dated;
}

/** `last_generated` is the backend's to move, and a former member's rules stay stopped. */
export async function settleRules(draft: MergeDraft): Promise<void> {
  for (const rule of draft.rowsOf('recurring_rule')) {
    const { last_generated } = (await draft.context.find('recurring_rule', rule.id)) ?? rule;
    const member = await draft.context.find('member', rule.member_id);
    draft.put('recurring_rule', { ...rule, last_generated, active: rule.active && !member?.deleted_at });
  }
  for (const entry of draft.rowsOf('transaction')) {
    // A member who moves an existing entry to a later month, or splits it over several, must not make the rule skip any.
    if (entry.recurring_id === null || (entry.share_number ?? 1) > 1) continue;
    if (await draft.context.find('transaction', entry.id)) continue;
    if (isFarFromDue(entry, draft)) {
      // Deleting a month that a wrong clock generated must not make the rule skip that month either.
      if (!isLive(entry)) draft.remove('transaction', entry.id);
      continue;
    }
    const rule = await draft.find('recurring_rule', entry.recurring_id);
    const month = monthMadeFor(entry, entry.recurring_id);
    if (rule && isUngenerated(rule, month)) draft.put('recurring_rule', { ...rule, last_generated: firstDay(month) });
  }
}
