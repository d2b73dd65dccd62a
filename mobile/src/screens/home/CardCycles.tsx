import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Text, Touchable } from '@/components';
import { useFormat } from '@/i18n';
import { CycleBar } from './CycleBar';
import { Section } from './Section';
import { HowToStart } from './FigureTile';
import type { Overview } from './use-overview';

export function CardCycles({ overview: { month, thisMonth, cycles, home } }: { overview: Overview }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const openCards = () => navigation.navigate('Cards', month === thisMonth ? undefined : { month });
  return (
    <Section title={t('home.cycle.title')} testID="home-cards" onPress={openCards}>
      {[...cycles]
        .sort((a, b) => format.compareNames(a.card.name, b.card.name))
        .map((spend) => (
          <CycleBar key={spend.card.id} spend={spend} currency={home} />
        ))}
      {cycles.length === 0 && (
        <Touchable onPress={() => navigation.navigate('CardForm')} className="pb-2">
          <Text size="support" tone="muted">
            {t('home.cycle.why')}
          </Text>
          <HowToStart label={t('home.cycle.start')} />
        </Touchable>
      )}
    </Section>
  );
}
