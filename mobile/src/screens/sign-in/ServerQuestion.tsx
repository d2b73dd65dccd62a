import { hostOf } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { Button, Card, ErrorText, Text } from '@/components';
import { Heading, Remark } from '@/features/account';
import { useSession } from '@/hooks';
import { useServer, useSwitchServer } from '@/hooks/server';
import { holdsUnrestoredRows } from '@/stores/ledger-lifecycle';
import { Page } from './Page';

/** Nothing is sent to a server until the member has seen its host and agreed. */
export function ServerQuestion({ server, onCancel }: { server: string; onCancel: () => void }) {
  const { t } = useTranslation();
  const switching = useSwitchServer();
  const current = hostOf(useServer());
  const signedIn = useSession().status === 'signedIn';
  return (
    <Page testID="server-question">
      <Heading icon="server-outline" title={t('signIn.server.title')} body={t('signIn.server.body')} />
      <Card tint="accent">
        <Text bold size="title" testID="server-host" className="text-center">
          {hostOf(server)}
        </Text>
      </Card>
      {server.startsWith('http:') && <Remark>{t('signIn.server.plain')}</Remark>}
      {signedIn && <Remark>{t('signIn.server.leaving', { host: current })}</Remark>}
      <ErrorText>{holdsUnrestoredRows() ? t('settings.signOut.onlyCopies') : undefined}</ErrorText>
      <ErrorText>{switching.isError ? t('signIn.server.silent') : undefined}</ErrorText>
      <Button
        label={t('signIn.server.connect')}
        busy={switching.isPending}
        testID="server-confirm"
        onPress={() => switching.mutate(server)}
      />
      <Button variant="quiet" label={t('common.cancel')} disabled={switching.isPending} onPress={onCancel} />
    </Page>
  );
}
