import { isApproximate, isSpending, tripStatus, tripToday } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { Card, Divider, Money, Text } from '@/components';
import { ApproximateMark, NeedsRateMark } from '@/features/sync';
import { useHomeCurrency, useToday } from '@/hooks';
import { useFormat } from '@/i18n';
import { BudgetBar } from '../BudgetBar';
import { type Fact, Facts } from '../Facts';
import { statusText, type TripParts } from '../trip-data';
import { CashLeft } from './CashLeft';
import { tripFacts } from './trip-facts';

type HeroProps = Omit<TripParts, 'header'>;

function TodayFacts({ summary }: HeroProps) {
  const { t } = useTranslation();
  const { spent, left } = tripToday(summary, useToday());
  const facts: Fact[] = [{ label: t('travel.today.spent'), amount: spent.amount, testID: 'trip-today' }];
  if (left !== null && left < 0n)
    facts.push({ label: t('travel.today.over'), amount: -left, tone: 'danger', testID: 'trip-today-over' });
  else if (left !== null)
    facts.push({ label: t('travel.today.left'), amount: left, tone: 'accentText', testID: 'trip-today-left' });
  return <Facts size="headline" facts={facts} currency={useHomeCurrency()} className="mb-2 mt-2" />;
}

/** During the trip it leads with today, and before and after it with the total. */
export function TripHero(props: HeroProps) {
  const { trip, summary } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const home = useHomeCurrency();
  const status = tripStatus(trip, today);
  const total = { amount: summary.total.amount, testID: 'trip-total' };
  const facts = tripFacts(summary, status === 'closed').map(({ name, ...figure }) => ({
    ...figure,
    label: t(`travel.facts.${name}`),
    testID: `trip-${name}`,
  }));
  const hasCash = summary.wallets.size > 0;
  const cash = hasCash && (
    <>
      <Divider />
      <CashLeft {...props} />
    </>
  );
  const isRough = summary.entries.some((entry) => isSpending(entry) && isApproximate(entry));
  const marks = (
    <>
      {isRough && <ApproximateMark testID="trip-approximate" className="text-center" />}
      <NeedsRateMark count={summary.total.pending} className="self-center" />
    </>
  );
  const bar = status !== 'closed' && <BudgetBar allowance={summary.allowance} className="mt-2" />;
  return (
    <Card hero tint="travel" className={hasCash && status !== 'active' ? 'pb-0.5 pt-3.5' : 'py-3.5'}>
      <Text size="support" tone="muted" className="text-center">
        {`${format.dateRange(trip.start_on, trip.end_on)} · ${statusText(trip, today, t)}`}
      </Text>
      {status === 'active' ? (
        <>
          <TodayFacts {...props} />
          {cash}
          <Divider />
          <Facts facts={[{ ...total, label: t('travel.today.total') }, ...facts]} currency={home} className="mt-2.5" />
          {bar}
          {marks}
        </>
      ) : (
        <>
          <Money size="hero" {...total} currency={home} className="text-center" />
          {marks}
          {bar}
          <Facts facts={facts} currency={home} className={hasCash ? 'my-2.5' : 'mt-2.5'} />
          {cash}
        </>
      )}
    </Card>
  );
}
