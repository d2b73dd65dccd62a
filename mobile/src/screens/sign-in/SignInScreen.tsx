import { SignInRequest } from '@family-ledger/core';
import { useState } from 'react';

import { useEntityForm } from '@/components';
import { LanguageSwitch, ObstacleHeading } from '@/features/account';
import { useInvitation, useServer, useStorageObstacle } from '@/hooks/server';
import { CodeStep } from './CodeStep';
import { type CodeWanted, EmailStep } from './EmailStep';
import { OpenAppButton } from './OpenAppButton';
import { Page } from './Page';

export function SignInScreen() {
  // The form lives here, so that coming back from the code finds the address as it was typed.
  const form = useEntityForm(SignInRequest);
  const [wanted, setWanted] = useState<CodeWanted | null>(null);
  const obstacle = useStorageObstacle();
  const server = useServer();
  const { code } = useInvitation();
  if (obstacle) {
    return (
      <Page header={<LanguageSwitch />} testID="sign-in">
        <ObstacleHeading obstacle={obstacle} />
        {code && <OpenAppButton link={{ kind: 'invitation', code, server }} />}
      </Page>
    );
  }
  return (
    <Page header={<LanguageSwitch />} testID="sign-in">
      {wanted ? <CodeStep {...wanted} onBack={() => setWanted(null)} /> : <EmailStep form={form} onNext={setWanted} />}
    </Page>
  );
}
