import { useTranslation } from 'react-i18next';

import { useEmail } from '@/hooks';
import { Text } from '@/components/base/Text';

/** Nothing until the address is known. */
export function SignedInAs({ className }: { className: string }) {
  const { t } = useTranslation();
  const email = useEmail();
  if (!email) return null;
  return (
    <Text size="support" tone="muted" numberOfLines={1} testID="signed-in-as" className={className}>
      {t('settings.signedInAs', { email })}
    </Text>
  );
}
