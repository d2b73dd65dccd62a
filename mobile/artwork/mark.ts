import { PALETTES, TONE_COLORS } from '../src/theme/tokens';

const { accent, white } = PALETTES.dark;
const HOUSE = 'M512 262 748 452V738H276V452Z';
const ROWS = [
  { y: 492, end: 660, color: TONE_COLORS.pink },
  { y: 580, end: 596, color: TONE_COLORS.sky },
  { y: 668, end: 632, color: TONE_COLORS.teal },
];

const house = `<path d="${HOUSE}" fill="${white}" stroke="${white}" stroke-width="88" stroke-linejoin="round"/>`;
const rows = (ink?: string) =>
  ROWS.map(
    ({ y, end, color }) =>
      `<circle cx="368" cy="${y}" r="28" fill="${ink ?? color}"/>` +
      `<path d="M452 ${y}H${end}" stroke="${ink ?? accent}" stroke-width="36" stroke-linecap="round"/>`,
  ).join('');

/** A house that holds three lines of a ledger, each with a member's dot. */
const mark = house + rows();
const silhouette = `<mask id="rows">${house}${rows('black')}</mask><g mask="url(#rows)">${house}</g>`;
const ground = (radius: number) => `<rect width="1024" height="1024" rx="${radius}" fill="${accent}"/>`;
const scaled = (factor: number, shapes: string) =>
  `<g transform-origin="512 512" transform="scale(${factor})">${shapes}</g>`;

/** Android may crop all but the middle 61% of an adaptive icon. */
const ANDROID_SAFE = 0.74;

/** Each picture's size in pixels, and its shapes on a 1024 square. */
export const PICTURES = {
  icon: { size: 1024, shapes: ground(0) + scaled(1.08, mark) },
  'adaptive-icon': { size: 1024, shapes: scaled(ANDROID_SAFE, mark) },
  'monochrome-icon': { size: 1024, shapes: scaled(ANDROID_SAFE, silhouette) },
  splash: { size: 512, shapes: ground(240) + scaled(1.08, mark) },
  favicon: { size: 96, shapes: ground(240) + scaled(1.3, mark) },
};

/** For a browser's home screen. The mark stays inside the middle 80%, which no launcher crops. */
export const WEB_ICONS = {
  'icon-180': { size: 180, shapes: PICTURES.icon.shapes },
  'icon-192': { size: 192, shapes: PICTURES.splash.shapes },
  'icon-512': { size: 512, shapes: ground(0) + mark },
};
