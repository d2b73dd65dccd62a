import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconTile, type IconName } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../controls/Touchable';

interface SettingsRowProps {
  label: string;
  icon?: IconName;
  leading?: ReactNode;
  /** A second line under the label. */
  detail?: string;
  value?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
  /** Makes the whole row a switch. */
  checked?: boolean;
  danger?: boolean;
  onPress?: () => void;
  testID?: string;
}

function Toggle({ on }: { on: boolean }) {
  return (
    <View className={`w-12 rounded-full p-[3px] ${on ? 'items-end bg-accent' : 'items-start bg-muted'}`}>
      <View className="h-[22px] w-[22px] rounded-full bg-white" />
    </View>
  );
}

export function SettingsRow(props: SettingsRowProps) {
  const { label, icon, leading, detail, value, trailing, checked, danger, onPress, testID } = props;
  const Frame = onPress ? Touchable : View;
  const chevron = onPress && !danger && <Icon name="chevron-forward" size={18} tone="muted" />;
  return (
    <Frame
      {...(checked !== undefined && { role: 'switch', 'aria-checked': checked })}
      testID={testID}
      onPress={onPress}
      className="min-h-[58px] flex-row items-center gap-3 px-4 py-2"
    >
      {icon ? <IconTile name={icon} danger={danger} /> : leading}
      {/* A value that does not fit beside the label goes under it. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <Text tone={danger ? 'danger' : 'ink'}>{label}</Text>
          {detail ? (
            <Text size="caption" tone="muted">
              {detail}
            </Text>
          ) : null}
        </View>
        {value && typeof value === 'string' ? (
          <Text size="support" tone="muted" className="max-w-full">
            {value}
          </Text>
        ) : null}
      </View>
      {typeof value !== 'string' && value}
      {checked === undefined ? (trailing ?? chevron) : <Toggle on={checked} />}
    </Frame>
  );
}
