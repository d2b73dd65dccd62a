import type { ImportChoices, ImportPreview, PastImport } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { Button, Header, Screen, useFailureToast } from '@/components';
import { useImportDraft } from '@/hooks/imports';
import { useFormat } from '@/i18n';
import { ColumnRows } from './ColumnRows';
import { FileSummary } from './FileSummary';
import { FirstEntries } from './FirstEntries';
import { Gaps } from './Gaps';
import { MappingRows } from './MappingRows';
import { OutcomeRows } from './OutcomeRows';
import { Questions } from './Questions';
import { ReadingRows } from './ReadingRows';
import { counting } from './wording';
import { WorkBar } from '@/features/long-work';

interface PreviewProps {
  first: ImportPreview;
  tripId?: string;
  onApplied: (done: PastImport) => void;
  onCancel: () => void;
}

export function Preview({ first, tripId, onApplied, onCancel }: PreviewProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const showFailure = useFailureToast();
  const draft = useImportDraft(first, tripId);
  const { preview, previewing, applying } = draft;
  const { added, billed, questions } = preview;

  const choose = (change: (choices: ImportChoices) => ImportChoices) => void draft.choose(change).catch(showFailure);
  // Read another way, the file has other entries, so what was said of its duplicates no longer holds.
  const reread = (reading: ImportChoices) => choose((choices) => ({ ...choices, ...reading, add_anyway: undefined }));

  function actionLabel(): string {
    if (applying) return t('imports.preview.applying');
    if (questions.length > 0) return t('errors.import_question');
    if (added > 0) return t('imports.preview.apply', counting(added, format));
    return billed > 0 ? t('imports.preview.applyBilled', counting(billed, format)) : t('imports.preview.nothingNew');
  }

  const asksColumns = questions.some(({ about }) => about === 'columns');
  return (
    <Screen
      testID="import-preview"
      header={<Header back={applying || onCancel} title={t('imports.preview.title')} />}
      footer={
        <>
          {applying && <WorkBar label={t('imports.preview.applying')} />}
          <Button
            label={actionLabel()}
            busy={applying || previewing}
            disabled={questions.length > 0 || added + billed === 0}
            testID="import-apply"
            onPress={() => void draft.apply().then(onApplied, showFailure)}
          />
        </>
      }
    >
      <Questions questions={questions} onAnswer={reread} />
      {asksColumns && <ColumnRows preview={preview} onChange={reread} />}
      {questions.length === 0 && (
        <>
          <Gaps gaps={preview.gaps} />
          <FileSummary preview={preview} />
          <OutcomeRows preview={preview} choose={choose} />
          <MappingRows preview={preview} choose={choose} />
          <FirstEntries entries={preview.first_entries} />
          {preview.source === 'columns' && <ColumnRows preview={preview} onChange={reread} />}
        </>
      )}
      <ReadingRows reading={preview.reading} onChange={reread} />
    </Screen>
  );
}
