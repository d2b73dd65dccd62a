import { Platform } from 'react-native';

/**
 * Phones embed the font at build time; the web fetches only the glyph ranges a page uses. The Japanese family's ranges
 * leave out Hangul, which comes from its Korean sibling, and ฿ ₱ ₹, which come from the system.
 */
export const FONT_FAMILY = Platform.select({
  web: '"Pretendard JP Variable", "Pretendard Variable", sans-serif',
  default: 'Pretendard JP',
});

/** The most that the system's text size setting enlarges text. */
export const MAX_FONT_SCALE = 1.6;
