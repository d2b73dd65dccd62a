import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { FONT_FAMILY, MAX_FONT_SCALE, type TextSize } from '@/theme';

const SIZES: Record<TextSize, string> = {
  display: 'text-display',
  hero: 'text-hero',
  headline: 'text-headline',
  figure: 'text-figure',
  title: 'text-title',
  row: 'text-row',
  support: 'text-support',
  caption: 'text-caption',
  tiny: 'text-tiny',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accentText: 'text-accent-text',
  onAccent: 'text-on-accent',
  good: 'text-good',
  danger: 'text-danger',
  nearText: 'text-near-text',
  travel: 'text-travel',
  onTravel: 'text-on-travel',
  white: 'text-white',
  card: 'text-card',
};

export type TextTone = keyof typeof TONES;

export interface TextProps extends NativeTextProps {
  size?: TextSize;
  tone?: TextTone;
  bold?: boolean;
  tabular?: boolean;
}

const styles = StyleSheet.create({
  plain: { fontFamily: FONT_FAMILY },
  tabular: { fontFamily: FONT_FAMILY, fontVariant: ['tabular-nums'] },
});

export function Text({ size = 'row', tone = 'ink', bold, tabular, className = '', style, ...text }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      {...text}
      className={`${SIZES[size]} ${TONES[tone]} ${bold ? 'font-bold' : 'font-normal'} ${className}`}
      style={[tabular ? styles.tabular : styles.plain, style]}
    />
  );
}
