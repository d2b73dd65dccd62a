import {
  type AssetAccount,
  AssetSnapshot,
  debtOf,
  isInDebt,
  madeOn,
  snapshotRow,
  typedSign,
} from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  closeUnlessEdited,
  DatePicker,
  FormAmountField,
  PickerField,
  Segmented,
  Sheet,
  useCommit,
  useEntityForm,
  useField,
} from '@/components';
import { useNow, useRemove, useToday, type Written } from '@/hooks';
import { useFormat } from '@/i18n';

interface BalanceSheetProps {
  account: AssetAccount;
  history: readonly AssetSnapshot[];
  /** The balance to correct. Without one, a new balance is recorded. */
  snapshot?: AssetSnapshot;
  onClose: () => void;
}

const written = (row: AssetSnapshot): Written => ({ entity: 'asset_snapshot', row });
const unsigned = (row: AssetSnapshot): AssetSnapshot => ({ ...row, balance: row.balance.replace('-', '') });

/** A debt is typed as the amount owed, the way a statement gives it, and stays a debt until the member says otherwise, or types a sign. */
export function BalanceSheet({ history, onClose, ...shown }: BalanceSheetProps) {
  // What is typed stays in the currency, and stays a correction of the figure, that the sheet opened with.
  const [{ account, snapshot }] = useState(shown);
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const now = useNow();
  const commit = useCommit();
  const remove = useRemove();
  const past = snapshot ? history.filter(({ as_of }) => as_of <= snapshot.as_of) : history;
  const [debt] = useState(() => isInDebt(past, account));
  const [owed, setOwed] = useState(debt);
  const { control, handleSubmit, formState } = useEntityForm(
    AssetSnapshot,
    snapshot ? unsigned(snapshot) : { ...snapshotRow(account, today, ''), updated_at: now() },
  );
  const day = useField({ control, name: 'as_of' });
  const replaced = history.find(({ id, as_of }) => as_of === day.value && id !== snapshot?.id);
  const [latest] = history;
  const money = ({ balance }: AssetSnapshot) => format.money(balance, account.currency);
  const signHint = debt ? undefined : t('assets.overdrawnHint');

  const save = handleSubmit(async ({ as_of, balance }) => {
    const row = snapshotRow(account, as_of, owed ? debtOf(balance, account.currency) : balance);
    // A balance's id comes from its day, so moving it to another day leaves a row to delete.
    const moved = snapshot && snapshot.id !== row.id ? [{ ...snapshot, deleted_at: now() }] : [];
    if (await commit(madeOn([...moved, row].map(written), snapshot ? [written(snapshot)] : []))) onClose();
  });
  const discard = async (row: AssetSnapshot) => {
    if (await commit(() => remove([written(row)]), t('assets.balanceDeleted'))) onClose();
  };

  return (
    <Sheet
      title={t(snapshot ? 'assets.correct' : 'assets.update')}
      onClose={closeUnlessEdited(formState.isDirty || owed !== debt, onClose)}
      footer={
        <>
          <Button label={t('common.save')} testID="balance-save" onPress={save} />
          {snapshot && (
            <Button
              variant="danger"
              label={t('common.delete')}
              testID="balance-delete"
              onPress={() => discard(snapshot)}
            />
          )}
        </>
      }
    >
      {debt && (
        <Segmented
          label={t('assets.balance')}
          options={[
            { value: true, label: t('assets.debt'), testID: 'balance-owed' },
            { value: false, label: t('assets.credit'), testID: 'balance-held' },
          ]}
          value={owed}
          onChange={setOwed}
        />
      )}
      <FormAmountField
        autoFocus={!snapshot}
        control={control}
        name="balance"
        kind="balance"
        currency={account.currency}
        label={t(owed ? 'assets.owed' : 'assets.balance')}
        hint={
          latest && !snapshot
            ? t('assets.lastBalance', {
                amount: money(owed ? unsigned(latest) : latest),
                date: format.date(latest.as_of),
              })
            : signHint
        }
        testID="balance-amount"
        onTyped={(text) => debt && setOwed((was) => (typedSign(text) ? typedSign(text) === '-' : was))}
        onSubmitEditing={save}
      />
      <PickerField
        label={t('common.date')}
        value={format.relativeDate(day.value)}
        hint={replaced && t('assets.replaces', { amount: money(replaced) })}
        error={day.error}
        testID="balance-date"
        picker={(sheet) => <DatePicker {...sheet} today={today} max={today} value={day.value} onPick={day.onChange} />}
      />
    </Sheet>
  );
}
