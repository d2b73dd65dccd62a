import { HEAVIEST_WEIGHT, type Member, percentOf, type Ratio, ratioAmong } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Button,
  ErrorText,
  Header,
  RowGroup,
  Screen,
  SectionTitle,
  Segmented,
  SettingsRow,
  Text,
  TextField,
  toast,
  useDiscardGuard,
} from '@/components';
import { RequestErrorText } from '@/features/account';
import { useHousehold, useMe, useMembers, useUpdateHousehold } from '@/hooks';
import { useFormat } from '@/i18n';

interface Edits {
  on?: boolean;
  equal?: boolean;
  weights?: Record<string, string>;
}

const Remark = ({ children }: { children: string }) => (
  <Text size="support" tone="muted" className="px-1">
    {children}
  </Text>
);

/** Null unless each is a whole number in range, and someone pays. */
function typedRatio(typed: Record<string, string>): Ratio | null {
  const texts = Object.entries(typed).map(([id, text]) => [id, text.normalize('NFKC').trim()] as const);
  if (!texts.every(([, text]) => /^\d+$/.test(text) && Number(text) <= HEAVIEST_WEIGHT)) return null;
  return texts.some(([, text]) => Number(text) > 0)
    ? Object.fromEntries(texts.map(([id, text]) => [id, Number(text)]))
    : null;
}

function startingWeights(saved: Ratio, members: Member[]): Record<string, string> {
  const ids = members.map(({ id }) => id);
  const ratio = Object.keys(saved).length > 0 ? ratioAmong(saved, ids) : {};
  return Object.fromEntries(ids.map((id) => [id, String(ratio[id] ?? Math.floor(HEAVIEST_WEIGHT / ids.length))]));
}

export function SettlingSettingsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const members = useMembers();
  const editable = useMe().role === 'owner';
  const update = useUpdateHousehold();
  const { settling_up = false, split_ratio = {} } = useHousehold();
  const [edits, setEdits] = useState<Edits>({});
  const edited = Object.keys(edits).length > 0;
  const leave = useDiscardGuard(edited);
  const edit = (changed: Edits) => setEdits({ ...edits, ...changed });

  const { on = settling_up, equal = Object.keys(split_ratio).length === 0 } = edits;
  const weights = { ...startingWeights(split_ratio, members), ...edits.weights };
  const ratio = equal ? {} : typedRatio(weights);
  const shown =
    ratio &&
    ratioAmong(
      ratio,
      members.map(({ id }) => id),
    );

  function save() {
    const onSuccess = () => {
      toast(t('common.saved'));
      leave();
    };
    update.mutate({ settling_up: on, ...(ratio && { split_ratio: ratio }) }, { onSuccess });
  }

  const weightField = (member: Member) => (
    <View className="w-20">
      <TextField
        hideLabel
        selectTextOnFocus
        label={format.memberName(member)}
        inputMode="numeric"
        maxLength={3}
        testID="settling-weight"
        value={weights[member.id] ?? ''}
        onChangeText={(text) => edit({ weights: { ...edits.weights, [member.id]: text } })}
      />
    </View>
  );

  const footer = editable && (
    <>
      <RequestErrorText error={update.error} />
      <Button
        label={t('common.save')}
        disabled={!edited || (on && !ratio)}
        busy={update.isPending}
        testID="settling-save"
        onPress={save}
      />
    </>
  );
  return (
    <Screen testID="settling-settings" header={<Header back title={t('settling.title')} />} footer={footer}>
      <RowGroup>
        <SettingsRow
          icon="people-outline"
          label={t('settling.settings.use')}
          checked={on}
          testID="settling-switch"
          onPress={editable ? () => edit({ on: !on }) : undefined}
        />
      </RowGroup>
      <Remark>{t('settling.settings.about')}</Remark>
      {on && (
        <>
          <SectionTitle title={t('settling.settings.ratio')} />
          {editable && (
            <Segmented
              label={t('settling.settings.ratio')}
              value={equal}
              options={[
                { value: true, label: t('settling.settings.equal'), testID: 'settling-equal' },
                { value: false, label: t('settling.settings.byRatio'), testID: 'settling-by-ratio' },
              ]}
              onChange={(chosen) => edit({ equal: chosen })}
            />
          )}
          <RowGroup>
            {members.map((member) => (
              <SettingsRow
                key={member.id}
                leading={<Avatar member={member} size={36} />}
                label={format.memberName(member)}
                value={shown ? format.percent(percentOf(shown, member.id)) : undefined}
                trailing={editable && !equal ? weightField(member) : undefined}
              />
            ))}
          </RowGroup>
          <ErrorText>{ratio ? undefined : t('settling.settings.invalid', { most: HEAVIEST_WEIGHT })}</ErrorText>
          <Remark>{t('settling.settings.keeps')}</Remark>
        </>
      )}
      {!editable && <Remark>{format.error('owner_only')}</Remark>}
    </Screen>
  );
}
