import {
  dueMonths,
  editedRule,
  firstDay,
  hasBegun,
  havingSeen,
  monthOf,
  monthsAddedBy,
  newRow,
  RecurringRule,
} from '@family-ledger/core';
import type { RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  confirm,
  GoneScreen,
  Header,
  IconButton,
  Screen,
  Text,
  useCommit,
  useDiscardGuard,
  useEntityForm,
} from '@/components';
import { useHomeCurrency, useMe, useMembersById, useNewRow, useRemove, useRowsById, useSave, useToday } from '@/hooks';
import { useMayEdit } from '@/hooks/keeper';
import type { RootRoutes } from '@/navigation/routes';
import { MoneyFields } from './MoneyFields';
import { RuleFacts } from './RuleFacts';
import { SavingNotice } from './SavingNotice';
import { ScheduleFields } from './ScheduleFields';

function RuleForm({ stored }: { stored: RecurringRule | undefined }) {
  const { t } = useTranslation();
  const blank = useNewRow();
  const me = useMe();
  const currency = useHomeCurrency();
  const today = useToday();
  const write = useSave();
  const remove = useRemove();
  const commit = useCommit();
  const [initial] = useState(
    () =>
      stored ??
      newRow('recurring_rule', { ...blank(), member_id: me.id, currency, start_month: firstDay(monthOf(today)) }),
  );
  const rule = stored ?? initial;
  const keeperLeft = Boolean(useMembersById().get(rule.member_id)?.deleted_at);
  const { control, handleSubmit, formState } = useEntityForm(RecurringRule, initial);
  const opened = havingSeen(initial, stored, 'active');
  const leave = useDiscardGuard(formState.isDirty);

  const mayStop = (name: string) =>
    confirm({
      title: t('recurring.stopTitle', { name }),
      message: t('recurring.stopMessage'),
      confirmLabel: t('recurring.stop'),
      danger: true,
    });
  const save = (active: boolean) =>
    handleSubmit(async (typed) => {
      const edit = { ...typed, name: typed.name.trim(), active };
      if (rule.active && !active && !(await mayStop(edit.name))) return;
      const row = stored ? editedRule(opened, edit, today) : edit;
      const message = active === rule.active ? undefined : t(active ? 'recurring.resumed' : 'recurring.stopped');
      // Undo would take back the rule and leave any entries that it has just made.
      const undoable = (stored ? monthsAddedBy(stored, edit, today) : dueMonths(row, today)).length === 0;
      const saving = () =>
        write([{ entity: 'recurring_rule', row, opened }]).then((undo) => (undoable ? undo : undefined));
      if (await commit(saving, message)) leave();
    });

  async function discard() {
    const sure = await confirm({
      title: t('recurring.deleteTitle', { name: rule.name }),
      message: t('recurring.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (sure && (await commit(() => remove([{ entity: 'recurring_rule', row: rule }]), t('recurring.deleted'))))
      leave();
  }

  const deleteButton = stored && (
    <IconButton
      icon="trash-outline"
      tone="danger"
      label={t('common.delete')}
      testID="rule-delete"
      className="-mr-2"
      onPress={discard}
    />
  );
  const footer = (
    <>
      <SavingNotice control={control} rule={rule} editing={stored !== undefined} />
      {/* On a small phone the field at fault may be scrolled out of view. */}
      {Object.keys(formState.errors).length > 0 && (
        <Text size="support" tone="danger" className="text-center">
          {t('recurring.invalid')}
        </Text>
      )}
      <Button label={t('common.save')} testID="rule-save" onPress={save(rule.active)} />
    </>
  );
  return (
    <Screen
      header={<Header back title={t(stored ? 'recurring.edit' : 'recurring.add')} right={deleteButton} />}
      footer={footer}
    >
      <MoneyFields control={control} />
      <ScheduleFields control={control} begun={stored !== undefined && hasBegun(stored, today)} />
      {stored && !keeperLeft && (
        <Button
          variant={rule.active ? 'danger' : 'secondary'}
          icon={rule.active ? 'pause' : 'play'}
          label={t(rule.active ? 'recurring.stop' : 'recurring.resume')}
          testID={rule.active ? 'rule-stop' : 'rule-resume'}
          className="mt-2"
          onPress={save(!rule.active)}
        />
      )}
    </Screen>
  );
}

export function RuleFormScreen({ route }: { route: RouteProp<RootRoutes, 'RuleForm'> }) {
  const id = route.params?.id;
  const rule = useRowsById('recurring_rule').get(id ?? '');
  const mayEdit = useMayEdit();
  if (id && !rule) return <GoneScreen />;
  if (rule && !mayEdit({ entity: 'recurring_rule', row: rule })) return <RuleFacts rule={rule} />;
  return <RuleForm key={id} stored={rule} />;
}
