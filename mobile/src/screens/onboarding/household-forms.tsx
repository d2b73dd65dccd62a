import { normalizeInviteCode, readLink, type JoinRequest, type NewHousehold } from '@family-ledger/core';
import type { Control, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, CurrencySheet, CurrencyTile, FormTextField, PickerField, useField } from '@/components';
import { RequestErrorText } from '@/features/account';
import { errorCode, useCreateHousehold, useJoinHousehold } from '@/hooks';
import { useFormat } from '@/i18n';

function HomeCurrencyField({ control }: { control: Control<NewHousehold> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { value, onChange } = useField({ control, name: 'home_currency' });
  return (
    <PickerField
      label={t('settings.homeCurrency.title')}
      hint={t('onboarding.create.currencyHint')}
      leading={<CurrencyTile currency={value} />}
      value={`${value} · ${format.currencyName(value)}`}
      testID="onboarding-currency"
      picker={(sheet) => <CurrencySheet {...sheet} value={value} onPick={onChange} />}
    />
  );
}

function useDisplayNameField(submit: () => unknown) {
  const { t } = useTranslation();
  return {
    name: 'display_name',
    label: t('settings.displayName'),
    hint: t('onboarding.displayNameHint'),
    autoComplete: 'given-name',
    enterKeyHint: 'done',
    testID: 'onboarding-display-name',
    onSubmitEditing: () => void submit(),
  } as const;
}

export function CreateForm({ form: { control, handleSubmit } }: { form: UseFormReturn<NewHousehold> }) {
  const { t } = useTranslation();
  const create = useCreateHousehold();
  const submit = handleSubmit((household) => create.mutate(household));
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('settings.householdName')}
        placeholder={t('onboarding.create.nameExample')}
        testID="onboarding-name"
      />
      <HomeCurrencyField control={control} />
      <FormTextField control={control} {...useDisplayNameField(submit)} />
      <RequestErrorText error={create.error} />
      <Button
        label={t('onboarding.create.submit')}
        busy={create.isPending}
        testID="onboarding-submit"
        onPress={() => void submit()}
        className="mt-2"
      />
    </>
  );
}

/** With `invited`, the form has its code already. */
export function JoinForm({ form, invited = false }: { form: UseFormReturn<JoinRequest>; invited?: boolean }) {
  const { control, handleSubmit, setError, getValues, setValue } = form;
  const { t } = useTranslation();
  const join = useJoinHousehold();
  const isAboutCode = (error: unknown) => !invited && errorCode(error) === 'invite_not_found';
  const send = handleSubmit((request) =>
    join.mutate(
      { ...request, invite_code: normalizeInviteCode(request.invite_code) },
      { onError: (error) => isAboutCode(error) && setError('invite_code', { message: errorCode(error) }) },
    ),
  );
  function submit() {
    const pasted = readLink(getValues('invite_code'));
    if (pasted?.kind === 'invitation') setValue('invite_code', pasted.code);
    return send();
  }
  return (
    <>
      {!invited && (
        <FormTextField
          control={control}
          name="invite_code"
          label={t('settings.invite.title')}
          hint={t('onboarding.join.hint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          testID="onboarding-code"
          style={{ fontSize: 21, letterSpacing: 4 }}
        />
      )}
      <FormTextField control={control} {...useDisplayNameField(submit)} />
      {!isAboutCode(join.error) && <RequestErrorText error={join.error} />}
      <Button
        label={t('onboarding.join.submit')}
        busy={join.isPending}
        testID="onboarding-submit"
        onPress={() => void submit()}
        className="mt-2"
      />
    </>
  );
}
