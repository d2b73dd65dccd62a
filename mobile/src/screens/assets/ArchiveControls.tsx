import { type AssetAccount, type AssetSnapshot, closingRow, reopeningRow, toMinor } from '@family-ledger/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, choose, useCommit } from '@/components';
import { useRemove, useToday, type Written } from '@/hooks';
import { useFormat } from '@/i18n';

interface ArchiveControlsProps {
  account: AssetAccount;
  /** Newest first. */
  history: readonly AssetSnapshot[];
}

/** An account with a history is archived, so that past months keep their net worth. One with none can be deleted. */
export function ArchiveControls({ account, history: [latest] }: ArchiveControlsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const commit = useCommit();
  const remove = useRemove();
  const setTo = (archived: boolean): Written => ({
    entity: 'asset_account',
    row: { ...account, archived },
    opened: account,
  });

  async function archive(last: AssetSnapshot) {
    const { balance } = last;
    const closes =
      toMinor(balance, account.currency) !== 0n &&
      (await choose({
        title: t('assets.archive.title'),
        message: t('assets.archive.message', { amount: format.money(balance, account.currency) }),
        options: [
          { label: t('assets.archive.close'), value: true, testID: 'archive-close' },
          { label: t('assets.archive.keep'), value: false, variant: 'secondary', testID: 'archive-keep' },
        ],
      }));
    if (closes === null) return;
    const closing: Written[] = closes ? [{ entity: 'asset_snapshot', row: closingRow(account, last, today) }] : [];
    await commit([setTo(true), ...closing], t('assets.archive.done'));
  }

  async function restore() {
    const row = latest && reopeningRow(account, latest, today);
    if (!row) return commit([setTo(false)]);
    const amount = format.money(row.balance, account.currency);
    // After the day of closing, the old balance may no longer be true.
    const keeps =
      row.id === latest.id ||
      (await choose({
        title: t('assets.restore.title'),
        message: t('assets.restore.message', { amount, date: format.date(latest.as_of) }),
        options: [
          { label: t('assets.restore.keep'), value: true, testID: 'restore-keep' },
          { label: t('assets.restore.empty'), value: false, variant: 'secondary', testID: 'restore-empty' },
        ],
      }));
    if (keeps === null) return false;
    return commit(keeps ? [setTo(false), { entity: 'asset_snapshot', row }] : [setTo(false)]);
  }

  async function discard() {
    if (await commit(() => remove([{ entity: 'asset_account', row: account }]), t('assets.deleted')))
      navigation.goBack();
  }

  if (account.archived) {
    return <Button variant="secondary" label={t('common.restore')} testID="account-restore" onPress={restore} />;
  }
  return latest ? (
    <Button variant="secondary" label={t('common.archive')} testID="account-archive" onPress={() => archive(latest)} />
  ) : (
    <Button variant="danger" label={t('common.delete')} testID="account-delete" onPress={discard} />
  );
}
