import { type Currency, type Day, parseRate, type Rate, typedRateRow, unitRate } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/base/Text';
import { Button } from '@/components/controls/Button';
import { closeUnlessEdited } from '@/components/forms/discard';
import { TextField } from '@/components/forms/TextField';
import { useCommit } from '@/components/forms/use-commit';
import { Sheet } from '@/components/overlays/Sheet';
import { useRateQuestion } from '@/features/rate-check';
import { useHousehold, useRates, useRemove, useRowsById, useToday } from '@/hooks';
import { useFormat } from '@/i18n';
import { useRateSource } from './rate-source';

/** Takes back the typed rate that is in use, if that is where it came from. */
function RemoveButton({ currency, day, onDone }: { currency: Currency; day: Day; onDone: () => void }) {
  const { t } = useTranslation();
  const home = useHousehold().home_currency;
  const commit = useCommit();
  const remove = useRemove();
  const row = [...useRowsById('typed_rate').values()].find(
    (typed) =>
      typed.as_of === day && [currency, home].every((each) => [typed.currency, typed.home_currency].includes(each)),
  );
  if (!row) return null;
  const discard = async () => {
    if (await commit(() => remove([{ entity: 'typed_rate', row }]), t('rates.removed'))) onDone();
  };
  return <Button variant="danger" label={t('rates.remove')} testID="typed-rate-remove" onPress={discard} />;
}

/** Takes today's rate for the whole household, with the known one filled in. */
export function TypedRateSheet({ currency, onClose }: { currency: Currency; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const household = useHousehold();
  const today = useToday();
  const commit = useCommit();
  const isMeant = useRateQuestion();
  const sourceOf = useRateSource();
  const home = household.home_currency;
  const { book } = useRates();
  const [known] = useState(() => book.rateOn(today, currency, home));
  const unit = String(format.rateUnit(known ? unitRate(known) : '1', currency));
  const filledIn = known ? format.rateFigure(unitRate(known), currency, home) : '';
  const [text, setText] = useState(filledIn);
  const [submitted, setSubmitted] = useState(false);
  const { value, error } = parseRate(text, known ? Number(filledIn) : undefined);

  async function save() {
    if (!value) return setSubmitted(true);
    const typed: Pick<Rate, 'from' | 'to'> = { from: unit, to: value };
    if (!(await isMeant(typed, known, currency, home))) return;
    const row = typedRateRow(household, currency, today, typed);
    if (await commit([{ entity: 'typed_rate', row }], t('rates.saved'))) onClose();
  }

  return (
    <Sheet
      title={t('rates.today', { currency })}
      onClose={closeUnlessEdited(text !== filledIn, onClose)}
      footer={
        <>
          <Button label={t('common.save')} testID="typed-rate-save" onPress={save} />
          {known?.source === 'typed' && <RemoveButton currency={currency} day={known.as_of} onDone={onClose} />}
        </>
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        inputMode="decimal"
        label={t('entry.rate.perUnit', { amount: format.typedMoney(unit, currency) })}
        leading={<Text tone="muted">{format.symbol(home)}</Text>}
        hint={known ? sourceOf(known) : undefined}
        error={submitted && error ? format.error(error) : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
        testID="typed-rate"
      />
      <Text size="support" tone="muted">
        {t('rates.serves')}
      </Text>
    </Sheet>
  );
}
