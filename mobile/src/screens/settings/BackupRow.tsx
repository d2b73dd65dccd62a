import { daysBetween } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components';
import { useToday } from '@/hooks';
import { useBackupStatus } from '@/hooks/upkeep';
import { useFormat } from '@/i18n';
import { wallTimeAt } from '@/services/clock/wall-clock';

const OVERDUE_AFTER_DAYS = 2;

/** For the owner. It keeps its place while the answer is on its way, so that the rows below do not move. */
export function BackupRow() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { data, isError } = useBackupStatus();
  const day = data?.last_backup_at && wallTimeAt(new Date(data.last_backup_at)).day;

  function value(): string | undefined {
    if (day) return format.relativeDate(day);
    if (data) return t('settings.backup.none');
    return isError ? t('settings.backup.unknown') : undefined;
  }
  function warning(): string | undefined {
    if (data?.automatic === false) return t('settings.backup.off');
    return day && daysBetween(day, today) > OVERDUE_AFTER_DAYS ? t('settings.backup.overdue') : undefined;
  }

  return (
    <SettingsRow
      icon="server-outline"
      label={t('settings.backup.title')}
      detail={warning()}
      value={value()}
      testID="settings-backup"
    />
  );
}
