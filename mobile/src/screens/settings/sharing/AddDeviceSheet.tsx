import { hostOf, type SignInPass } from '@family-ledger/core';
import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, toast } from '@/components';
import { QrCode } from '@/components/base/QrCode';
import { CodeBox, Remark, useAttempt } from '@/features/account';
import { useEmail } from '@/hooks';
import { usePublicUrl } from '@/hooks/server';

interface AddDeviceSheetProps {
  pass: SignInPass;
  onRenew: () => void;
  onClose: () => void;
}

export function AddDeviceSheet({ pass: { link, code, minutes }, onRenew, onClose }: AddDeviceSheetProps) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const email = useEmail();
  const host = hostOf(usePublicUrl());
  const [expired, setExpired] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setExpired(link), minutes * 60_000);
    return () => clearTimeout(timer);
  }, [link, minutes]);

  const copy = () => setStringAsync(link).then(() => toast(t('sharing.devices.copied')));
  return (
    <Sheet title={t('sharing.devices.add')} onClose={onClose} testID="device-sheet">
      {expired === link ? (
        <>
          <Remark>{t('sharing.devices.expired')}</Remark>
          <Button label={t('sharing.devices.renew')} onPress={onRenew} />
        </>
      ) : (
        <>
          <QrCode text={link} label={t('sharing.devices.qr')} testID="device-qr-code" />
          <Remark>{email ? t('sharing.devices.scanOrType', { host, email }) : t('sharing.devices.scan')}</Remark>
          {email ? <CodeBox code={code} testID="device-code" /> : null}
          <Button
            small
            variant="secondary"
            icon="copy-outline"
            label={t('sharing.devices.copy')}
            onPress={() => void attempt(copy())}
          />
          <Remark>{t('sharing.devices.warning', { minutes })}</Remark>
        </>
      )}
    </Sheet>
  );
}
