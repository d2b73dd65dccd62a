import { ascending, savingRows, newestFirst, type Transaction, wholeEntries } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, Header, IconButton, Screen, SectionTitle, Text, useCommit } from '@/components';
import { EntryRow } from '@/features/entry-list';
import { useEntriesToReview, useKeptMessages, useNow, useSaveEach } from '@/hooks';
import { useReadPurchases } from '@/hooks/revisions';
import { takingCardOf, takingCategoryOf } from './alike';
import { EntryChoices } from './EntryChoices';
import { KeptCard } from './KeptCard';

/** Of each of the two lists. An automation that nobody looks after can bring thousands. */
const MOST_SHOWN = 30;

export function ReviewScreen() {
  const { t } = useTranslation();
  const commit = useCommit();
  const saveEach = useSaveEach();
  const readPurchases = useReadPurchases();
  const now = useNow();
  const kept = [...useKeptMessages()].sort(ascending(({ created_at }) => created_at)).reverse();
  const shares = useEntriesToReview();
  const entries = wholeEntries(shares ?? []).sort(newestFirst);
  const hidden = Math.max(0, kept.length - MOST_SHOWN) + Math.max(0, entries.length - MOST_SHOWN);

  const edit = (chosen: Transaction[], fields: Partial<Transaction>, message?: string) =>
    commit(async () => {
      const purchases = await readPurchases(chosen);
      return saveEach(purchases.map((purchase) => savingRows({ ...purchase.entry, ...fields }, now(), purchase)));
    }, message);
  const approve = (chosen: Transaction[]) => edit(chosen, { to_review: false }, t('messages.review.done'));

  return (
    <Screen
      testID="review-screen"
      header={<Header back title={t('messages.review.title')} />}
      footer={
        entries.length > 1 && (
          <Button label={t('messages.review.allOk')} testID="review-all" onPress={() => approve(entries)} />
        )
      }
    >
      {shares?.length === 0 && kept.length === 0 && (
        <EmptyState icon="checkmark-done" message={t('messages.review.empty')} />
      )}
      {kept.length > 0 && <SectionTitle title={t('messages.review.kept')} />}
      {kept.slice(0, MOST_SHOWN).map((message) => (
        <KeptCard key={message.id} kept={message} />
      ))}
      {entries.length > 0 && <SectionTitle title={t('messages.review.added')} />}
      {entries.slice(0, MOST_SHOWN).map((entry) => (
        <Card key={entry.id} className="overflow-hidden p-0">
          <EntryRow
            dated
            whole
            entry={entry}
            testID="review-row"
            trailing={
              <IconButton
                icon="checkmark-circle-outline"
                tone="accentText"
                label={t('messages.review.ok')}
                testID="review-ok"
                className="-ml-2 mr-1"
                onPress={() => approve([entry])}
              />
            }
          />
          <EntryChoices
            entry={entry}
            onCard={(card_id) => edit(takingCardOf(entry, entries), { card_id })}
            onCategory={(category_id) => edit(takingCategoryOf(entry, entries), { category_id })}
          />
        </Card>
      ))}
      {hidden > 0 && (
        <Text size="support" tone="muted" className="py-2 text-center">
          {t('messages.review.more', { count: hidden })}
        </Text>
      )}
    </Screen>
  );
}
