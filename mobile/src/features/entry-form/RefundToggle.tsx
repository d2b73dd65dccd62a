import { type EntryKind, isRefund } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/controls/Pill';
import type { EntryDraft } from './use-entry-draft';

export function RefundToggle({ draft, otherwise }: { draft: EntryDraft; otherwise: EntryKind }) {
  const { t } = useTranslation();
  const refund = isRefund(draft.entry);
  return (
    <Pill
      role="checkbox"
      aria-checked={refund}
      selected={refund}
      icon={refund ? 'checkmark' : undefined}
      label={t(draft.trip ? 'travel.quickAdd.refund' : 'common.refund')}
      testID="entry-refund"
      onPress={() => draft.choose({ type: refund ? otherwise : 'refund' })}
    />
  );
}
