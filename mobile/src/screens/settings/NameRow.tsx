import { MemberName } from '@family-ledger/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  closeUnlessEdited,
  FormTextField,
  SettingsRow,
  Sheet,
  useEntityForm,
  type IconName,
} from '@/components';
import { RequestErrorText } from '@/features/account';

interface NameProps {
  label: string;
  name: string;
  rename: (name: string) => Promise<unknown>;
}

function NameSheet({ label, name, rename, onClose }: NameProps & { onClose: () => void }) {
  const { t } = useTranslation();
  // A household's name follows the same rule as a member's.
  const { control, handleSubmit, formState } = useEntityForm(MemberName, { display_name: name });
  const save = useMutation({ mutationFn: rename, onSuccess: onClose });
  const submit = handleSubmit((form) => save.mutate(form.display_name.trim()));
  return (
    <Sheet
      title={label}
      onClose={closeUnlessEdited(formState.isDirty, onClose)}
      footer={
        <Button label={t('common.save')} busy={save.isPending} testID="name-save" onPress={() => void submit()} />
      }
    >
      <FormTextField
        control={control}
        name="display_name"
        label={label}
        hideLabel
        autoFocus
        enterKeyHint="done"
        testID="name-field"
        onSubmitEditing={() => void submit()}
      />
      <RequestErrorText error={save.error} />
    </Sheet>
  );
}

interface NameRowProps extends NameProps {
  icon: IconName;
  editable?: boolean;
  testID: string;
}

export function NameRow({ icon, editable = true, testID, ...named }: NameRowProps) {
  const [open, setOpen] = useState(false);
  const edit = editable ? () => setOpen(true) : undefined;
  return (
    <>
      <SettingsRow icon={icon} label={named.label} value={named.name} testID={testID} onPress={edit} />
      {open && <NameSheet {...named} onClose={() => setOpen(false)} />}
    </>
  );
}
