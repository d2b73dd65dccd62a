import { AssetAccount, type AssetSnapshot, debtOf, isInDebt, lastDay, monthOf, toMinor } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  closeUnlessEdited,
  FormAmountField,
  MonthPicker,
  PickerField,
  Sheet,
  useCommit,
  useEntityForm,
  useField,
} from '@/components';
import { useToday } from '@/hooks';
import { useFormat } from '@/i18n';

interface TargetSheetProps {
  account: AssetAccount;
  history: readonly AssetSnapshot[];
  onClose: () => void;
}

type TargetFields = Pick<AssetAccount, 'target_balance' | 'target_on'>;

/** A debt's target is typed as what should still be owed. */
export function TargetSheet({ account, history, onClose }: TargetSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const commit = useCommit();
  const [opened] = useState(account);
  const { currency, target_balance: saved } = opened;
  const [owed] = useState(() => (saved === null ? isInDebt(history, opened) : toMinor(saved, currency) <= 0n));
  const { control, handleSubmit, formState, setError } = useEntityForm(AssetAccount, {
    ...opened,
    target_balance: saved?.replace('-', '') ?? (owed ? '0' : ''),
  });
  const date = useField({ control, name: 'target_on' });

  async function write(fields: TargetFields, message?: string) {
    if (await commit([{ entity: 'asset_account', row: { ...opened, ...fields }, opened }], message)) onClose();
  }
  const save = handleSubmit(async ({ target_balance, target_on }) => {
    const typed = target_balance ?? '0';
    if (!owed && toMinor(typed, currency) <= 0n) {
      return setError('target_balance', { type: 'text', message: t('assets.target.aboveZero') });
    }
    await write({ target_balance: owed ? debtOf(typed, currency) : typed, target_on });
  });
  const remove = () => write({ target_balance: null, target_on: null }, t('assets.target.removed'));

  return (
    <Sheet
      title={t('assets.target.title')}
      onClose={closeUnlessEdited(formState.isDirty, onClose)}
      footer={
        <>
          <Button label={t('common.save')} testID="target-save" onPress={save} />
          {saved !== null && (
            <Button variant="danger" label={t('assets.target.remove')} testID="target-remove" onPress={remove} />
          )}
        </>
      }
    >
      <FormAmountField
        autoFocus={saved === null && !owed}
        control={control}
        name="target_balance"
        kind="balance"
        allowNegative={false}
        currency={currency}
        label={t(owed ? 'assets.target.owed' : 'assets.target.amount')}
        hint={owed ? t('assets.target.owedHint') : undefined}
        testID="target-amount"
        onSubmitEditing={save}
      />
      <PickerField
        label={t('assets.target.date')}
        value={date.value ? format.month(monthOf(date.value)) : undefined}
        placeholder={t('assets.target.noDate')}
        hint={t(date.value && date.value < today ? 'assets.target.pastHint' : 'assets.target.dateHint')}
        testID="target-date"
        picker={(sheet) => (
          <MonthPicker
            {...sheet}
            near={monthOf(today)}
            value={date.value ? monthOf(date.value) : undefined}
            onPick={(month) => date.onChange(lastDay(month))}
            footer={
              <Button
                variant="secondary"
                label={t('assets.target.noDate')}
                onPress={() => {
                  date.onChange(null);
                  sheet.onClose();
                }}
              />
            }
          />
        )}
      />
    </Sheet>
  );
}
