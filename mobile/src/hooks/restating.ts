import {
  addMonths,
  budgetsIn,
  type Currency,
  type EntityRow,
  type ErrorCode,
  flowOf,
  groupShares,
  type Minor,
  periodOf,
  periodRange,
  purchaseDay,
  restateLimits,
  restateShares,
  sumOf,
  type Transaction,
} from '@family-ledger/core';
import { useIsFetching, useQueries } from '@tanstack/react-query';
import { errorCode } from '@/services/api/request-error';
import { useEntriesBetween } from './entries';
import { useLedger } from './ledger';
import { useRates } from './rates';
import { useBudgets, useHomeCurrency, useStartDay } from './tables';
import { useToday } from './today';

type KeyFigures = Record<'thisMonth' | 'lastMonth' | 'budget', Minor>;

interface RestatingPreview {
  /** Each is undefined while its entries or rates are being read. */
  before?: KeyFigures;
  after?: KeyFigures;
  error?: ErrorCode;
}

/** The entries, with all the shares of each purchase among them: a purchase is restated whole. */
function useWithAllShares(found: Transaction[] | undefined): Transaction[] | undefined {
  const { entries } = useLedger();
  const purchases = new Set(found?.flatMap((entry) => entry.installment_id ?? []));
  const shares = useQueries({ queries: [...purchases].map((installment_id) => entries.options({ installment_id })) });
  if (!found || shares.some(({ data }) => !data)) return undefined;
  return [...found.filter((entry) => !entry.installment_id), ...shares.flatMap(({ data }) => data ?? [])];
}

/** What a few familiar figures would become in another home currency, by the rules that the backend will apply. */
export function useRestatingPreview(home: Currency): RestatingPreview {
  const current = useHomeCurrency();
  const today = useToday();
  const budgets = useBudgets();
  const startDay = useStartDay();
  const thisMonth = periodOf(today, startDay);
  const lastMonth = addMonths(thisMonth, -1);
  const days = periodRange(lastMonth, startDay, thisMonth);
  const entries = useWithAllShares(useEntriesBetween(days.from, days.to));
  const to = { home, today, rates: useRates(entries?.map(purchaseDay)).book };
  const fetchingRates = useIsFetching({ queryKey: ['rates'] }) > 0;
  if (!entries) return {};

  function figures(rows: Transaction[], limits: typeof budgets, currency: Currency): KeyFigures {
    const spentIn = (month: string) =>
      flowOf(
        rows.filter((entry) => periodOf(entry.occurred_on, startDay) === month),
        currency,
      ).expense.amount;
    const budget = sumOf(budgetsIn(limits, thisMonth, currency).values(), (amount) => amount);
    return { thisMonth: spentIn(thisMonth), lastMonth: spentIn(lastMonth), budget };
  }

  const before = figures(entries, budgets, current);
  if (fetchingRates) return { before };
  try {
    const restated = groupShares(entries).flatMap((shares) => restateShares(shares, to));
    const limits = budgets.map((row) => restateLimits<EntityRow<'budget'>>({ entity: 'budget', row }, to).row);
    return { before, after: figures(restated, limits, home) };
  } catch (error) {
    return { before, error: errorCode(error) };
  }
}
