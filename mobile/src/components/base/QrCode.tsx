import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { toQR } from 'toqr';

import { PALETTES } from '@/theme/tokens';

const SIZE = 232;
const QUIET_ZONE = 4;

function draw(text: string) {
  const modules = toQR(text);
  const width = Math.sqrt(modules.length);
  const square = (index: number) =>
    `M${(index % width) + QUIET_ZONE} ${Math.floor(index / width) + QUIET_ZONE}h1v1h-1z`;
  return {
    path: Array.from(modules, (dark, index) => (dark ? square(index) : '')).join(''),
    side: width + 2 * QUIET_ZONE,
  };
}

/** Dark on white in either theme, which every camera reads. */
export function QrCode({ text, label, testID }: { text: string; label: string; testID?: string }) {
  const { path, side } = useMemo(() => draw(text), [text]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID={testID}
      className="self-center overflow-hidden rounded-card border border-line bg-white"
    >
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${side} ${side}`}>
        <Path d={path} fill={PALETTES.light.ink} />
      </Svg>
    </View>
  );
}
