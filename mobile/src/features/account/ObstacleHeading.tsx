import { useTranslation } from 'react-i18next';

import type { StorageObstacle } from '@/services/storage/storage-obstacle';
import { Heading } from './Heading';

/** Why this browser cannot keep the ledger, and what to do about it. */
export function ObstacleHeading({ obstacle }: { obstacle: StorageObstacle }) {
  const { t } = useTranslation();
  return (
    <Heading
      icon="warning-outline"
      title={t(`signIn.obstacle.${obstacle}.title`)}
      body={t(`signIn.obstacle.${obstacle}.body`)}
    />
  );
}
