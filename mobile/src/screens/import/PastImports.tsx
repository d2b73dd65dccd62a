import type { PastImport } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, confirm, ErrorText, RowGroup, SectionTitle, Text, toast, useFailureToast } from '@/components';
import { errorCode, useMembersById } from '@/hooks';
import { usePastImports, useUndoImport } from '@/hooks/imports';
import { useFormat } from '@/i18n';
import { countsText, sourceName } from './wording';
import { WorkBar } from '@/features/long-work';

function PastImportRow({ past }: { past: PastImport }) {
  const { t } = useTranslation();
  const format = useFormat();
  const member = useMembersById().get(past.member_id);
  const showFailure = useFailureToast();
  const { mutateAsync: undo, isPending } = useUndoImport();

  async function askAndUndo() {
    const question = {
      title: t('imports.undo.title'),
      confirmLabel: t('common.undo'),
      danger: true,
      irreversible: true,
    };
    if (!(await confirm({ ...question, message: t('imports.undo.message') }))) return;
    try {
      await undo({ id: past.id });
    } catch (error) {
      if (errorCode(error) !== 'import_edited') throw error;
      const edited = { title: t('imports.undo.editedTitle'), message: t('imports.undo.editedMessage') };
      if (!(await confirm({ ...question, ...edited }))) return;
      await undo({ id: past.id, edited: 'discard' });
    }
    toast(t('imports.undo.done'));
  }

  return (
    <View testID="past-import" className="gap-2 px-4 py-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text numberOfLines={1}>{past.name || sourceName(past.source, t)}</Text>
          <Text size="caption" tone="muted">
            {countsText(past, t, format)}
          </Text>
          <Text size="caption" tone="muted">
            {[format.memberName(member), format.dateTime(past.applied_at)].join(' · ')}
          </Text>
        </View>
        <Button
          small
          variant="secondary"
          label={t('common.undo')}
          busy={isPending}
          testID="import-undo"
          onPress={() => void askAndUndo().catch(showFailure)}
        />
      </View>
      {isPending && <WorkBar label={t('imports.undo.working')} />}
    </View>
  );
}

export function PastImports() {
  const { t } = useTranslation();
  const format = useFormat();
  const { data, error, refetch } = usePastImports();
  if (error && !data) {
    return (
      <View className="items-center gap-1 pt-2">
        <ErrorText>{format.error(errorCode(error))}</ErrorText>
        <Button small variant="quiet" label={t('common.retry')} onPress={() => void refetch()} />
      </View>
    );
  }
  if (!data?.length) return null;
  return (
    <>
      <SectionTitle title={t('imports.past')} />
      <RowGroup>
        {data.map((past) => (
          <PastImportRow key={past.id} past={past} />
        ))}
      </RowGroup>
    </>
  );
}
