import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { choose, confirm, RowGroup, SectionTitle, SettingsRow } from '@/components';
import { SignedInAs, useAccountExits, useAttempt } from '@/features/account';
import { useLeaveHousehold, useMe, useMembers, useRenameMe, useUnsentChanges } from '@/hooks';
import { useServerSupports } from '@/hooks/capabilities';
import { holdsUnrestoredRows } from '@/stores/ledger-lifecycle';
import { NameRow } from './NameRow';
import { DevicesSheet } from './sharing';

/** The three ways out, each with a question that says what it costs. */
function useExits() {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const exits = useAccountExits();
  const leaving = useLeaveHousehold();
  const { unsent, sendNow } = useUnsentChanges();
  const count = unsent.length;

  const alone = useMembers().length === 1;
  const mustStay = useMe().role === 'owner' && !alone;

  const withUnsent = (body: string) =>
    count > 0 && !alone ? `${body}\n\n${t('settings.unsentSentFirst', { count })}` : body;
  const explainStaying = (title: string) => choose({ title, message: t('errors.owner_has_members'), options: [] });
  return {
    signOut() {
      const costs = [
        holdsUnrestoredRows() && t('settings.signOut.onlyCopies'),
        count > 0 && t('settings.signOut.unsent', { count }),
      ];
      return exits.signOut(costs.filter(Boolean).join('\n\n') || t('settings.signOut.body'));
    },
    async leave() {
      if (mustStay) return void explainStaying(t('settings.leave.action'));
      const agreed = await confirm({
        title: t(alone ? 'settings.leave.soleTitle' : 'settings.leave.title'),
        message: withUnsent(t(alone ? 'settings.leave.soleBody' : 'settings.leave.body')),
        confirmLabel: t(alone ? 'settings.leave.soleConfirm' : 'settings.leave.confirm'),
        danger: true,
        irreversible: true,
      });
      if (agreed) await attempt(leaving.mutateAsync({ keep_household: !alone }));
    },
    deleteAccount: () =>
      mustStay
        ? explainStaying(t('settings.deleteAccount.action'))
        : exits.deleteAccount(
            withUnsent(t(alone ? 'settings.deleteAccount.soleBody' : 'settings.deleteAccount.body')),
            { keep_household: !alone },
            sendNow,
          ),
  };
}

export function AccountSection() {
  const { t } = useTranslation();
  const me = useMe();
  const listsDevices = useServerSupports('devices');
  const [showingDevices, setShowingDevices] = useState(false);
  const renameMe = useRenameMe();
  const exits = useExits();
  return (
    <>
      <SectionTitle title={t('settings.sections.account')} />
      <SignedInAs className="-mt-1 px-1" />
      <RowGroup>
        <NameRow
          icon="person-outline"
          label={t('settings.displayName')}
          name={me.display_name ?? ''}
          testID="settings-display-name"
          rename={renameMe.mutateAsync}
        />
        {listsDevices && (
          <SettingsRow
            icon="phone-portrait-outline"
            label={t('sharing.devices.title')}
            testID="settings-devices"
            onPress={() => setShowingDevices(true)}
          />
        )}
        <SettingsRow
          icon="log-out-outline"
          label={t('settings.signOut.action')}
          testID="settings-sign-out"
          onPress={() => void exits.signOut()}
        />
        <SettingsRow
          danger
          icon="walk-outline"
          label={t('settings.leave.action')}
          testID="settings-leave"
          onPress={() => void exits.leave()}
        />
        <SettingsRow
          danger
          icon="trash-outline"
          label={t('settings.deleteAccount.action')}
          testID="settings-delete-account"
          onPress={() => void exits.deleteAccount()}
        />
      </RowGroup>
      {showingDevices && <DevicesSheet onClose={() => setShowingDevices(false)} />}
    </>
  );
}
