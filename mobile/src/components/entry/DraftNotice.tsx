import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../i18n';
import { Text } from '../base/Text';
import { Pill } from '../controls/Pill';
import { sameRate } from './draft';
import type { EntryDraft } from './use-entry-draft';

/** One line under the amount: what changed behind the form, or the rate that a new date offers. */
export function DraftNotice({ draft, message }: { draft: EntryDraft; message?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { entry, choices, previous, suggested } = draft;

  const moved = previous && choices.day !== previous.entry.occurred_on;
  if (!message && moved && entry.rate?.as_of && suggested?.as_of && !sameRate(suggested, entry.rate)) {
    return (
      <Pill
        selected
        icon="refresh"
        label={t('entry.rate.useDay', { date: format.date(suggested.as_of) })}
        testID="entry-reprice"
        className="self-center"
        onPress={() => draft.choose({ rate: { currency: entry.currency, home: entry.home_currency, rate: null } })}
      />
    );
  }
  const text = message ?? (choices.tripId !== entry.trip_id && t('entry.tripGone'));
  if (!text) return null;
  return (
    <View role="alert" testID="entry-notice" className="self-center rounded-input bg-near-wash px-3 py-1.5">
      <Text size="caption" className="text-center">
        {text}
      </Text>
    </View>
  );
}
