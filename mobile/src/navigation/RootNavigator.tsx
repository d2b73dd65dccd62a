import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { withdrawQuestion } from '@/components/overlays/Dialog';
import { dismissToast } from '@/components/overlays/Toast';
import { useSession } from '@/hooks';
import { OnboardingScreen } from '@/screens/onboarding';
import { SignInScreen } from '@/screens/sign-in';
import { LedgerGate } from '@/screens/sync';
import { Container } from './Container';
import { LedgerStack } from './LedgerStack';
import type { RootRoutes } from './routes';
import { STACK_OPTIONS } from './stack';

const { Navigator, Screen } = createNativeStackNavigator<RootRoutes>();

/** What was put to one member in one household must not be read, or answered, by the next. */
function clearOverlays(): void {
  withdrawQuestion();
  dismissToast();
}

export function RootNavigator() {
  const { status, userId, householdId } = useSession();
  useEffect(() => clearOverlays, [userId, householdId]);
  if (status === 'loading') return null;
  if (householdId) {
    return (
      <LedgerGate>
        <LedgerStack />
      </LedgerGate>
    );
  }
  return (
    <Container>
      <Navigator screenOptions={STACK_OPTIONS}>
        {status === 'signedOut' ? (
          <Screen name="SignIn" component={SignInScreen} />
        ) : (
          <Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Navigator>
    </Container>
  );
}
