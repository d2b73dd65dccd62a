import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { SettingsRow, toast } from '@/components';
import { useAttempt } from '@/features/account';
import { useMembersById, useReadAllEntries, useRowsById, useToday } from '@/hooks';
import { useFormat } from '@/i18n';
import type { Language } from '@/i18n/languages';
import type { FileKind } from '@/services/device/file-kinds';
import { shareFile } from '@/services/device/share';
import * as files from './export/files';

const ROWS = {
  csv: { icon: 'download-outline', label: 'settings.export.title', testID: 'settings-export' },
  xlsx: { icon: 'grid-outline', label: 'settings.export.xlsx', testID: 'settings-export-xlsx' },
} as const;

export function ExportRow({ kind }: { kind: FileKind }) {
  const { t, i18n } = useTranslation();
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
      const table = files.ledgerTable(entries, names, i18n.language as Language, format);
      await shareFile(`family-ledger-${today}`, kind, await files[kind](table));
    },
  });
  const { label, ...row } = ROWS[kind];
  return (
    <SettingsRow
      {...row}
      label={t(label)}
      value={isPending ? t('settings.export.working') : undefined}
      onPress={() => void (isPending || attempt(run()))}
    />
  );
}
