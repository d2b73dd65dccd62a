import { Card, correctedCard, editedCard, havingSeen, isSameTerms, newRow } from '@family-ledger/core';
import type { RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  confirm,
  FormTextField,
  GoneScreen,
  Header,
  RowGroup,
  Screen,
  SettingsRow,
  useCommit,
  useDiscardGuard,
  useEntityForm,
} from '@/components';
import { useRunningRuleNames } from '@/features/recurring';
import { useHomeCurrency, useMe, useNewRow, useRowsById, useToday } from '@/hooks';
import { useMayEdit } from '@/hooks/keeper';
import type { RootRoutes } from '@/navigation/routes';
import { BillingDayField, GoalFields } from './TermsFields';

function CardForm({ card }: { card: Card | undefined }) {
  const { t } = useTranslation();
  const blank = useNewRow();
  const me = useMe();
  const home = useHomeCurrency();
  const commit = useCommit();
  const [initial] = useState(() => card ?? newRow('card', { ...blank(), owner_id: me.id, home_currency: home }));
  const { control, handleSubmit, formState } = useEntityForm(Card, initial);
  const opened = havingSeen(initial, card, 'archived');
  const leave = useDiscardGuard(formState.isDirty);
  const isArchived = card?.archived ?? false;
  const today = useToday();
  const rules = useRunningRuleNames('card_id', initial.id);
  const typedSoFar = { ...initial, ...useWatch({ control }) } as Card;
  const [corrects, setCorrects] = useState(false);

  function withPastCycles(typed: Card): Card {
    if (!card || isSameTerms(initial, typed)) return typed;
    return corrects ? correctedCard(typed, today) : editedCard(initial, typed, today);
  }

  const mayArchive = (name: string) =>
    confirm({
      title: t('cards.archiveTitle', { name }),
      message: [t('cards.archiveMessage'), rules.length > 0 && t('cards.archiveRules', { names: rules.join(', ') })]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: t('common.archive'),
      danger: true,
    });
  const save = (archived: boolean) =>
    handleSubmit(async (typed) => {
      const row = withPastCycles({ ...typed, name: typed.name.trim(), archived });
      const archiving = archived && !isArchived;
      if (archiving && !(await mayArchive(row.name))) return;
      if (await commit([{ entity: 'card', row, opened }], archiving ? t('common.archived') : undefined)) leave();
    });

  return (
    <Screen
      header={<Header back title={t(card ? 'cards.edit' : 'cards.add')} />}
      footer={<Button label={t('common.save')} testID="card-save" onPress={save(isArchived)} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('cards.namePlaceholder')}
        testID="card-name"
      />
      <BillingDayField control={control} preview={withPastCycles(typedSoFar)} />
      <GoalFields control={control} />
      {card && !isSameTerms(initial, typedSoFar) && (
        <RowGroup>
          <SettingsRow
            label={t('cards.pastCycles')}
            detail={t(corrects ? 'cards.pastCyclesChange' : 'cards.pastCyclesStay')}
            checked={corrects}
            testID="card-past-cycles"
            onPress={() => setCorrects(!corrects)}
          />
        </RowGroup>
      )}
      {card && (
        <Button
          variant={isArchived ? 'secondary' : 'danger'}
          icon="archive-outline"
          label={t(isArchived ? 'common.restore' : 'common.archive')}
          testID="card-archive"
          className="mt-4"
          onPress={save(!isArchived)}
        />
      )}
    </Screen>
  );
}

export function CardFormScreen({ route }: { route: RouteProp<RootRoutes, 'CardForm'> }) {
  const id = route.params?.id;
  const card = useRowsById('card').get(id ?? '');
  const mayEdit = useMayEdit();
  if (id && !card) return <GoneScreen />;
  if (card && !mayEdit({ entity: 'card', row: card })) return <GoneScreen reason="keeper_only" />;
  return <CardForm key={id} card={card} />;
}
