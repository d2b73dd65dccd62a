import { JoinRequest, NewHousehold } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Screen, Segmented, Text, useEntityForm } from '@/components';
import { Heading, LanguageSwitch, SignedInAs, useAccountExits } from '@/features/account';
import { StrandedChanges } from '@/features/sync/StrandedChanges';
import { errorCode, useFindHousehold, useSession } from '@/hooks';
import { useInvitation } from '@/hooks/server';
import { useDeviceLocale, useFormat } from '@/i18n';
import { keepInvitation } from '@/stores/invitation';
import { CreateForm, JoinForm } from './household-forms';
import { suggestedCurrency } from './suggested-currency';

const WAYS = ['create', 'join'] as const;

/** With an invitation, the name is all that is left to type. */
function Invited({ code, household }: { code: string; household?: string }) {
  const { t } = useTranslation();
  const title = household ? t('signIn.invited.title', { household }) : t('onboarding.join.submit');
  return (
    <>
      <Heading icon="people" title={title} />
      <JoinForm invited form={useEntityForm(JoinRequest, { invite_code: code })} />
      <Button variant="quiet" label={t('signIn.invited.decline')} onPress={() => keepInvitation(null)} />
    </>
  );
}

function Choice({ staleInvitation }: { staleInvitation: boolean }) {
  const { t } = useTranslation();
  const { notice } = useSession();
  const home_currency = suggestedCurrency(useDeviceLocale().conventions.region, useFormat().language);
  // Both forms live here, so that looking at the other one loses nothing.
  const forms = { create: useEntityForm(NewHousehold, { home_currency }), join: useEntityForm(JoinRequest) };
  const [way, setWay] = useState<(typeof WAYS)[number]>(staleInvitation ? 'join' : 'create');

  function switchTo(next: typeof way) {
    const { display_name } = forms[way].getValues();
    forms.create.setValue('display_name', display_name);
    forms.join.setValue('display_name', display_name);
    setWay(next);
  }

  return (
    <>
      <Heading icon="home" title={t('onboarding.title')} body={t('onboarding.body')} />
      {notice === 'removed' && (
        <Card tint="accent" role="status">
          <Text size="support">{t('onboarding.removed')}</Text>
        </Card>
      )}
      <StrandedChanges />
      {staleInvitation && (
        <Card tint="accent" role="status">
          <Text size="support">{t('signIn.invited.stale')}</Text>
        </Card>
      )}
      <Segmented
        label={t('onboarding.title')}
        options={WAYS.map((value) => ({
          value,
          label: t(`onboarding.${value}.title`),
          testID: `onboarding-${value}`,
        }))}
        value={way}
        onChange={switchTo}
      />
      {way === 'create' ? <CreateForm form={forms.create} /> : <JoinForm form={forms.join} />}
    </>
  );
}

/** Whoever may already have a household is offered nothing that would replace or delete it. */
function Unchecked() {
  const { t } = useTranslation();
  const exits = useAccountExits();
  const finding = useFindHousehold();
  return (
    <Screen header={<LanguageSwitch />} testID="household-unchecked">
      <View className="grow gap-4 px-2 pt-5">
        <Heading
          icon="cloud-offline-outline"
          title={t('onboarding.uncheckedTitle')}
          body={t('onboarding.uncheckedBody')}
        />
        <Button label={t('common.retry')} busy={finding.isPending} onPress={() => finding.mutate()} />
      </View>
      <Button small variant="quiet" label={t('settings.signOut.action')} onPress={() => void exits.signOut()} />
    </Screen>
  );
}

export function OnboardingScreen() {
  const { t } = useTranslation();
  const exits = useAccountExits();
  const { householdUnknown } = useSession();
  const { code, household, error } = useInvitation();
  const stale = errorCode(error) === 'invite_not_found';
  if (householdUnknown) return <Unchecked />;
  return (
    <Screen header={<LanguageSwitch />} testID="onboarding">
      <View className="grow gap-2.5 px-2 pt-5">
        {code && !stale ? <Invited key={code} code={code} household={household} /> : <Choice staleInvitation={stale} />}
      </View>
      <SignedInAs className="-mb-2 pt-2 text-center" />
      <View className="flex-row flex-wrap justify-center">
        <Button small variant="quiet" label={t('settings.signOut.action')} onPress={() => void exits.signOut()} />
        <Button
          small
          variant="quiet"
          label={t('settings.deleteAccount.action')}
          onPress={() => void exits.deleteAccount(t('settings.deleteAccount.aloneBody'), { keep_household: true })}
        />
      </View>
    </Screen>
  );
}
