import { useTranslation } from 'react-i18next';

import { Sheet, Text } from '@/components';
import { QrCode } from '@/components/base/QrCode';
import { Remark } from '@/features/account';

export function InviteSheet({ link, onClose }: { link: string; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('sharing.invite.title')} onClose={onClose} testID="invite-sheet">
      <QrCode text={link} label={t('sharing.invite.qr')} testID="invite-qr-code" />
      <Text selectable size="support" testID="invite-link" className="text-center">
        {link}
      </Text>
      <Remark>{t('sharing.invite.scan')}</Remark>
    </Sheet>
  );
}
