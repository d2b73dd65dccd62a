import { useTranslation } from 'react-i18next';

import { Mark } from './Mark';

interface NeedsRateMarkProps {
  /** A total's `pending`. */
  count: number;
  onPress?: () => void;
  className?: string;
}

/** Goes beside a total that leaves out entries which have no rate yet. */
export function NeedsRateMark({ count, ...mark }: NeedsRateMarkProps) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Mark {...mark} icon="time-outline" tone="nearText" testID="needs-rate" label={t('common.needRate', { count })} />
  );
}
