import { type Clash, isLive, subjectOf } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Divider, Text, useCommit, useFailureToast } from '@/components';
import { ChangeCard } from '@/features/sync/ChangeCard';
import { useMembersById } from '@/hooks';
import { useClashActions } from '@/hooks/clashes';
import { useFormat } from '@/i18n';
import { useDifferences } from './use-differences';

function Value({ caption, text, testID }: { caption: string; text: string; testID: string }) {
  return (
    <View className="flex-1 gap-0.5 rounded-input bg-accent-wash px-3 py-2">
      <Text size="caption" tone="muted">
        {caption}
      </Text>
      <Text selectable bold size="support" testID={testID}>
        {text}
      </Text>
    </View>
  );
}

/** What the member saved, beside what replaced it. */
export function ClashCard({ clash }: { clash: Clash }) {
  const { t } = useTranslation();
  const format = useFormat();
  const commit = useCommit();
  const explain = useFailureToast();
  const { restore, dismiss } = useClashActions();
  const differences = useDifferences(clash);
  const name = format.memberName(useMembersById().get(clash.winner_id));
  const kept = subjectOf(clash.kept);
  const deleted = kept !== undefined && !isLive(kept.row);
  const by = clash.winner_id === clash.member_id ? 'ByMe' : 'ByOther';
  return (
    <ChangeCard rows={clash.lost} at={clash.updated_at} testID="clash">
      <View className="gap-3 pt-2">
        <Divider />
        <Text size="support">{t(`clashes.${deleted ? 'deleted' : 'replaced'}${by}`, { name })}</Text>
        {deleted && kept.entity === 'trip' && (
          <Text size="support" tone="muted">
            {t('clashes.tripEntries')}
          </Text>
        )}
        {differences.map(({ field, label, lost, kept: theirs }) => (
          <View key={field} className="gap-1">
            <Text size="caption" tone="muted">
              {label}
            </Text>
            <View className="flex-row gap-2">
              <Value caption={t('clashes.mine')} text={lost} testID="clash-mine" />
              <Value caption={t('clashes.theirs')} text={theirs} testID="clash-theirs" />
            </View>
          </View>
        ))}
        <View className="flex-row flex-wrap justify-end gap-2">
          <Button
            small
            variant="secondary"
            label={t('clashes.leave')}
            testID="clash-dismiss"
            onPress={() => dismiss(clash).catch(explain)}
          />
          <Button
            small
            label={t('clashes.restore')}
            testID="clash-restore"
            onPress={() => commit(() => restore(clash))}
          />
        </View>
      </View>
    </ChangeCard>
  );
}
