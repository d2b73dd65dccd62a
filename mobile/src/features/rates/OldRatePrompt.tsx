import { type Currency, isOutdated } from '@family-ledger/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/base/Text';
import { IconButton } from '@/components/controls/Button';
import { Pill } from '@/components/controls/Pill';
import { useHomeCurrency, useRates, useToday } from '@/hooks';
import { useServerSupports } from '@/hooks/capabilities';
import { useFormat } from '@/i18n';
import { rememberRateAsked, usePreferences } from '@/stores/preferences';
import { TypedRateSheet } from './TypedRateSheet';

interface QuestionProps {
  /** Names the old rate, so that this phone asks about each one once. */
  about: string;
  date: string;
  onAnswer: () => void;
}

function Question({ about, date, onAnswer }: QuestionProps) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(() => !usePreferences.getState().ratesAsked.includes(about));
  useEffect(() => rememberRateAsked(about), [about]);
  if (!asking) return null;
  return (
    <View role="alert" testID="old-rate" className="flex-row items-center gap-2 rounded-input bg-near-wash pl-3">
      <Text size="caption" className="flex-1 py-1">
        {t('rates.old', { date })}
      </Text>
      <Pill label={t('rates.enter')} testID="old-rate-enter" onPress={onAnswer} />
      <IconButton
        icon="close"
        label={t('rates.skip')}
        testID="old-rate-skip"
        onPress={() => setAsking(false)}
        className="-ml-2"
      />
    </View>
  );
}

/** Asks once for today's rate when the backend has none near today. It never stands in the way of the form. */
export function OldRatePrompt({ currency }: { currency: Currency }) {
  const format = useFormat();
  const home = useHomeCurrency();
  const today = useToday();
  const { book, confirmed } = useRates();
  const takesRates = useServerSupports('typed_rate');
  const [answering, setAnswering] = useState(false);
  const rate = confirmed && takesRates && currency !== home ? book.rateOn(today, currency, home) : null;
  const about = rate && isOutdated(rate, today) && `${currency}/${home}/${rate.as_of}`;
  return (
    <>
      {about && (
        <Question key={about} about={about} date={format.date(rate.as_of)} onAnswer={() => setAnswering(true)} />
      )}
      {answering && <TypedRateSheet currency={currency} onClose={() => setAnswering(false)} />}
    </>
  );
}
