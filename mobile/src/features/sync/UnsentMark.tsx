import { useIsUnsent } from '@/hooks';
import { Mark } from './Mark';
import { useUnsentLabel } from './use-unsent-label';

/** Goes on a row, and shows while a change to that row could not be sent. */
export function UnsentMark({ rowId, className }: { rowId: string; className?: string }) {
  const label = useUnsentLabel();
  if (!useIsUnsent(rowId)) return null;
  return <Mark icon="cloud-upload-outline" tone="nearText" testID="unsent-mark" label={label} className={className} />;
}
