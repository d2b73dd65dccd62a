import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, Header, List, Screen, SectionTitle, Text, toast } from '@/components';
import { TROUBLE_TEXT } from '@/features/sync';
import { useStrandedChanges } from '@/hooks/stranded';
import { ChangeCard } from '@/features/sync/ChangeCard';
import { StrandedChanges } from '@/features/sync/StrandedChanges';
import { type QueuedChange, useUnsentChanges } from '@/hooks';
import { RefusalActions } from './RefusalActions';
import { SetAsideCard } from './SetAsideCard';

interface Heading {
  key: string;
  title: string;
  message?: string;
}

const section = (heading: Heading, items: QueuedChange[]) =>
  items.length > 0 ? [heading, ...[...items].reverse()] : [];

function renderItem({ item }: { item: Heading | QueuedChange }) {
  if ('change' in item)
    return (
      <ChangeCard rows={item.change.rows} at={item.savedAt} testID={item.refusal ? 'refused-change' : 'waiting-change'}>
        {item.refusal && <RefusalActions key={item.key} item={item} />}
      </ChangeCard>
    );
  return (
    <View className="gap-1 pb-2.5">
      <SectionTitle title={item.title} />
      {item.message ? (
        <Text size="support" tone="muted" className="px-1">
          {item.message}
        </Text>
      ) : null}
    </View>
  );
}

export function UnsentChangesScreen() {
  const { t } = useTranslation();
  const { unsent, refused, setAside, trouble, sendNow } = useUnsentChanges();
  const { stranded } = useStrandedChanges();
  const sending = useMutation({
    mutationFn: sendNow,
    onSuccess: (reached) => reached || toast(t('sync.stillWaiting'), { kind: 'warning' }),
  });
  const waiting = { title: t('sync.waitingHeading', { count: unsent.length }), message: t('sync.waitingMessage') };
  const items = [
    ...section({ key: 'refused', title: t('sync.refusedHeading') }, refused),
    ...section({ key: 'waiting', ...waiting }, unsent),
  ];
  const label = t(unsent.length > 0 ? 'sync.sendNow' : 'common.retry');
  const footer = trouble && (
    <>
      <Text size="support" tone="muted" className="text-center">
        {t(trouble === 'app_outdated' ? 'sync.outdatedMessage' : TROUBLE_TEXT[trouble])}
      </Text>
      <Button label={label} busy={sending.isPending} onPress={() => sending.mutate()} />
    </>
  );
  return (
    <Screen scroll={false} testID="unsent-changes" header={<Header back title={t('sync.title')} />} footer={footer}>
      {items.length + setAside + stranded.length === 0 ? (
        <EmptyState
          icon={trouble ? 'cloud-offline-outline' : 'cloud-done-outline'}
          message={t(trouble ? 'sync.nothingWaiting' : 'sync.allSent')}
        />
      ) : (
        <List
          data={items}
          tabIndex={0}
          keyExtractor={(item) => item.key}
          getItemType={(item) => ('change' in item ? 'change' : 'heading')}
          renderItem={renderItem}
          ListHeaderComponent={
            <>
              {setAside > 0 && <SetAsideCard />}
              <StrandedChanges className="mb-2.5" />
            </>
          }
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8 }}
        />
      )}
    </Screen>
  );
}
