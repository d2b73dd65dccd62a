import type { Category } from '@family-ledger/core';
import { View } from 'react-native';

import { TONE_COLORS, useColors } from '@/theme';
import { isGlyph } from './glyphs';
import { CategoryGlyph } from './icon-fonts';

interface CategoryDiscProps {
  category?: Pick<Category, 'icon' | 'color'>;
  size?: number;
}

export function CategoryDisc({ category, size = 38 }: CategoryDiscProps) {
  const { white } = useColors();
  const glyph = category && isGlyph(category.icon) ? category.icon : 'shape';
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: TONE_COLORS[category?.color ?? 'gray'] }}
    >
      <CategoryGlyph name={glyph} size={Math.round(size * 0.54)} color={white} />
    </View>
  );
}
