import {
  isRateFigure,
  manualRate,
  parseAmount,
  type Parsed,
  parseRate,
  priceAt,
  type Rate,
  type Transaction,
} from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { Text } from '@/components/base/Text';
import { Button } from '@/components/controls/Button';
import { closeUnlessEdited } from '@/components/forms/discard';
import { TextField } from '@/components/forms/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import { useRateQuestion } from '@/features/rate-check';
import { sameRate } from './draft';
import type { EntryDraft } from './use-entry-draft';

interface Typed {
  field: 'rate' | 'home';
  text: string;
}

function readTyped({ field, text }: Typed, unit: string, entry: Transaction): Parsed<Rate> {
  const { amount, home_currency, rate_to_home } = entry;
  const known = rate_to_home === null ? undefined : Number(rate_to_home) * Number(unit);
  const { value, error } = field === 'rate' ? parseRate(text, known) : parseAmount(text, home_currency, 'budget');
  return error ? { error } : { value: manualRate(field === 'rate' ? unit : amount, value) };
}

/** Sets an entry's rate by hand, from either the rate or the home amount. Each field follows the other. */
export function RateSheet({ draft, onClose }: { draft: EntryDraft; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isMeant = useRateQuestion();
  const { entry, suggested } = draft;
  const { currency, home_currency: home } = entry;
  const [typed, setTyped] = useState<Typed | null>(null);
  const [submitted, setSubmitted] = useState(false);
  const unitAt = (rateToHome: string | null) => String(format.rateUnit(rateToHome ?? '1', currency));
  const [typedUnit, setTypedUnit] = useState('1');

  const read = typed && readTyped(typed, typedUnit, entry);
  const { rate_to_home, home_amount } = read ? priceAt(entry, home, read.value ?? null) : entry;
  const unit = typed?.field === 'rate' ? typedUnit : unitAt(rate_to_home ?? entry.rate_to_home);
  const pick = (rate: Rate | null) => {
    draft.choose({ rate: { currency, home, rate } });
    onClose();
  };
  async function submit() {
    if (!read) onClose();
    else if (!read.value) setSubmitted(true);
    else if (await isMeant(read.value, suggested, currency, home)) pick(read.value);
  }
  const fieldProps = (field: Typed['field'], shown: string | null) => ({
    value: typed?.field === field ? typed.text : (shown ?? ''),
    error: submitted && typed?.field === field && read?.error ? format.error(read.error) : undefined,
    inputMode: 'decimal' as const,
    selectTextOnFocus: true,
    leading: <Text tone="muted">{format.symbol(home)}</Text>,
    onSubmitEditing: submit,
    onChangeText(text: string) {
      setTypedUnit(unit);
      setTyped({ field, text });
    },
  });

  return (
    <Sheet
      title={t('entry.rate.title')}
      onClose={closeUnlessEdited(typed !== null, onClose)}
      footer={<Button label={t('common.done')} testID="rate-done" onPress={submit} />}
    >
      {entry.statement_checked && (
        <Text size="support" tone="nearText">
          {t('entry.rate.undoesCheck')}
        </Text>
      )}
      <TextField
        label={t('entry.rate.perUnit', { amount: format.typedMoney(unit, currency) })}
        testID="rate-figure"
        {...fieldProps('rate', rate_to_home && format.rateFigure(rate_to_home, currency, home))}
      />
      {isRateFigure(entry.amount) && (
        <TextField
          label={t('entry.rate.homeAmount', { currency: home })}
          testID="rate-home-amount"
          {...fieldProps('home', home_amount && format.amount(home_amount, home))}
        />
      )}
      {suggested && !sameRate(suggested, entry.rate) && (
        <Button
          variant="quiet"
          label={
            suggested.as_of ? t('entry.rate.useDay', { date: format.date(suggested.as_of) }) : t('entry.rate.useCash')
          }
          testID="rate-reset"
          onPress={() => pick(null)}
        />
      )}
    </Sheet>
  );
}
