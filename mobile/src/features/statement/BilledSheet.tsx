import { billedFarOff, checkedAgainstStatement, fitsLedger, parseAmount, type Transaction } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/i18n';
import { Text } from '@/components/base/Text';
import { Button } from '@/components/controls/Button';
import { AmountField } from '@/components/forms/AmountField';
import { closeUnlessEdited } from '@/components/forms/discard';
import { Sheet } from '@/components/overlays/Sheet';
import { useStatementChecks } from './checks';
import { differenceText } from './difference-text';
import { StatementRow } from './StatementRow';

interface BilledSheetProps {
  entry: Transaction;
  /** The card that billed it, for an entry that was logged as cash. */
  cardId?: string | null;
  onClose: () => void;
  onSaved?: () => void;
}

/** Asks what the statement billed for a whole entry. */
export function BilledSheet({ entry, cardId, onClose, onSaved = onClose }: BilledSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { check } = useStatementChecks();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);

  const billed = parseAmount(typed, entry.home_currency, 'budget');
  const checked = billed.value ? checkedAgainstStatement(entry, billed.value) : null;
  const problem = billed.error ?? (checked && !fitsLedger(checked) ? 'home_amount_too_large' : null);
  const farOff = checked !== null && billedFarOff(checked);

  async function save() {
    setTried(true);
    if (billed.value && !problem && (await check(entry, billed.value, cardId))) onSaved();
  }

  return (
    <Sheet
      title={t('travel.statement.billedTitle')}
      onClose={closeUnlessEdited(typed !== '', onClose)}
      footer={
        <Button label={t(farOff ? 'travel.statement.saveAnyway' : 'common.save')} testID="billed-save" onPress={save} />
      }
    >
      <StatementRow entry={entry} onPress={null} />
      <AmountField
        autoFocus
        hideLabel
        label={t('travel.statement.billedTitle')}
        hint={t(entry.installment_id ? 'travel.statement.billedWhole' : 'travel.statement.billedAbout')}
        currency={entry.home_currency}
        value={typed}
        error={tried && problem ? format.error(problem) : undefined}
        testID="billed-amount"
        onChangeText={setTyped}
        onSubmitEditing={farOff ? undefined : save}
      />
      <View aria-live="polite" className="min-h-10">
        <Text bold tabular tone={farOff ? 'nearText' : 'accentText'} testID="billed-difference" className="text-center">
          {checked && differenceText(checked, t, format)}
        </Text>
        {farOff && (
          <Text size="support" tone="nearText" testID="billed-warning" className="text-center">
            {t('travel.statement.farOff')}
          </Text>
        )}
      </View>
    </Sheet>
  );
}
