import { type InboxKey, MAX_INBOX_KEYS } from '@family-ledger/core';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  confirm,
  Header,
  IconButton,
  RowGroup,
  Screen,
  SectionTitle,
  SettingsRow,
  Text,
  toast,
} from '@/components';
import { RequestErrorText, useAttempt } from '@/features/account';
import { useInboxKeys } from '@/hooks/inbox-keys';
import { useServer } from '@/hooks/server';
import { useFormat } from '@/i18n';
import { wallTimeAt } from '@/services/clock/wall-clock';

const STEPS = ['trigger', 'request', 'authorize'] as const;

function Copyable({ name, value, testID }: { name: string; value: string; testID: string }) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const copy = () => attempt(setStringAsync(value).then(() => toast(t('messages.inbox.copied'))));
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text size="caption" tone="muted">
          {name}
        </Text>
        <Text bold selectable size="support" testID={testID} className="web:break-all">
          {value}
        </Text>
      </View>
      <IconButton icon="copy-outline" label={t('messages.inbox.copy', { name })} className="-mr-2" onPress={copy} />
    </View>
  );
}

function KeyRow({ inboxKey, revoke }: { inboxKey: InboxKey; revoke: (id: string) => Promise<unknown> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const attempt = useAttempt();
  const { id, created_at, last_used_at } = inboxKey;
  async function ask() {
    const agreed = await confirm({
      title: t('messages.inbox.revokeTitle'),
      message: t('messages.inbox.revokeBody'),
      confirmLabel: t('messages.inbox.revoke'),
      danger: true,
    });
    if (agreed) await attempt(revoke(id));
  }
  return (
    <SettingsRow
      icon="key-outline"
      label={t('messages.inbox.made', { date: format.date(wallTimeAt(new Date(created_at)).day) })}
      detail={
        last_used_at ? t('messages.inbox.used', { time: format.dateTime(last_used_at) }) : t('messages.inbox.unused')
      }
      trailing={
        <Button small variant="danger" label={t('messages.inbox.revoke')} testID="inbox-revoke" onPress={ask} />
      }
    />
  );
}

export function InboxScreen() {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { list, create, revoke } = useInboxKeys();
  const server = useServer();
  const keys = list.data ?? [];
  const made = keys.some(({ id }) => id === create.data?.id) && create.data;
  const isFull = keys.length >= MAX_INBOX_KEYS;
  return (
    <Screen
      header={<Header back title={t('messages.inbox.title')} />}
      footer={
        <Button
          variant={made ? 'secondary' : 'primary'}
          label={isFull ? t('messages.inbox.full', { count: MAX_INBOX_KEYS }) : t('messages.inbox.create')}
          disabled={isFull}
          busy={create.isPending}
          testID="inbox-create"
          onPress={() => attempt(create.mutateAsync())}
        />
      }
    >
      <Text className="px-1">{t('messages.inbox.intro')}</Text>
      <Text size="support" tone="muted" className="px-1">
        {t('messages.inbox.scope')}
      </Text>
      <Card tint={made ? 'accent' : undefined} className="gap-2 py-3">
        <Copyable name={t('messages.inbox.address')} value={`${server}/inbox`} testID="inbox-address" />
        {made && <Copyable name={t('messages.inbox.header')} value={`Bearer ${made.key}`} testID="inbox-key" />}
        {made && (
          <Text size="support" tone="accentText">
            {t('messages.inbox.once')}
          </Text>
        )}
      </Card>
      <RequestErrorText error={list.error} />
      {keys.length > 0 && (
        <>
          <SectionTitle title={t('messages.inbox.keys')} />
          <RowGroup>
            {keys.map((key) => (
              <KeyRow key={key.id} inboxKey={key} revoke={revoke.mutateAsync} />
            ))}
          </RowGroup>
        </>
      )}
      <SectionTitle title={t('messages.inbox.setup')} />
      <Card className="gap-3">
        {STEPS.map((step, index) => (
          <View key={step} className="flex-row gap-3">
            <Text bold size="support" tone="accentText">
              {index + 1}
            </Text>
            <Text size="support" className="flex-1">
              {t(`messages.inbox.${step}`)}
            </Text>
          </View>
        ))}
      </Card>
    </Screen>
  );
}
