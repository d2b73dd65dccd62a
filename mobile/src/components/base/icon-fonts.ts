import createIconSet from '@expo/vector-icons/createIconSet';
import Ionicons from '@expo/vector-icons/Ionicons';

import font from '../../../assets/fonts/CategoryIcons.ttf';
import { GLYPHS } from './glyphs';

export const CategoryGlyph = createIconSet(GLYPHS, 'category-icons', font);

/** An icon that mounts before its font has been asked for draws twice. */
export const loadIconFonts = (): void => void Promise.allSettled([Ionicons.loadFont(), CategoryGlyph.loadFont()]);
