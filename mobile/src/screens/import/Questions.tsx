import type { ImportQuestion, ReadingChoices } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { Card, OptionPicker, PickerField, Text } from '@/components';
import { useReadingOptions } from './reading-options';

interface QuestionsProps {
  questions: ImportQuestion[];
  onAnswer: (reading: ReadingChoices) => void;
}

export function Questions({ questions, onAnswer }: QuestionsProps) {
  const { t } = useTranslation();
  const options = useReadingOptions();
  return questions.map(({ about, value }) => (
    <Card key={about} hero tint="accent" className="gap-2" testID="import-question">
      <Text bold>{t(`imports.questions.${about}`, { value })}</Text>
      {about !== 'columns' && (
        <PickerField
          hideLabel
          label={t(`imports.reading.${about}`)}
          value={undefined}
          placeholder={t('imports.questions.choose')}
          testID="import-answer"
          picker={(sheet) => (
            <OptionPicker
              {...sheet}
              options={options[about]}
              value={undefined}
              onPick={(answer) => onAnswer({ [about]: answer })}
            />
          )}
        />
      )}
    </Card>
  ));
}
