import type { ImportPreview, PastImport } from '@family-ledger/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ErrorText, Header, IconTile, Screen, Text, toast } from '@/components';
import { errorCode, useRowsById } from '@/hooks';
import { useUpload } from '@/hooks/imports';
import { useFormat } from '@/i18n';
import type { RootRoutes } from '@/navigation/routes';
import { PastImports } from './PastImports';
import { Preview } from './Preview';
import { countsText } from './wording';

export function ImportScreen({ route, navigation }: NativeStackScreenProps<RootRoutes, 'Import'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const trip = useRowsById('trip').get(route.params?.tripId ?? '');
  const { upload, reading } = useUpload(trip?.id);
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [error, setError] = useState<string>();

  function choose() {
    setError(undefined);
    upload().then(setPreview, (failure: unknown) => setError(format.error(errorCode(failure))));
  }

  function finish(done: PastImport) {
    toast(countsText(done, t, format));
    setPreview(null);
    if (trip && navigation.isFocused()) navigation.goBack();
  }

  if (preview)
    return <Preview first={preview} tripId={trip?.id} onApplied={finish} onCancel={() => setPreview(null)} />;
  return (
    <Screen testID="import-screen" header={<Header back title={t('imports.title')} />}>
      <Card hero className="items-center gap-3 p-5">
        <IconTile name="document-text-outline" size={60} />
        <Text bold size="title" className="text-center">
          {trip ? t('imports.start.tripHeading') : t('imports.start.heading')}
        </Text>
        <Text size="support" tone="muted" className="text-center">
          {trip ? t('imports.start.tripText') : t('imports.start.text')}
        </Text>
        <Button
          label={reading ? t('imports.start.reading') : t('imports.start.choose')}
          busy={reading}
          testID="import-choose"
          onPress={choose}
          className="mt-1 self-stretch"
        />
        <ErrorText>{error}</ErrorText>
        <Text size="caption" tone="muted" className="text-center">
          {t('imports.start.promise')}
        </Text>
      </Card>
      <PastImports />
    </Screen>
  );
}
