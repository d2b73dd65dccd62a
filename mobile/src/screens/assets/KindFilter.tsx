import type { AssetKind } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Pill } from '@/components';

interface KindFilterProps {
  kinds: readonly AssetKind[];
  kind: AssetKind | undefined;
  onChange: (kind: AssetKind | undefined) => void;
}

/** Narrows the whole tab to one kind, since beside a flat's price the savings' line would look level. */
export function KindFilter({ kinds, kind, onChange }: KindFilterProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('assets.kind')} className="-mx-4 -mb-1">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-1.5 px-4">
        {[undefined, ...kinds].map((each) => (
          <Pill
            key={each ?? 'all'}
            role="radio"
            aria-checked={each === kind}
            selected={each === kind}
            label={each ? t(`assets.groups.${each}`) : t('common.all')}
            testID={`assets-kind-${each ?? 'all'}`}
            onPress={() => onChange(each)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
