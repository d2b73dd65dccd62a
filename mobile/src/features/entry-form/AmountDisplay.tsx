import {
  currenciesOf,
  type Currency,
  decimalsOf,
  hasOperator,
  isApproximate,
  shareAmounts,
  tokensOf,
} from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Format, useFormat } from '@/i18n';
import { Icon } from '@/components/base/Icon';
import { Figure } from '@/components/base/Money';
import { Text } from '@/components/base/Text';
import { Pill } from '@/components/controls/Pill';
import { Touchable } from '@/components/controls/Touchable';
import { ErrorText } from '@/components/forms/Field';
import { CashLine } from './CashLine';
import type { EntryDraft } from './use-entry-draft';
import { useRoominess } from './use-roominess';

/** A sum, or decimals left over from another currency: what is keyed in is not yet the amount. */
const needsWorking = (keyed: string, currency: Currency) =>
  hasOperator(keyed) || (keyed.includes('.') && decimalsOf(currency) === 0);

const working = (keyed: string, currency: Currency, format: Format) =>
  tokensOf(keyed)
    .map((token) => (hasOperator(token) ? token : format.typedMoney(token, currency).replace(/^\D+/, '')))
    .join(' ');

function useRateLine({ entry, staleRates }: EntryDraft): string {
  const { t } = useTranslation();
  const format = useFormat();
  const { rate, rate_to_home } = entry;
  if (!rate || !rate_to_home) return t('entry.rate.later');
  const source = rate.as_of
    ? t('common.rateAsOf', { date: format.date(rate.as_of) })
    : t(
        entry.statement_checked
          ? 'entry.rate.billed'
          : rate.source === 'cash'
            ? 'entry.rate.cash'
            : 'entry.rate.manual',
      );
  const caveat = isApproximate(entry) ? t('common.approximate') : rate.as_of && staleRates && t('entry.rate.stale');
  return [format.rate(rate_to_home, entry.currency, entry.home_currency), source, caveat].filter(Boolean).join(' · ');
}

/** A share opens its whole purchase, so the form shows more than the row that was tapped. */
function useSplitLine({ entry, months, previous, amountError }: EntryDraft): string {
  const { t } = useTranslation();
  const format = useFormat();
  if (months === 1 || amountError) return '';
  const [first, share = '0'] = shareAmounts(entry, months, previous);
  const split = { amount: format.money(share, entry.currency), months };
  return t(first === share ? 'entry.installments.whole' : 'entry.installments.wholeUneven', split);
}

function HomeAmount({ draft, onPress }: { draft: EntryDraft; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { home_amount, home_currency } = draft.entry;
  const size = useRoominess() === 'roomy' ? 'headline' : 'title';
  return (
    <Touchable
      accessibilityHint={t('entry.rate.title')}
      testID="entry-rate"
      onPress={onPress}
      className="min-h-11 max-w-full items-center justify-center"
    >
      <Figure size={size} share={1} tone={home_amount === null ? 'nearText' : 'accentText'} testID="entry-home-amount">
        {home_amount === null ? t('common.rateNeeded') : format.money(home_amount, home_currency)}
      </Figure>
      <View className="max-w-full flex-row items-center gap-1">
        <Text size="caption" tone="muted" className="shrink text-center">
          {useRateLine(draft)}
        </Text>
        <Icon name="pencil" size={12} tone="muted" />
      </View>
    </Touchable>
  );
}

interface AmountDisplayProps {
  draft: EntryDraft;
  onCurrency: () => void;
  onRate: () => void;
}

/** The amount as it is keyed in, over what that comes to in the home currency. */
export function AmountDisplay({ draft, onCurrency, onRate }: AmountDisplayProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const roomy = useRoominess() === 'roomy';
  const { entry, amountError } = draft;
  const { currency } = draft.choices;
  const keyed = tokensOf(draft.choices.keyed).join('');
  const worked = needsWorking(keyed, currency);
  const splitLine = useSplitLine(draft);
  // Nothing, or the zero that starts "0.5", is not yet a mistake.
  const mistake = /[1-9]/.test(keyed) ? amountError : null;
  const ofTrip = draft.trip && draft.wallets ? currenciesOf(draft.trip, draft.wallets) : [];
  const several = ofTrip.length > 1;
  const besideAmount = !roomy && !several;
  // On a short phone the row of currencies takes the room that is otherwise kept for a sum.
  const workingRoom = several && !roomy ? '' : 'min-h-[18px]';
  const currencyPill = (
    <Pill
      key={currency}
      selected={several}
      label={currency}
      trailingIcon="chevron-down"
      aria-label={t('entry.chosen', { field: t('common.currency'), value: format.currencyName(currency) })}
      testID="entry-currency"
      onPress={onCurrency}
    />
  );
  const pillFor = (other: Currency) =>
    other === currency ? (
      currencyPill
    ) : (
      <Pill
        key={other}
        label={other}
        aria-label={format.currencyName(other)}
        testID={`entry-currency-${other}`}
        onPress={() => draft.choose({ currency: other })}
      />
    );
  return (
    <View className="grow items-center justify-center">
      {several ? (
        <View className="flex-row flex-wrap justify-center gap-x-1.5">
          {[...new Set([...ofTrip, currency])].map(pillFor)}
        </View>
      ) : (
        roomy && currencyPill
      )}
      <View className={`max-w-full flex-row justify-end overflow-hidden ${workingRoom}`}>
        <Text
          tabular
          size="support"
          tone="muted"
          numberOfLines={1}
          ellipsizeMode="head"
          testID="entry-working"
          className="web:max-w-none web:shrink-0"
        >
          {worked ? working(keyed, currency, format) : splitLine}
        </Text>
      </View>
      <View className="flex-row items-center gap-2.5">
        <Figure
          size={roomy ? 'display' : 'hero'}
          share={besideAmount ? 0.76 : 1}
          tone={mistake ? 'danger' : keyed ? 'ink' : 'muted'}
          aria-live="polite"
          testID="entry-amount"
        >
          {worked ? format.money(entry.amount, currency) : format.typedMoney(keyed, currency)}
        </Figure>
        {besideAmount && currencyPill}
      </View>
      {mistake && <ErrorText>{format.error(mistake)}</ErrorText>}
      {currency !== entry.home_currency && (!mistake || mistake === 'home_amount_too_large') && (
        <HomeAmount draft={draft} onPress={onRate} />
      )}
      <CashLine draft={draft} />
    </View>
  );
}
