import { type Deletion, madeOn, RESTORABLE_DAYS } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Divider, EmptyState, Header, List, Screen, Text, useCommit } from '@/components';
import { EntryRow } from '@/features/entry-list';
import { useRecentDeletions } from '@/hooks/deleted';
import { useFormat } from '@/i18n';

const CONTENT = { paddingHorizontal: 16, paddingBottom: 8 };

function DeletionCard({ deletion }: { deletion: Deletion }) {
  const { t } = useTranslation();
  const format = useFormat();
  const commit = useCommit();
  const { entry, deletedAt, shareCount, current, restored } = deletion;
  const date = format.dateTime(deletedAt);
  const total = entry.share_count ?? 1;
  const name = entry.note || format.money(entry.amount, entry.currency);
  return (
    <View testID="deleted-entry" className="mb-2.5 rounded-card border border-line bg-card">
      <EntryRow whole entry={entry} onPress={null} detail={format.date(entry.occurred_on)} />
      <View className="gap-1.5 px-3.5 pb-2">
        <Divider />
        <View className="flex-row items-center gap-3">
          <Text size="caption" tone="muted" className="flex-1">
            {shareCount < total
              ? t('deleted.sharesOn', { shares: shareCount, total, date })
              : t('deleted.on', { date })}
          </Text>
          <Button
            small
            variant="secondary"
            label={t('deleted.restore')}
            aria-label={t('deleted.restoreNamed', { name })}
            testID="deleted-restore"
            onPress={() => void commit(madeOn(restored, current), t('deleted.restored'))}
          />
        </View>
      </View>
    </View>
  );
}

const renderItem = ({ item }: { item: Deletion }) => <DeletionCard deletion={item} />;

export function RecentlyDeletedScreen() {
  const { t } = useTranslation();
  const deletions = useRecentDeletions();
  const days = RESTORABLE_DAYS;
  return (
    <Screen scroll={false} testID="recently-deleted" header={<Header back title={t('deleted.title')} />}>
      {deletions?.length === 0 ? (
        <EmptyState icon="trash-outline" message={t('deleted.empty', { days })} />
      ) : (
        <List
          data={deletions}
          tabIndex={0}
          keyExtractor={({ entry }) => entry.id}
          renderItem={renderItem}
          ListHeaderComponent={
            <Text size="support" tone="muted" className="px-1 pb-3">
              {t('deleted.explanation', { days })}
            </Text>
          }
          contentContainerStyle={CONTENT}
        />
      )}
    </Screen>
  );
}
