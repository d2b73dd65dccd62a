import { ASSET_KINDS, historiesOf, kindWith, madeOn, snapshotRow } from '@family-ledger/core';
import { Fragment, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import {
  Button,
  DatePicker,
  EmptyState,
  Header,
  PickerField,
  RowGroup,
  Screen,
  SectionTitle,
  useCommit,
  useDiscardGuard,
} from '@/components';
import { useAccounts, useSnapshots, useToday, type Written } from '@/hooks';
import { useFormat } from '@/i18n';
import { BalanceField } from './BalanceField';
import { readBalance, type TypedBalance } from './typed-balance';

/** Every open account's balance in one pass, saved as one change. An empty field leaves its account as it is. */
export function BalancesScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const commit = useCommit();
  const histories = historiesOf(useSnapshots());
  const [day, setDay] = useState(today);
  const [typed, setTyped] = useState<Record<string, TypedBalance>>({});
  const [showsErrors, setShowsErrors] = useState(false);
  const inputs = useRef(new Map<string, TextInput | null>());

  // An account that a partner archives meanwhile keeps its field, if something is typed in it.
  const listed = useAccounts()
    .filter((account) => !account.archived || typed[account.id]?.text)
    .sort((a, b) => format.compareNames(a.name, b.name));
  const groups = ASSET_KINDS.map((kind) => ({
    kind,
    accounts: listed.filter((account) => kindWith(account, histories.get(account.id)?.[0] ?? null) === kind),
  })).filter(({ accounts }) => accounts.length > 0);
  const order = groups.flatMap(({ accounts }) => accounts.map(({ id }) => id));
  const filled = order.flatMap((id) => (readBalance(typed[id]) && typed[id]) || []);
  const leave = useDiscardGuard(filled.length > 0);

  const focus = (id: string | undefined) => (id ? inputs.current.get(id)?.focus() : Keyboard.dismiss());
  async function save() {
    const unreadable = filled.find((one) => readBalance(one)?.error);
    setShowsErrors(unreadable !== undefined);
    if (unreadable) return focus(unreadable.account.id);
    const rows = filled.map((one): Written => ({
      entity: 'asset_snapshot',
      row: snapshotRow(one.account, day, readBalance(one)?.value ?? ''),
    }));
    if (await commit(madeOn(rows, []))) leave();
  }

  const header = <Header back title={t('assets.all.title')} />;
  if (order.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon="wallet" message={t('assets.empty')} />
      </Screen>
    );
  }
  const label = filled.length > 0 ? t('assets.all.save', { count: filled.length }) : t('assets.all.nothing');
  return (
    <Screen
      header={header}
      footer={<Button label={label} disabled={filled.length === 0} testID="balances-save" onPress={save} />}
    >
      <PickerField
        label={t('common.date')}
        value={format.relativeDate(day)}
        hint={t('assets.all.hint')}
        testID="balances-date"
        picker={(sheet) => <DatePicker {...sheet} today={today} max={today} value={day} onPick={setDay} />}
      />
      {groups.map(({ kind, accounts }) => (
        <Fragment key={kind}>
          <SectionTitle title={t(`assets.groups.${kind}`)} />
          <RowGroup>
            {accounts.map((account) => (
              <BalanceField
                key={account.id}
                ref={(input) => void inputs.current.set(account.id, input)}
                account={account}
                history={histories.get(account.id) ?? []}
                day={day}
                typed={typed[account.id]}
                showsError={showsErrors}
                onChange={(next) => setTyped((all) => ({ ...all, [account.id]: next }))}
                onSubmit={() => focus(order[order.indexOf(account.id) + 1])}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
