import type { CardSpend, GoalStanding } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/base/ProgressBar';
import type { TextTone } from '@/components/base/Text';
import { useHomeCurrency } from '@/hooks';
import { useFormat } from '@/i18n';
import type { ColorRole } from '@/theme';

const LOOKS: Record<GoalStanding['state'], { bar: ColorRole; text: TextTone }> = {
  // The light theme's accent is also the colour of a warning.
  toGo: { bar: 'muted', text: 'muted' },
  reached: { bar: 'good', text: 'good' },
  ok: { bar: 'good', text: 'muted' },
  near: { bar: 'near', text: 'nearText' },
  over: { bar: 'danger', text: 'danger' },
};

/** How a cycle stands against its goal or limit, in words and in a tone. Null when the card has neither. */
export function useGoalWords({ standing }: CardSpend): { text: string; tone: TextTone } | null {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  if (!standing) return null;
  const text = t(`cards.standing.${standing.state}`, { amount: format.money(standing.gap, home) });
  return { text, tone: LOOKS[standing.state].text };
}

export function GoalBar({ spend, ...bar }: { spend: CardSpend; height?: number; label?: string }) {
  const { progress, standing } = spend;
  return progress && standing && <ProgressBar {...bar} percent={progress.percent} color={LOOKS[standing.state].bar} />;
}
