import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { useColors, type ColorRole } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorRole;
}

/** Decorative: the control around it carries the label. Its box is fixed, so nothing moves when the font arrives. */
export function Icon({ name, size = 20, tone = 'ink' }: IconProps) {
  const color = useColors()[tone];
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
}

export function IconTile({ name, size = 36, danger }: Omit<IconProps, 'tone'> & { danger?: boolean }) {
  return (
    <View
      className={`items-center justify-center ${danger ? 'bg-danger-wash' : 'bg-accent-wash'}`}
      style={{ width: size, height: size, borderRadius: size / 3 }}
    >
      <Icon name={name} size={Math.round(size / 2)} tone={danger ? 'danger' : 'accentText'} />
    </View>
  );
}
