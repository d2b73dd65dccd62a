import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components';
import { useServerSupports } from '@/hooks/capabilities';
import { pasteFromClipboard } from '@/stores/pasted-text';

export function PastePill() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useServerSupports('kept_message')) return null;
  function paste() {
    void pasteFromClipboard();
    navigation.navigate('Paste');
  }
  return (
    <Pill
      icon="clipboard-outline"
      label={t('messages.paste.short')}
      accessibilityHint={t('messages.paste.title')}
      testID="entry-paste"
      onPress={paste}
    />
  );
}

export function DuplicatePill({ entryId }: { entryId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Pill
      icon="copy-outline"
      label={t('entry.merchant.duplicate')}
      testID="entry-duplicate"
      onPress={() => navigation.dispatch(StackActions.replace('Entry', { copyOf: entryId }))}
    />
  );
}
