import {
  addMonths,
  type Category,
  type CategoryKind,
  firstDay,
  groupBy,
  monthOf,
  holdsRefunds,
} from '@family-ledger/core';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCategories, useEntries, useToday } from '@/hooks';
import { useFormat } from '@/i18n';
import { CategoryDisc } from '@/components/base/CategoryDisc';
import { Text } from '@/components/base/Text';
import { Touchable, type TouchableProps } from '@/components/controls/Touchable';
import { CategoryPicker, inDisplayOrder } from '@/components/pickers/CategoryPicker';
import { chosenLook } from '@/components/pickers/OptionPicker';
import type { Choices } from './draft';
import { useRoominess } from './use-roominess';

const SHOWN = 4;
const MORE = { icon: 'dots-horizontal', color: 'gray' } as const;

type Uses = ReadonlyMap<string | null, unknown[]> | undefined;

/** How often each category was chosen since the start of last month. Counted once, so that no disc moves under a finger. */
function useUses(onTrip: boolean): Uses {
  const today = useToday();
  const [scope] = useState<'travel' | 'everyday'>(onTrip ? 'travel' : 'everyday');
  const entries = useEntries({ from: firstDay(addMonths(monthOf(today), -1)), to: today, scope });
  const [counted, setCounted] = useState(entries);
  if (entries && !counted) setCounted(entries);
  return useMemo(() => {
    const typed = counted?.filter((entry) => entry.recurring_id === null && (entry.share_number ?? 1) === 1);
    return typed && groupBy(typed, (entry) => entry.category_id);
  }, [counted]);
}

interface DiscProps extends TouchableProps {
  look: Pick<Category, 'icon' | 'color'>;
  label: string;
  chosen?: boolean;
}

function Disc({ look, label, chosen, ...touch }: DiscProps) {
  const size = { tight: 30, snug: 36, roomy: 40 }[useRoominess()];
  return (
    <Touchable
      {...(chosen !== undefined && { role: 'checkbox', 'aria-checked': chosen })}
      {...touch}
      aria-label={label}
      className={`w-1/5 items-center gap-0.5 rounded-tile border py-1 ${chosenLook(chosen ?? false)}`}
    >
      <CategoryDisc category={look} size={size} />
      <Text bold={chosen} size="tiny" numberOfLines={2} className="max-w-full text-center">
        {label}
      </Text>
    </Touchable>
  );
}

interface CategoryDiscsProps {
  kind: CategoryKind;
  value: string | null;
  onTrip: boolean;
  choose: (choices: Partial<Choices>) => void;
}

/** Apart from the counting, so that a saved entry does not draw the discs again. */
const Discs = memo(function Discs({ kind, value, uses, choose }: Omit<CategoryDiscsProps, 'onTrip'> & { uses: Uses }) {
  const { t } = useTranslation();
  const format = useFormat();
  const categories = useCategories();
  const [picking, setPicking] = useState(false);

  const usesOf = (category: Category) => uses?.get(category.id)?.length ?? 0;
  // The default Refund category is for older entries: a refund now takes the category of what was bought.
  const likely = (category: Category) => !holdsRefunds(category);
  const offered = categories.filter((category) => category.kind === kind && !category.archived && likely(category));
  const usual = inDisplayOrder(offered, format)
    .sort((a, b) => usesOf(b) - usesOf(a))
    .slice(0, SHOWN);
  const chosen = categories.find((category) => category.id === value);
  const shown = chosen && !usual.includes(chosen) ? [...usual.slice(0, SHOWN - 1), chosen] : usual;

  return (
    <View
      role="group"
      aria-label={t('common.category')}
      className={`flex-row justify-center ${uses ? 'opacity-100' : 'opacity-0'}`}
    >
      {shown.map((category) => (
        <Disc
          key={category.id}
          look={category}
          label={format.categoryName(category)}
          chosen={category === chosen}
          testID={`category-${category.translation_key ?? category.id}`}
          onPress={() => choose({ categoryId: category === chosen ? null : category.id })}
        />
      ))}
      <Disc look={MORE} label={t('common.more')} testID="entry-category" onPress={() => setPicking(true)} />
      {picking && (
        <CategoryPicker
          categories={categories}
          kind={kind}
          value={value}
          onPick={(categoryId) => choose({ categoryId })}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
});

/** The most-used categories, one tap each, and the rest behind More. */
export const CategoryDiscs = memo(function CategoryDiscs({ onTrip, ...discs }: CategoryDiscsProps) {
  return <Discs {...discs} uses={useUses(onTrip)} />;
});
