import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useColors, type ColorRole } from '@/theme';
import { EasedWidth } from '../platform/motion';

const NEAR_PERCENT = 80;

interface ProgressBarProps {
  percent: number;
  /** Past the limit. Give it where 100.4% rounds to 100. */
  over?: boolean;
  /** The colour while on track. */
  tone?: ColorRole;
  /** The colour at any percent, where being full is no warning. */
  color?: ColorRole;
  /** What a screen reader says. Leave it out where the row already says the figures. */
  label?: string;
  height?: number;
}

/** On track, near the limit, or over it. */
export function ProgressBar(props: ProgressBarProps) {
  const { percent, over = percent > 100, tone = 'good', color, label, height = 6 } = props;
  const colors = useColors();
  const filled = Math.max(0, Math.min(100, percent));
  const fill = colors[color ?? (over ? 'danger' : percent >= NEAR_PERCENT ? 'near' : tone)];
  return (
    <View
      {...(label ? { role: 'progressbar', 'aria-label': label, 'aria-valuenow': filled } : { 'aria-hidden': true })}
      className="overflow-hidden rounded-full bg-line"
      style={{ height }}
    >
      <EasedWidth percent={filled}>
        <Svg width="100%" height={height}>
          <Rect width="100%" height={height} rx={height / 2} fill={fill} />
        </Svg>
      </EasedWidth>
    </View>
  );
}
