import { useTranslation } from 'react-i18next';

import { Button, Header, IconButton } from '@/components';
import type { Selection } from './use-selection';

export function SelectionHeader({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  const count = selection.entries.length;
  return (
    <Header
      title={count === 0 ? t('ledger.select.start') : t('ledger.select.count', { count })}
      left={
        <IconButton
          icon="close"
          label={t('common.cancel')}
          testID="select-close"
          className="-ml-3 -mr-2"
          onPress={selection.stop}
        />
      }
      right={
        <Button
          small
          variant="quiet"
          label={t(selection.hasAll ? 'ledger.select.none' : 'ledger.select.all')}
          testID="select-all"
          className="-mr-3"
          onPress={selection.toggleAll}
        />
      }
    />
  );
}
