import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

export const hasBiometrics = (): Promise<boolean> => isEnrolledAsync().then(Boolean, () => false);

/** True only for a recognised face or finger. A refusal, a cancel or a fault all mean "use the PIN". */
export async function passesBiometrics(promptMessage: string, cancelLabel: string): Promise<boolean> {
  const options = { promptMessage, cancelLabel, fallbackLabel: '', disableDeviceFallback: true };
  const result = await authenticateAsync(options).catch(() => null);
  return result?.success === true;
}
