import { Refusal } from '@family-ledger/core';
import { useQuery } from '@tanstack/react-query';
import * as Apple from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { useAttempt } from '@/features/account';
import { useAppleSignIn } from '@/hooks';
import { useScheme } from '@/theme';

const { BLACK, WHITE } = Apple.AppleAuthenticationButtonStyle;

/** Null when the member closes Apple's sheet. */
async function askApple() {
  const nonce = randomUUID();
  try {
    const answer = await Apple.signInAsync({ nonce, requestedScopes: [Apple.AppleAuthenticationScope.EMAIL] });
    const { identityToken, authorizationCode } = answer;
    if (identityToken && authorizationCode) {
      return { identity_token: identityToken, authorization_code: authorizationCode, nonce };
    }
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
  }
  throw new Refusal('apple_failed');
}

export function AppleButton() {
  const attempt = useAttempt();
  const signIn = useAppleSignIn();
  const scheme = useScheme();
  const available = useQuery({ queryKey: ['apple-sign-in'], queryFn: Apple.isAvailableAsync, networkMode: 'always' });
  // A build without Apple's entitlement would fail at the first tap.
  if (!available.data || Constants.expoConfig?.ios?.usesAppleSignIn === false) return null;
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={scheme === 'dark' ? WHITE : BLACK}
      cornerRadius={14}
      style={{ height: 52 }}
      testID="sign-in-apple"
      onPress={() => void attempt(askApple().then((credential) => credential && signIn.mutateAsync(credential)))}
    />
  );
}
