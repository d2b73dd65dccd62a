import type { Card } from '@family-ledger/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { OptionPicker, type Option, type PickerProps } from './OptionPicker';

interface CardPickerProps extends PickerProps<string | null> {
  cards: readonly Card[];
  /** What choosing no card is called. */
  noneLabel?: string;
  footer?: ReactNode;
}

/** An archived card is offered only while it is the chosen one. */
export function CardPicker({ cards, noneLabel, ...picker }: CardPickerProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const options = cards
    .filter((card) => !card.archived || card.id === picker.value)
    .sort((a, b) => format.compareNames(a.name, b.name))
    .map((card): Option<string | null> => ({ value: card.id, label: card.name, icon: 'card-outline' }));
  const none: Option<null> = { value: null, label: noneLabel ?? t('kit.noCard'), icon: 'cash-outline' };
  return <OptionPicker {...picker} title={picker.title ?? t('common.card')} options={[none, ...options]} />;
}
