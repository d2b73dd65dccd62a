import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button, Card, confirm, Text } from '@/components';
import { useUnsentChanges } from '@/hooks';

/** After a restore: what this phone holds of a member whom the backup does not know. */
export function SetAsideCard() {
  const { t } = useTranslation();
  const { setAside, adoptSetAside } = useUnsentChanges();
  const adopting = useMutation({ mutationFn: adoptSetAside });
  const title = t('sync.setAside', { count: setAside });
  const label = t('sync.adopt');

  async function adopt() {
    if (await confirm({ title, message: t('sync.adoptMessage'), confirmLabel: label })) adopting.mutate();
  }

  return (
    <Card className="mb-2.5 gap-2">
      <Text bold>{title}</Text>
      <Text size="support" tone="muted">
        {t('sync.setAsideMessage')}
      </Text>
      <Button small label={label} busy={adopting.isPending} onPress={() => void adopt()} className="mt-1 self-end" />
    </Card>
  );
}
