import type { Currency, Minor } from '@family-ledger/core';
import { useWindowDimensions } from 'react-native';

import { useFormat } from '@/i18n';
import { COLUMN_WIDTH, TYPE_SCALE, type TextSize } from '@/theme';
import { useTextScale } from '../platform/text-scale';
import { fitFigure } from './fit-figure';
import { Text, type TextProps } from './Text';

/** The page's gutters plus a card's padding and border. */
const CARD_INSET = 66;
const USUAL_SHARE: Partial<Record<TextSize, number>> = { display: 1, hero: 1, headline: 1 };
const HALF_A_ROW = 0.41;

interface FigureProps extends Omit<TextProps, 'children'> {
  children: string;
  shorten?: () => string;
  /** How much of a full-width card's inside the figure may take: all from `headline` up, else one of a pair of cards. */
  share?: number;
}

/** One line of figures that never wraps and is never cut. */
export function Figure({ children, shorten, share, size = 'row', className = '', style, ...text }: FigureProps) {
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const room = (Math.min(width, COLUMN_WIDTH) - CARD_INSET) * (share ?? USUAL_SHARE[size] ?? HALF_A_ROW);
  const [usualSize] = TYPE_SCALE[size];
  const fitted = fitFigure(children, shorten, usualSize, room / textScale);
  return (
    <Text
      bold
      tabular
      size={size}
      {...text}
      className={`shrink-0 web:whitespace-nowrap ${className}`}
      style={[fitted.fontSize < usualSize && { fontSize: fitted.fontSize }, style]}
    >
      {fitted.text}
    </Text>
  );
}

export interface MoneyProps extends Omit<FigureProps, 'children' | 'shorten'> {
  amount: Minor | string;
  currency: Currency;
  /** Puts + before a positive amount. */
  signed?: boolean;
  /** Always takes the short form. */
  short?: boolean;
}

export function Money({ amount, currency, signed, short, ...figure }: MoneyProps) {
  const format = useFormat();
  const shorten = () => format.shortMoney(amount, currency, { signed });
  return (
    <Figure shorten={shorten} {...figure}>
      {short ? shorten() : format.money(amount, currency, { signed })}
    </Figure>
  );
}
