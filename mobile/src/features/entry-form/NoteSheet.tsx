import { checks } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { Button } from '@/components/controls/Button';
import { TextField } from '@/components/forms/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import type { EntryDraft } from './use-entry-draft';

/** Of Hangul or kana, which are the widest. Past the most lines the field scrolls. */
const CHARACTERS_A_LINE = 20;
const MOST_LINES = 12;
/** Enter still finishes the note. The web takes `blurOnSubmit` for that. */
const WRAPPED = { multiline: true, submitBehavior: 'blurAndSubmit', blurOnSubmit: true } as const;

/** However it is closed, the note is kept. */
export function NoteSheet({ draft, onClose }: { draft: EntryDraft; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [note, setNote] = useState(draft.choices.note);
  const error = checks.note(note.trim(), {});
  const keep = () => {
    if (note !== draft.choices.note) draft.choose({ note: note.trim() });
    onClose();
  };
  return (
    <Sheet
      title={t('common.note')}
      onClose={keep}
      footer={<Button label={t('common.done')} testID="note-done" onPress={keep} />}
    >
      <TextField
        autoFocus
        hideLabel
        {...WRAPPED}
        numberOfLines={Math.min(MOST_LINES, 1 + Math.ceil(note.length / CHARACTERS_A_LINE))}
        label={t('common.note')}
        placeholder={t('entry.notePlaceholder')}
        enterKeyHint="done"
        testID="note-text"
        value={note}
        error={error ? format.error(error) : undefined}
        onChangeText={setNote}
        onSubmitEditing={keep}
      />
    </Sheet>
  );
}
