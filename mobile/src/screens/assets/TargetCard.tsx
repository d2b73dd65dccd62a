import { type AssetAccount, type AssetSnapshot, monthOf } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Icon, Text, Touchable } from '@/components';
import { useServerSupports } from '@/hooks/capabilities';
import { useFormat } from '@/i18n';
import { type Target, TargetBar, useTarget } from './TargetBar';
import { TargetSheet } from './TargetSheet';

function Progress({
  account: { currency, target_on },
  target,
  editable,
}: {
  account: AssetAccount;
  target: Target;
  editable: boolean;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const money = (amount: bigint) => ({ amount: format.money(amount, currency) });
  const debtTitle =
    target.target === 0n ? t('assets.target.payOff') : t('assets.target.payDown', money(-target.target));
  const facts = [
    target_on && t('assets.target.by', { month: format.month(monthOf(target_on)) }),
    target.perMonth !== null && t('assets.target.open', money(target.remaining)),
  ].filter(Boolean);
  return (
    <Card className="gap-1">
      <View className="flex-row items-center gap-2">
        <Icon name="flag" size={16} tone={target.state === 'reached' ? 'good' : 'accentText'} />
        <Text bold testID="target-title" className="flex-1">
          {target.repaying ? debtTitle : t('assets.target.save', money(target.target))}
        </Text>
        {editable && <Icon name="chevron-forward" size={18} tone="muted" />}
      </View>
      {facts.length > 0 && (
        <Text size="support" tone="muted">
          {facts.join(' · ')}
        </Text>
      )}
      <TargetBar target={target} />
    </Card>
  );
}

interface TargetCardProps {
  account: AssetAccount;
  history: readonly AssetSnapshot[];
  /** Whether this member may edit the account. */
  keeps: boolean;
}

/** The account's target, or for its keeper the way to set one. */
export function TargetCard({ account, history, keeps }: TargetCardProps) {
  const { t } = useTranslation();
  const target = useTarget(account);
  const editable = useServerSupports('asset_account.target_balance') && keeps && !account.archived;
  const [editing, setEditing] = useState(false);
  const edit = { testID: 'account-target', onPress: () => setEditing(true) };
  const progress = target && <Progress account={account} target={target} editable={editable} />;
  if (!editable) return progress;
  return (
    <>
      {progress ? (
        <Touchable {...edit}>{progress}</Touchable>
      ) : (
        <Button small variant="secondary" icon="flag-outline" label={t('assets.target.set')} {...edit} />
      )}
      {editing && <TargetSheet account={account} history={history} onClose={() => setEditing(false)} />}
    </>
  );
}
