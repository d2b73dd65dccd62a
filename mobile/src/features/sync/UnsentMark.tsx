import { useTranslation } from 'react-i18next';

import { useIsUnsent } from '@/hooks';
import { Mark } from './Mark';

/** Goes on a row, and shows while a change to that row could not be sent. */
export function UnsentMark({ rowId, className }: { rowId: string; className?: string }) {
  const { t } = useTranslation();
  if (!useIsUnsent(rowId)) return null;
  const label = t('common.willRetry');
  return <Mark icon="cloud-upload-outline" tone="nearText" testID="unsent-mark" label={label} className={className} />;
}
