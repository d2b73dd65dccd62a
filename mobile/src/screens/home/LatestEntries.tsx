import type { Month } from '@family-ledger/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow } from '@/features/entry-list';
import { useLatestEntries } from '@/hooks';
import { Section } from './Section';
import { useLinks } from './use-links';

const ROWS = 5;

export const LatestEntries = memo(function LatestEntries({ month }: { month: Month }) {
  const { t } = useTranslation();
  const open = useLinks();
  const entries = useLatestEntries(ROWS);
  if (!entries?.length) return null;
  return (
    <Section flush title={t('home.latest')} testID="home-latest" onPress={() => open.ledger({ month })}>
      {entries.map((entry) => (
        <EntryRow key={entry.id} dated entry={entry} testID="home-latest-row" />
      ))}
    </Section>
  );
});
