import { LATEST_START_DAY, periodOf, periodRange } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceGrid, SettingsRow, Sheet, Text, toast } from '@/components';
import { RequestErrorText } from '@/features/account';
import { useStartDay, useToday, useUpdateHousehold } from '@/hooks';
import { useFormat } from '@/i18n';

const DAYS = Array.from({ length: LATEST_START_DAY }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
  testID: `start-day-${index + 1}`,
}));

/** Shows what this month would become before anything changes. */
function StartDaySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const update = useUpdateHousehold();
  const saved = useStartDay();
  const [day, setDay] = useState(saved);
  const month = periodOf(useToday(), day);
  const { from, to } = periodRange(month, day);
  const done = () => {
    toast(t('settings.startDay.changed', { day: format.dayOfMonth(day) }));
    onClose();
  };
  const save = () => (day === saved ? onClose() : update.mutate({ month_start_day: day }, { onSuccess: done }));
  return (
    <Sheet
      title={t('settings.startDay.title')}
      onClose={onClose}
      footer={
        <>
          <Text bold aria-live="polite" testID="start-day-preview" className="text-center">
            {t('settings.startDay.preview', { month: format.monthName(month), range: format.monthDayRange(from, to) })}
          </Text>
          <RequestErrorText error={update.error} />
          <Button label={t('common.save')} busy={update.isPending} testID="start-day-save" onPress={save} />
        </>
      }
    >
      <Text size="support" tone="muted">
        {t('settings.startDay.about')}
      </Text>
      <ChoiceGrid label={t('settings.startDay.title')} cells={DAYS} columns={7} value={day} onPick={setDay} />
    </Sheet>
  );
}

export function StartDayRow({ editable }: { editable: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const startDay = useStartDay();
  const [open, setOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon="calendar-outline"
        label={t('settings.startDay.title')}
        value={format.dayOfMonth(startDay)}
        testID="settings-start-day"
        onPress={editable ? () => setOpen(true) : undefined}
      />
      {open && <StartDaySheet onClose={() => setOpen(false)} />}
    </>
  );
}
