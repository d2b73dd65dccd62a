import {
  abs,
  type Category,
  type Currency,
  type EntryFilter,
  type Minor,
  ranked,
  type Trip,
} from '@family-ledger/core';
import {
  type BudgetResult,
  budgetVerdict,
  costliest,
  differenceOf,
  largestMoves,
  type Report,
  savedPercent,
} from '@family-ledger/core/reports';
import type { TFunction } from 'i18next';

import type { IconName } from '@/components';
import type { Format } from '@/i18n/formats';
import type { WorthReport } from '../use-worth';
import { directionOf } from '../wording';

export interface Remark {
  topic: 'spending' | 'saving' | 'changes' | 'budgets' | 'trips' | 'worth';
  icon: IconName;
  sentences: string[];
  /** The entries behind it. Without any, the period's report tells more. */
  filter?: EntryFilter;
}

export interface ReviewSources {
  report: Report;
  /** The name of the period that it is compared with. */
  earlier: string;
  record: readonly BudgetResult[];
  worth: WorthReport;
  categories: ReadonlyMap<string, Category>;
  trips: ReadonlyMap<string, Trip>;
  home: Currency;
  format: Format;
  t: TFunction;
}

const MOST_NAMED = 3;

const sizeOf = (amount: Minor, { format, home }: ReviewSources) => format.money(abs(amount), home);
const nameOf = (id: string | null, { format, categories }: ReviewSources) =>
  format.categoryName(categories.get(id ?? ''));

function listOf(names: string[], { t }: ReviewSources): string {
  const listed = names.slice(0, MOST_NAMED).join(t('reports.review.separator'));
  return names.length > MOST_NAMED
    ? t('reports.review.andMore', { names: listed, count: names.length - MOST_NAMED })
    : listed;
}

function spending(sources: ReviewSources): string[] {
  const { report, earlier, format, home, t } = sources;
  const { expense, net, approximate } = report.figures;
  const sentences: string[] = [t('reports.review.spent', { amount: format.money(expense.amount, home) })];
  const [compared] = report.comparisons;
  if (compared) {
    const { amount } = differenceOf(compared.now.expense, compared.then.expense);
    const key = `reports.review.${compared.partial ? 'soFar' : 'compared'}.${directionOf(amount)}` as const;
    sentences.push(t(key, { amount: sizeOf(amount, sources), when: earlier }));
  }
  const peak = report.step === 'month' ? costliest(report.points) : undefined;
  if (peak && peak.figures.expense.amount > 0n) {
    const amount = sizeOf(peak.figures.expense.amount, sources);
    sentences.push(t('reports.review.costliest', { month: format.monthName(peak.month), amount }));
  }
  if (net.pending > 0) sentences.push(t('reports.review.pending', { count: net.pending }));
  if (approximate) sentences.push(t('reports.review.approximate'));
  return sentences;
}

/** Many households record no income, and to them a shortfall would mean nothing. */
function saving(sources: ReviewSources): string[] {
  const { report, format, t } = sources;
  const { income, net } = report.figures;
  if (income.amount <= 0n) return [];
  const figures = { income: sizeOf(income.amount, sources), amount: sizeOf(net.amount, sources) };
  if (net.amount < 0n) return [t('reports.review.overspent', figures)];
  const percent = savedPercent(report.figures);
  return [
    percent
      ? t('reports.review.savedShare', { ...figures, percent: format.percent(percent) })
      : t('reports.review.saved', figures),
  ];
}

function changes(sources: ReviewSources): string[] {
  const { report, t } = sources;
  const [compared] = report.comparisons;
  const say = (key: 'rise' | 'fall' | 'largest', id: string | null, amount: Minor) =>
    t(`reports.review.category.${key}`, { name: nameOf(id, sources), amount: sizeOf(amount, sources) });
  if (!compared) {
    const [largest] = ranked(report.figures.byCategory);
    return largest && largest[1].amount > 0n ? [say('largest', largest[0], largest[1].amount)] : [];
  }
  const moves = largestMoves(compared);
  return (['rise', 'fall'] as const).flatMap((key) => {
    const move = moves[key];
    return move ? [say(key, move.category_id, move.amount)] : [];
  });
}

function budgets(sources: ReviewSources): string[] {
  const { report, record, t } = sources;
  const { kept, broken } = budgetVerdict(record);
  if (record.length === 0) return [];
  if (broken.length === 0) return [t('reports.review.budgets.allHeld')];
  const span = report.step === 'day' ? 'month' : 'year';
  const names = listOf(
    kept.map((id) => nameOf(id, sources)),
    sources,
  );
  const missed = broken.slice(0, MOST_NAMED).map(({ category_id, months, over }) => {
    const figures = { name: nameOf(category_id, sources), amount: sizeOf(over, sources) };
    return span === 'month'
      ? t('reports.review.budgets.over', figures)
      : t('reports.review.budgets.overIn', { ...figures, count: months });
  });
  return [
    ...(kept.length > 0 ? [t(`reports.review.budgets.held.${span}`, { names })] : []),
    ...missed,
    ...(broken.length > MOST_NAMED
      ? [t('reports.review.budgets.moreOver', { count: broken.length - MOST_NAMED })]
      : []),
  ];
}

function trips(sources: ReviewSources): string[] {
  const { report, format, home, t } = sources;
  const { byTrip, travel } = report.figures;
  const names = ranked(byTrip).flatMap(([id]) => sources.trips.get(id)?.name ?? []);
  if (names.length === 0) return [];
  return [t('reports.review.trips', { amount: format.money(travel.amount, home), names: listOf(names, sources) })];
}

function worth(sources: ReviewSources): string[] {
  const { format, home, t } = sources;
  const { line, growth } = sources.worth;
  const last = line.at(-1);
  if (!last) return [];
  const total = format.money(last.amount, home);
  const moved = growth && growth.change !== 0n;
  const main = moved
    ? t(`reports.review.worth.${growth.change > 0n ? 'rose' : 'fell'}`, {
        amount: sizeOf(growth.change, sources),
        total,
      })
    : t('reports.review.worth.stood', { total });
  return last.pending > 0 ? [main, t('reports.review.worth.pending', { count: last.pending })] : [main];
}

/** The period in a few plain sentences, by topic. A topic with nothing to say is left out. */
export function reviewRemarks(sources: ReviewSources): Remark[] {
  const remarks: Remark[] = [
    { topic: 'spending', icon: 'receipt', sentences: spending(sources), filter: {} },
    { topic: 'saving', icon: 'wallet', sentences: saving(sources), filter: { type: undefined } },
    { topic: 'changes', icon: 'swap-vertical', sentences: changes(sources) },
    { topic: 'budgets', icon: 'pie-chart', sentences: budgets(sources) },
    { topic: 'trips', icon: 'airplane', sentences: trips(sources), filter: { scope: 'travel' } },
    { topic: 'worth', icon: 'trending-up', sentences: worth(sources) },
  ];
  return remarks.filter(({ sentences }) => sentences.length > 0);
}
