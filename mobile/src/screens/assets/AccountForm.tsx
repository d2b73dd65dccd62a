import { type AssetAccount, type AssetKind, debtOf, kindWith, OpeningAccount, snapshotRow } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormAmountField,
  FormTextField,
  Header,
  Screen,
  useCommit,
  useDiscardGuard,
  useEntityForm,
} from '@/components';
import { OldRatePrompt } from '@/features/rates';
import { useHomeCurrency, useMe, useNewRow, useSave, useSnapshots, useToday, type Written } from '@/hooks';
import { useMayEdit } from '@/hooks/keeper';
import { CurrencyField, KindField, OwnerField } from './account-fields';

interface AccountFormProps {
  account: AssetAccount | undefined;
  /** The kind that the list behind is filtered by, which a new account starts as. */
  kind: AssetKind | undefined;
}

/** A new account can be given its first balance at once. */
export function AccountForm({ account, kind }: AccountFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const commit = useCommit();
  const write = useSave();
  const mayEdit = useMayEdit();
  const newRow = useNewRow();
  const usual = { kind: kind ?? 'savings', owner_id: useMe().id, currency: useHomeCurrency() };
  const { control, handleSubmit, formState, watch, opened } = useEntityForm(
    OpeningAccount,
    account ?? { ...newRow(), ...usual },
  );
  const leave = useDiscardGuard(formState.isDirty);
  const hasBalances = useSnapshots().some(({ account_id }) => account_id === account?.id);
  const fixed = hasBalances || account?.target_balance ? account?.currency : undefined;
  const isLoan = watch('kind') === 'loan';

  const save = handleSubmit(async ({ balance: typed, ...fields }) => {
    const row = { ...fields, currency: fixed ?? fields.currency };
    const balance = typed !== null && row.kind === 'loan' ? debtOf(typed, row.currency) : typed;
    const first = balance === null ? null : snapshotRow(row, today, balance);
    const opening: Written[] = first ? [{ entity: 'asset_snapshot', row: first }] : [];
    const saved: Written = { entity: 'asset_account', row, opened };
    // Whoever hands an account to another member can no longer change it, so their Undo would be refused.
    const undoable = mayEdit(saved);
    const listedAs = kindWith(row, first);
    const elsewhere = kind !== undefined && listedAs !== kind;
    const where = elsewhere ? t('common.listedUnder', { place: t(`assets.groups.${listedAs}`) }) : undefined;
    if (await commit(() => write([saved, ...opening]).then((undo) => (undoable ? undo : undefined)), { where }))
      leave();
  });

  return (
    <Screen
      header={<Header back title={t(account ? 'assets.edit' : 'assets.add')} />}
      footer={<Button label={t('common.save')} testID="account-save" onPress={save} />}
    >
      <FormTextField
        autoFocus={!account}
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('assets.nameExample')}
        testID="account-name"
      />
      <KindField control={control} />
      {!account && (
        <FormAmountField
          control={control}
          name="balance"
          kind="balance"
          whenEmpty={null}
          currency={watch('currency')}
          label={t(isLoan ? 'assets.openingDebt' : 'assets.openingBalance')}
          hint={isLoan ? undefined : t('assets.overdrawnHint')}
          testID="account-opening-balance"
        />
      )}
      <CurrencyField control={control} fixed={fixed} />
      {!account && <OldRatePrompt currency={watch('currency')} />}
      <OwnerField control={control} />
    </Screen>
  );
}
