import { TONES, type Category } from '@family-ledger/core';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORY_GLYPHS, CategoryDisc, ChoiceGrid, Field, useField } from '@/components';
import { TONE_COLORS } from '@/theme';

const ICONS = Object.keys(CATEGORY_GLYPHS) as (keyof typeof CATEGORY_GLYPHS)[];

/** A category's colour and icon. */
export function CategoryLook({ control }: { control: Control<Category> }) {
  const { t } = useTranslation();
  const icon = useField({ control, name: 'icon' });
  const color = useField({ control, name: 'color' });
  const colors = TONES.map((value) => ({
    value,
    label: t(`budgets.colors.${value}`),
    picture: <View className="h-7 w-7 rounded-full" style={{ backgroundColor: TONE_COLORS[value] }} />,
  }));
  const icons = ICONS.map((value) => ({
    value,
    label: t(`budgets.icons.${value}`),
    testID: `icon-${value}`,
    picture: <CategoryDisc category={{ icon: value, color: color.value }} size={36} />,
  }));
  const colorLabel = t('budgets.categories.color');
  const iconLabel = t('budgets.categories.icon');
  return (
    <>
      <Field label={colorLabel}>
        <ChoiceGrid
          pictureOnly
          label={colorLabel}
          columns={6}
          cells={colors}
          value={color.value}
          onPick={color.onChange}
        />
      </Field>
      <Field label={iconLabel}>
        <ChoiceGrid pictureOnly label={iconLabel} columns={6} cells={icons} value={icon.value} onPick={icon.onChange} />
      </Field>
    </>
  );
}
