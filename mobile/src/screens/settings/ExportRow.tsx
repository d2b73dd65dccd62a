import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { SettingsRow, toast } from '@/components';
import { useAttempt } from '@/features/account';
import { useMembersById, useReadAllEntries, useRowsById, useToday } from '@/hooks';
import { useFormat } from '@/i18n';
import { shareCsv } from '@/services/device/share';
import { ledgerCsv } from './ledger-csv';

export function ExportRow() {
  const { t } = useTranslation();
  const format = useFormat();
  const attempt = useAttempt();
  const today = useToday();
  const readAll = useReadAllEntries();
  const names = {
    members: useMembersById(),
    categories: useRowsById('category'),
    cards: useRowsById('card'),
    trips: useRowsById('trip'),
  };
  const { mutateAsync: run, isPending } = useMutation({
    async mutationFn() {
      const entries = await readAll();
      if (entries.length === 0) return toast(t('settings.export.empty'), { kind: 'error' });
      await shareCsv(`family-ledger-${today}.csv`, ledgerCsv(entries, names, t, format));
    },
  });
  return (
    <SettingsRow
      icon="download-outline"
      label={t('settings.export.title')}
      value={isPending ? t('settings.export.working') : undefined}
      testID="settings-export"
      onPress={() => void (isPending || attempt(run()))}
    />
  );
}
