import { useTranslation } from 'react-i18next';

import { EmptyState, Header, List, Screen, Text } from '@/components';
import { useClashes } from '@/hooks/clashes';
import { ClashCard } from './ClashCard';

export function ClashesScreen() {
  const { t } = useTranslation();
  const clashes = useClashes();
  const about = (
    <Text size="support" tone="muted" className="px-1 pb-3">
      {t('clashes.about')}
    </Text>
  );
  return (
    <Screen scroll={false} testID="clashes" header={<Header back title={t('clashes.title')} />}>
      {clashes.length === 0 ? (
        <EmptyState icon="checkmark-circle-outline" message={t('clashes.none')} />
      ) : (
        <List
          data={clashes}
          tabIndex={0}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ClashCard clash={item} />}
          ListHeaderComponent={about}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8 }}
        />
      )}
    </Screen>
  );
}
