export { FONT_FAMILY, MAX_FONT_SCALE } from './font';
export { AppTheme, PaletteScope, TravelTheme, useColors, useScheme } from './ThemeScope';
export { COLUMN_WIDTH, FLOATING_SHADOW, TONE_COLORS, TYPE_SCALE } from './tokens';
export type { ColorRole, Palette, TextSize } from './tokens';
