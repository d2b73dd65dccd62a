import { useTranslation } from 'react-i18next';

import { Text } from '@/components/base/Text';

/** Goes beside a total that holds a figure from a rate more than a week away from its date. */
export function ApproximateMark({ className = '', testID = 'approximate' }: { className?: string; testID?: string }) {
  const { t } = useTranslation();
  return (
    <Text size="caption" tone="muted" testID={testID} className={className}>
      {`≈ ${t('common.approximate')}`}
    </Text>
  );
}
