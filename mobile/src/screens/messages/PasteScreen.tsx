import { MAX_MESSAGES, MAX_MESSAGES_TEXT } from '@family-ledger/core/messages';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Header, Screen, TextField, toast } from '@/components';
import { useFormat } from '@/i18n';
import { readClipboard } from '@/services/device/clipboard';
import { usePastedText } from '@/stores/pasted-text';
import { PastedCard } from './PastedCard';
import { type Pasted, usePasted } from './use-pasted';

const TEXT_BOX = { maxHeight: 120 };

export function PasteScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [text, setText] = usePastedText();
  const pasted = usePasted(text);
  // Saved messages count as received, which is no news while the screen slides away.
  const [saving, setSaving] = useState<Pasted[]>();
  const items = saving ?? pasted.items;
  const count = items.filter(({ included }) => included).length;

  async function paste() {
    const copied = await readClipboard();
    if (copied) setText(copied);
    else toast(t('messages.paste.noClipboard'), { kind: 'error' });
  }

  async function save() {
    if (saving) return;
    setSaving(items);
    if (!(await pasted.save())) return setSaving(undefined);
    const openedFromForm = navigation.getState()?.routes.at(-2)?.name === 'Entry';
    navigation.dispatch(StackActions.pop(openedFromForm ? 2 : 1));
  }

  const limits = { messages: MAX_MESSAGES, characters: format.number(MAX_MESSAGES_TEXT) };
  const label = count > 1 ? t('messages.paste.save', { count }) : t(count ? 'common.save' : 'messages.paste.nothing');
  return (
    <Screen
      testID="paste-screen"
      header={<Header back title={t('messages.paste.title')} />}
      footer={
        text.trim() === '' ? (
          <Button
            icon="clipboard-outline"
            label={t('messages.paste.clipboard')}
            testID="paste-clipboard"
            onPress={paste}
          />
        ) : (
          <Button label={label} disabled={count === 0} testID="paste-save" onPress={save} />
        )
      }
    >
      <TextField
        multiline
        hideLabel
        label={t('messages.paste.field')}
        placeholder={t('messages.paste.placeholder')}
        hint={text === '' ? t('messages.paste.hint') : undefined}
        error={pasted.tooMuch ? t('messages.paste.tooMuch', limits) : undefined}
        autoCorrect={false}
        autoCapitalize="none"
        style={TEXT_BOX}
        testID="paste-text"
        value={text}
        onChangeText={setText}
      />
      {items.map((item, index) => (
        <PastedCard key={`${index}/${item.key}`} item={item} pasted={pasted} />
      ))}
    </Screen>
  );
}
