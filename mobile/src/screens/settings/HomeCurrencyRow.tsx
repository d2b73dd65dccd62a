import type { Currency } from '@family-ledger/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button, CurrencySheet, ErrorText, Icon, Money, SettingsRow, Sheet, Text, toast } from '@/components';
import { RequestErrorText } from '@/features/account';
import { WorkBar } from '@/features/long-work';
import { useHomeCurrency, useUpdateHousehold } from '@/hooks';
import { useServerSupports } from '@/hooks/capabilities';
import { useRestatingPreview } from '@/hooks/restating';
import { useFormat } from '@/i18n';
import { useColors } from '@/theme';

const FIGURES = ['thisMonth', 'lastMonth', 'budget'] as const;

function Preview({ from, to }: { from: Currency; to: Currency }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { muted } = useColors();
  const { before, after, error } = useRestatingPreview(to);
  if (error) return <ErrorText>{format.error(error)}</ErrorText>;
  return (
    <View className="gap-3 rounded-tile bg-page p-4">
      {FIGURES.filter((figure) => figure !== 'budget' || before?.budget).map((figure) => (
        <View key={figure} className="gap-0.5">
          <Text size="caption" tone="muted">
            {t(`settings.homeCurrency.${figure}`)}
          </Text>
          <View className="min-h-6 flex-row items-center gap-2">
            {before && <Money amount={before[figure]} currency={from} tone="muted" bold={false} />}
            <Icon name="arrow-forward" size={14} tone="muted" />
            {after ? (
              <Money amount={after[figure]} currency={to} testID={`restated-${figure}`} />
            ) : (
              <ActivityIndicator color={muted} aria-label={t('common.loading')} />
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

function ChangeSheet({ to, onClose }: { to: Currency; onClose: () => void }) {
  const { t } = useTranslation();
  const from = useHomeCurrency();
  const update = useUpdateHousehold();
  const tellsProgress = useServerSupports('upkeep');
  // The ledger says when it is done, since the request's own answer may be lost with the connection.
  useEffect(() => {
    if (from !== to) return;
    onClose();
    toast(t('settings.homeCurrency.changed'));
  }, [from, to, onClose, t]);
  const footer = (
    <>
      <RequestErrorText error={update.error} />
      {update.isPending && tellsProgress && <WorkBar label={t('settings.homeCurrency.changing')} />}
      <Button
        label={t('settings.homeCurrency.confirm', { currency: to })}
        busy={update.isPending}
        testID="home-currency-confirm"
        onPress={() => update.mutate({ home_currency: to })}
      />
    </>
  );
  return (
    <Sheet title={t('settings.homeCurrency.previewTitle')} onClose={onClose} footer={footer}>
      <Preview from={from} to={to} />
      <Text size="support" tone="muted">
        {t('settings.homeCurrency.body')}
      </Text>
    </Sheet>
  );
}

export function HomeCurrencyRow({ editable }: { editable: boolean }) {
  const { t } = useTranslation();
  const home = useHomeCurrency();
  const [picking, setPicking] = useState(false);
  const [picked, setPicked] = useState<Currency | null>(null);
  const label = t('settings.homeCurrency.title');
  return (
    <>
      <SettingsRow
        icon="cash-outline"
        label={label}
        value={home}
        testID="settings-home-currency"
        onPress={editable ? () => setPicking(true) : undefined}
      />
      {picking && (
        <CurrencySheet
          title={label}
          value={home}
          onPick={(currency) => setPicked(currency === home ? null : currency)}
          onClose={() => setPicking(false)}
        />
      )}
      {picked && <ChangeSheet to={picked} onClose={() => setPicked(null)} />}
    </>
  );
}
