import type { Device, SignInPass } from '@family-ledger/core';
import type { TFunction } from 'i18next';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, confirm, EmptyState, RowGroup, SettingsRow, Sheet, toast } from '@/components';
import { Remark, useAttempt } from '@/features/account';
import { errorCode } from '@/hooks';
import { useDevicePass, useDevices } from '@/hooks/devices';
import { useFormat } from '@/i18n';
import { AddDeviceSheet } from './AddDeviceSheet';

const isHandheld = ({ system }: Device) => system === 'iOS' || system === 'Android';

function nameOf({ system, browser }: Device, t: TFunction): string {
  if (!system) return browser ?? t('sharing.devices.unknown');
  return browser ? t('sharing.devices.browser', { browser, system }) : t('sharing.devices.app', { system });
}

function DeviceRow({ device, onEnd }: { device: Device; onEnd: (id: string) => Promise<unknown> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const attempt = useAttempt();
  const name = nameOf(device, t);

  async function end() {
    const agreed = await confirm({
      title: t('sharing.devices.endTitle', { name }),
      message: t('sharing.devices.endBody'),
      confirmLabel: t('settings.signOut.action'),
      danger: true,
    });
    if (agreed) await attempt(onEnd(device.id));
  }

  const lastUsed = t('sharing.devices.lastUsed', { when: format.dateTime(device.last_used_at) });
  return (
    <SettingsRow
      icon={isHandheld(device) ? 'phone-portrait-outline' : 'laptop-outline'}
      label={name}
      detail={device.current ? t('sharing.devices.current') : lastUsed}
      testID="device"
      trailing={
        !device.current && (
          <Button
            small
            variant="quiet"
            label={t('settings.signOut.action')}
            aria-label={t('sharing.devices.endNamed', { name })}
            testID="device-end"
            className="-mr-3"
            onPress={() => void end()}
          />
        )
      }
    />
  );
}

export function DevicesSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const attempt = useAttempt();
  const making = useDevicePass();
  /** The pass on show, and the devices that were signed in before it. */
  const [offer, setOffer] = useState<{ pass: SignInPass; known: string[] } | null>(null);
  const [usedLink, setUsedLink] = useState<string | null>(null);
  const shown = offer && offer.pass.link !== usedLink ? offer : null;
  const { devices, ending } = useDevices({ watching: shown !== null });
  const listed = devices.data ?? [];

  if (shown && listed.some(({ id }) => !shown.known.includes(id))) setUsedLink(shown.pass.link);
  useEffect(() => void (usedLink && toast(t('sharing.devices.added'))), [usedLink, t]);

  const add = () => attempt(making.mutateAsync().then((pass) => setOffer({ pass, known: listed.map(({ id }) => id) })));
  if (shown) return <AddDeviceSheet pass={shown.pass} onRenew={() => void add()} onClose={() => setOffer(null)} />;
  return (
    <Sheet
      title={t('sharing.devices.title')}
      onClose={onClose}
      testID="devices"
      footer={
        devices.data && (
          <Button
            icon="qr-code-outline"
            label={t('sharing.devices.add')}
            busy={making.isPending}
            testID="device-add"
            onPress={() => void add()}
          />
        )
      }
    >
      {devices.isPending && <Remark>{t('common.loading')}</Remark>}
      {devices.isLoadingError && (
        <EmptyState
          icon="cloud-offline-outline"
          message={format.error(errorCode(devices.error))}
          action={{ label: t('common.retry'), onPress: () => void devices.refetch() }}
        />
      )}
      {devices.data && (
        <RowGroup>
          {listed.map((device) => (
            <DeviceRow key={device.id} device={device} onEnd={ending.mutateAsync} />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
