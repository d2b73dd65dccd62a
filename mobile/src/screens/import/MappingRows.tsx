import { type MappedEntity, type NameMapping, NEW_ROW } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { inDisplayOrder, type Option, OptionPicker, RowGroup, SettingsRow, Sheet } from '@/components';
import { useCards, useCategories, useMembers } from '@/hooks';
import { useFormat } from '@/i18n';
import type { ChoosingProps } from './OutcomeRows';
import { counting } from './wording';

const SORTS = [
  { sort: 'categories', icon: 'pricetags-outline' },
  { sort: 'cards', icon: 'card-outline' },
  { sort: 'members', icon: 'people-outline' },
] as const;

/** What a name in the file can stand for. */
function useTargets(): (sort: MappedEntity, mapping: NameMapping) => Option<string | null>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const categories = inDisplayOrder(useCategories(), format);
  const cards = useCards();
  const members = useMembers();
  return (sort, { kind, to }) => {
    if (sort === 'members') return members.map((member) => ({ value: member.id, label: format.memberName(member) }));
    const existing =
      sort === 'cards'
        ? cards.filter((card) => card.id === to || !card.archived).map(({ id, name }) => ({ value: id, label: name }))
        : categories
            .filter((category) => category.id === to || (category.kind === kind && !category.archived))
            .map((category) => ({ value: category.id, label: format.categoryName(category) }));
    return [
      { value: NEW_ROW, label: t(`imports.mapping.new.${sort}`) },
      ...existing,
      { value: null, label: t('common.none') },
    ];
  };
}

/** How the file's categories, cards and members map to the household's. */
export function MappingRows({ preview, choose }: ChoosingProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const targetsOf = useTargets();
  const [open, setOpen] = useState<MappedEntity | null>(null);
  const [picking, setPicking] = useState<NameMapping | null>(null);
  const sorts = SORTS.filter(({ sort }) => preview[sort].length > 0);
  if (sorts.length === 0) return null;

  const targetName = (sort: MappedEntity, mapping: NameMapping) =>
    targetsOf(sort, mapping).find(({ value }) => value === mapping.to)?.label;

  function summaryOf(sort: MappedEntity): string | undefined {
    const [first, second] = preview[sort];
    if (first && !second) return targetName(sort, first);
    const made = preview[sort].filter(({ to }) => to === NEW_ROW).length;
    return made > 0 ? t('imports.mapping.made', counting(made, format)) : undefined;
  }

  function map(sort: MappedEntity, { name, kind }: NameMapping, to: string | null) {
    const isOther = (mapping: NameMapping) => mapping.name !== name || mapping.kind !== kind;
    choose((choices) => ({ ...choices, [sort]: [...(choices[sort] ?? []).filter(isOther), { name, kind, to }] }));
  }

  return (
    <>
      <RowGroup>
        {sorts.map(({ sort, icon }) => (
          <SettingsRow
            key={sort}
            icon={icon}
            label={t(`imports.mapping.${sort}`)}
            value={summaryOf(sort)}
            testID={`import-${sort}`}
            onPress={() => setOpen(sort)}
          />
        ))}
      </RowGroup>
      {open && (
        <Sheet title={t(`imports.mapping.${open}`)} onClose={() => setOpen(null)}>
          <View className="-mx-4">
            {preview[open].map((mapping) => (
              <SettingsRow
                key={`${mapping.kind}/${mapping.name}`}
                label={mapping.name}
                detail={t('imports.preview.entries', counting(mapping.rows, format))}
                value={targetName(open, mapping)}
                testID="import-mapping"
                onPress={() => setPicking(mapping)}
              />
            ))}
          </View>
        </Sheet>
      )}
      {open && picking && (
        <OptionPicker
          title={picking.name}
          options={targetsOf(open, picking)}
          value={picking.to}
          onPick={(to) => map(open, picking, to)}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}
