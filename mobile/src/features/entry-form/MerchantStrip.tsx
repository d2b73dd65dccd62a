import { type EntryKind, type Merchant, usualMerchants } from '@family-ledger/core';
import { memo, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Pill } from '@/components/controls/Pill';
import type { EntryDraft } from './use-entry-draft';
import { useChooseMerchant, useMerchants } from './use-merchants';

const MOST_OFFERED = 6;

interface MerchantPillProps {
  name: string | null;
  /** Without its word, beside the merchants that say what it is. */
  brief?: boolean;
  onPress: () => void;
}

export function MerchantPill({ name, brief, onPress }: MerchantPillProps) {
  const { t } = useTranslation();
  const field = t('entry.merchant.title');
  return (
    <Pill
      icon={brief ? 'search' : 'storefront-outline'}
      label={name ?? (brief ? undefined : field)}
      aria-label={name ? t('entry.chosen', { field, value: name }) : field}
      selected={name !== null}
      testID="entry-merchant"
      className="shrink"
      onPress={onPress}
    />
  );
}

interface MerchantStripProps extends Pick<EntryDraft, 'choose' | 'previous'> {
  kind: EntryKind;
  chosen: string | null;
  onOpen: (sheet: 'merchant') => void;
  /** At the end of the line. */
  action?: ReactNode;
}

const Strip = memo(function Strip(props: MerchantStripProps & { merchants: Merchant[] | undefined }) {
  const { merchants, chosen, previous, onOpen, action } = props;
  const chooseMerchant = useChooseMerchant(props);
  const usual = useMemo(() => usualMerchants(merchants ?? [], MOST_OFFERED), [merchants]);
  const offered = chosen === null && !previous ? usual : [];
  return (
    <View className="flex-row items-center gap-1.5">
      <MerchantPill name={chosen} brief={offered.length > 0} onPress={() => onOpen('merchant')} />
      {offered.length > 0 ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="flex-1"
          contentContainerClassName="gap-1.5"
        >
          {offered.map((merchant) => (
            <View key={merchant.key} className="max-w-[150px]">
              <Pill label={merchant.name} testID="usual-merchant" onPress={() => chooseMerchant(merchant)} />
            </View>
          ))}
        </ScrollView>
      ) : (
        <View className="flex-1" />
      )}
      {action}
    </View>
  );
});

/** The entry's merchant. A new entry that has none is offered the household's usual ones, one tap each. */
export const MerchantStrip = memo(function MerchantStrip(props: MerchantStripProps) {
  return <Strip {...props} merchants={useMerchants(props.kind)} />;
});
