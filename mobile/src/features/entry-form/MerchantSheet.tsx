import { fitMerchant, type Merchant, MERCHANT_LIMIT, merchantKey, merchantSearch } from '@family-ledger/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHabitEntries, useRowsById } from '@/hooks';
import { useFormat } from '@/i18n';
import { CategoryDisc } from '@/components/base/CategoryDisc';
import { Button, IconButton } from '@/components/controls/Button';
import { TextField } from '@/components/forms/TextField';
import { SettingsRow } from '@/components/layout/SettingsRow';
import { Sheet } from '@/components/overlays/Sheet';
import type { EntryDraft } from './use-entry-draft';
import { useChooseMerchant, useMerchants } from './use-merchants';

const MOST_SUGGESTED = 8;

function Suggestion({ merchant, onPress }: { merchant: Merchant; onPress: () => void }) {
  const format = useFormat();
  const category = useRowsById('category').get(merchant.category_id ?? '');
  const card = useRowsById('card').get(merchant.card_id ?? '');
  return (
    <SettingsRow
      leading={<CategoryDisc category={category} />}
      label={merchant.name}
      detail={[category && format.categoryName(category), card?.name].filter(Boolean).join(' · ')}
      trailing={false}
      testID="merchant-suggestion"
      onPress={onPress}
    />
  );
}

/** Suggests from all the household's merchants while one is typed. However it is closed, the name is kept. */
export function MerchantSheet({ draft, onClose }: { draft: EntryDraft; onClose: () => void }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(draft.choices.merchant ?? '');
  const merchants = useMerchants(draft.choices.type, useHabitEntries());
  const search = useMemo(() => merchantSearch(merchants ?? []), [merchants]);
  const chooseMerchant = useChooseMerchant(draft);

  function pick(merchant: Merchant) {
    chooseMerchant(merchant);
    onClose();
  }

  function keep() {
    const name = fitMerchant(typed);
    const known = merchants?.find(({ key }) => key === merchantKey(name));
    if (name === draft.choices.merchant) return onClose();
    if (name && known) return pick({ ...known, name });
    draft.choose({ merchant: name });
    onClose();
  }

  const field = (
    <TextField
      autoFocus
      hideLabel
      label={t('entry.merchant.title')}
      placeholder={t('entry.merchant.placeholder')}
      autoCorrect={false}
      enterKeyHint="done"
      maxLength={MERCHANT_LIMIT}
      trailing={
        typed !== '' && (
          <IconButton
            icon="close-circle"
            tone="muted"
            label={t('entry.merchant.remove')}
            className="-mr-3"
            onPress={() => setTyped('')}
          />
        )
      }
      testID="merchant-text"
      value={typed}
      onChangeText={setTyped}
      onSubmitEditing={keep}
    />
  );
  return (
    <Sheet
      tall
      title={t('entry.merchant.title')}
      top={field}
      footer={<Button label={t('common.done')} testID="merchant-done" onPress={keep} />}
      onClose={keep}
    >
      <View className="-mx-4">
        {search(typed, MOST_SUGGESTED).map((merchant) => (
          <Suggestion key={merchant.key} merchant={merchant} onPress={() => pick(merchant)} />
        ))}
      </View>
    </Sheet>
  );
}
