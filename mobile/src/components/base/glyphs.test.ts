import allGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { DEFAULT_CATEGORIES } from '@family-ledger/core';

import { CATEGORY_GLYPHS, GLYPHS, isGlyph } from './glyphs';

test("each code point is the font's own for that name", () => {
  expect(allGlyphs).toMatchObject(GLYPHS);
});

test('every default category has an icon that a member can choose again', () => {
  expect(DEFAULT_CATEGORIES.filter(({ icon }) => !(icon in CATEGORY_GLYPHS))).toEqual([]);
});

test("a name from another app version, or from Object's prototype, is no glyph", () => {
  expect(['rocket', 'constructor'].filter(isGlyph)).toEqual([]);
});
