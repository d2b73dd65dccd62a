import type { Tone } from '@family-ledger/core';

const wash = (color: string) => `${color}17`;
const edge = (color: string) => `${color}59`;

interface Hues {
  page: string;
  card: string;
  /** Hairlines and bar tracks. */
  line: string;
  ink: string;
  muted: string;
  accent: string;
  onAccent: string;
  accentText: string;
  good: string;
  danger: string;
  near: string;
  nearText: string;
  travel: string;
  onTravel: string;
}

const palette = (hues: Hues) => ({
  ...hues,
  accentWash: wash(hues.accent),
  accentEdge: edge(hues.accent),
  goodWash: wash(hues.good),
  dangerWash: wash(hues.danger),
  nearWash: wash(hues.near),
  travelWash: wash(hues.travel),
  travelEdge: edge(hues.travel),
  white: '#FFFFFF',
  scrim: '#00000099',
});

const dark: Hues = {
  page: '#0A0A0F',
  card: '#141418',
  line: '#FFFFFF14',
  ink: '#F5F5F5',
  muted: '#9A9AA3',
  accent: '#5B5EEB',
  onAccent: '#FFFFFF',
  accentText: '#818CF8',
  good: '#34C759',
  danger: '#FF6B61',
  near: '#FB9554',
  nearText: '#FB9554',
  travel: '#2DD4BF',
  onTravel: '#0A0A0F',
};

const light: Hues = {
  page: '#F5F1EB',
  card: '#FFFFFF',
  line: '#00000014',
  ink: '#1C1917',
  muted: '#6B645F',
  accent: '#D97706',
  onAccent: '#1C1917',
  accentText: '#A84B07',
  good: '#047857',
  danger: '#C81E1E',
  near: '#D97706',
  nearText: '#A84B07',
  travel: '#0F766E',
  onTravel: '#FFFFFF',
};

const travelling = (hues: Hues) =>
  palette({ ...hues, accent: hues.travel, accentText: hues.travel, onAccent: hues.onTravel });

export const PALETTES = { dark: palette(dark), light: palette(light) };
export const TRAVEL_PALETTES = { dark: travelling(dark), light: travelling(light) };

export type Scheme = keyof typeof PALETTES;
export type Palette = ReturnType<typeof palette>;
export type ColorRole = keyof Palette;

/** The CSS variable of a colour role. Its class names follow: `accentText` gives `text-accent-text`. */
export const variableOf = (role: string): string => `--${role.replace(/[A-Z]/g, '-$&').toLowerCase()}`;

/** Avatars and category discs. White reaches 4.5:1 on each. */
export const TONE_COLORS: Record<Tone, string> = {
  pink: '#BE185D',
  sky: '#0369A1',
  green: '#15803D',
  purple: '#9333EA',
  amber: '#B45309',
  teal: '#0F766E',
  red: '#DC2626',
  blue: '#2563EB',
  orange: '#C2410C',
  indigo: '#4F46E5',
  gray: '#52525B',
};

/** Font size and line height. */
export const TYPE_SCALE = {
  display: [48, 58],
  hero: [38, 46],
  headline: [26, 34],
  figure: [21, 28],
  title: [18, 24],
  row: [15, 21],
  support: [13, 18],
  caption: [12, 16],
  tiny: [11, 14],
} as const;

export type TextSize = keyof typeof TYPE_SCALE;

export const COLUMN_WIDTH = 480;
export const FLOATING_SHADOW = '0 4px 14px #00000040';
