import { type AssetAccount, type AssetSnapshot, snapshotRow, toMinor } from '@family-ledger/core';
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

  async function archive({ balance, as_of }: AssetSnapshot) {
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
    // A member in a later time zone may already have recorded tomorrow's balance.
    const zero = snapshotRow(account, as_of > today ? as_of : today, '0');
    const closing: Written[] = closes ? [{ entity: 'asset_snapshot', row: zero }] : [];
    await commit([setTo(true), ...closing], t('assets.archive.done'));
  }

  async function discard() {
    if (await commit(() => remove([{ entity: 'asset_account', row: account }]), t('assets.deleted')))
      navigation.goBack();
  }

  if (account.archived) {
    const restore = () => commit([setTo(false)]);
    return <Button variant="secondary" label={t('common.restore')} testID="account-restore" onPress={restore} />;
  }
  return latest ? (
    <Button variant="secondary" label={t('common.archive')} testID="account-archive" onPress={() => archive(latest)} />
  ) : (
    <Button variant="danger" label={t('common.delete')} testID="account-delete" onPress={discard} />
  );
}
