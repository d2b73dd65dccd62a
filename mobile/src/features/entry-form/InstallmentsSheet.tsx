import { MAX_INSTALLMENT_MONTHS, monthsLater, shareAmounts } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/i18n';
import { Text } from '@/components/base/Text';
import { Button } from '@/components/controls/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { ChoiceGrid } from '@/components/pickers/GridPicker';
import type { EntryDraft } from './use-entry-draft';

const CELLS = Array.from({ length: MAX_INSTALLMENT_MONTHS }, (_, index) => index + 1).map((value) => ({
  value,
  label: String(value),
  testID: `number-${value}`,
}));

function useSharesText({ entry, months, previous, problem, amountError }: EntryDraft): string {
  const { t } = useTranslation();
  const format = useFormat();
  if (months === 1) return t('entry.installments.paidAtOnce');
  if (amountError) return t('entry.installments.months', { count: months });
  if (problem === 'share_too_small') return format.error(problem);
  const [first = '', amount = ''] = shareAmounts(entry, months, previous).map((share) =>
    format.money(share, entry.currency),
  );
  return first === amount
    ? t('entry.installments.even', { amount })
    : t('entry.installments.uneven', { first, amount });
}

/** Stays open while months are tried, showing what each would cost. */
export function InstallmentsSheet({ draft, onClose }: { draft: EntryDraft; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { months, choices } = draft;
  const preview = (
    <View aria-live="polite" className="min-h-16 justify-center rounded-tile bg-page px-4 py-2">
      <Text bold tone={draft.problem === 'share_too_small' ? 'danger' : 'ink'} testID="installments-preview">
        {useSharesText(draft)}
      </Text>
      <Text size="support" tone="muted">
        {format.dateRange(choices.day, monthsLater(choices.day, months - 1))}
      </Text>
    </View>
  );
  return (
    <Sheet
      title={t('entry.installments.title')}
      onClose={onClose}
      top={preview}
      footer={<Button label={t('common.done')} testID="installments-done" onPress={onClose} />}
    >
      <ChoiceGrid
        label={t('entry.installments.title')}
        cells={CELLS}
        columns={6}
        value={months}
        onPick={(count) => draft.choose({ months: count })}
      />
    </Sheet>
  );
}
