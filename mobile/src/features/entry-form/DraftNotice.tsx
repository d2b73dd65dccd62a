import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/i18n';
import { Text } from '@/components/base/Text';
import { Pill } from '@/components/controls/Pill';
import { OldRatePrompt } from '@/features/rates';
import { sameRate } from './draft';
import type { EntryDraft } from './use-entry-draft';

/** What saving would do that the member did not ask for. */
function useSideEffects({ entry, choices, months, previous }: EntryDraft): (string | false | undefined)[] {
  const { t } = useTranslation();
  const format = useFormat();
  const total = previous?.shares.length ?? 1;
  return [
    choices.tripId !== entry.trip_id && t('entry.tripGone'),
    choices.cardId !== entry.card_id && t('entry.cardGone'),
    total > 1 && months === 1 && t('entry.installments.merging', { total, date: format.date(entry.occurred_on) }),
    previous?.entry.statement_checked && !entry.statement_checked && t('entry.checkUndone'),
  ];
}

/** Under the amount: what changed behind the form, what else saving would change, and the rate that a new date or cash offers. */
export function DraftNotice({ draft, message }: { draft: EntryDraft; message?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { entry, choices, previous, suggested } = draft;
  const text = [message, ...useSideEffects(draft)].filter(Boolean).join('\n');
  const moved = previous && choices.day !== previous.entry.occurred_on;
  const paidInCash = previous?.entry.card_id && suggested?.source === 'cash';
  const offered = ((moved && entry.rate?.as_of) || paidInCash) && !sameRate(suggested, entry.rate) && suggested;
  const asksForRate = !previous && Boolean(entry.rate?.as_of);
  return (
    <>
      {text ? (
        <View role="alert" testID="entry-notice" className="mb-1 self-center rounded-input bg-near-wash px-3 py-1">
          <Text size="caption" className="text-center">
            {text}
          </Text>
        </View>
      ) : null}
      {asksForRate && <OldRatePrompt currency={entry.currency} />}
      {offered ? (
        <Pill
          selected
          icon="refresh"
          label={offered.as_of ? t('entry.rate.useDay', { date: format.date(offered.as_of) }) : t('entry.rate.useCash')}
          testID="entry-reprice"
          className="self-center"
          onPress={() => draft.choose({ rate: { currency: entry.currency, home: entry.home_currency, rate: null } })}
        />
      ) : null}
    </>
  );
}
