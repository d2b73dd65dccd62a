import { Platform } from 'react-native';

/** Phones embed the font at build time; the web fetches only the glyph ranges a page uses. */
export const FONT_FAMILY = Platform.select({ web: '"Pretendard JP Variable", sans-serif', default: 'Pretendard JP' });

/** The most that the system's text size setting enlarges text. */
export const MAX_FONT_SCALE = 1.6;
