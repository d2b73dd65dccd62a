import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn, FadeInUp, SlideInDown, useReducedMotion } from 'react-native-reanimated';

export interface AppearProps extends ViewProps {
  motion: 'rise' | 'drop' | 'fade';
}

export interface EasedWidthProps {
  percent: number;
  children?: ReactNode;
}

const ENTRANCES = { rise: SlideInDown.duration(240), drop: FadeInUp.duration(180), fade: FadeIn.duration(160) };

export function Appear({ motion, ...view }: AppearProps) {
  return <Animated.View entering={ENTRANCES[motion]} {...view} />;
}

export function EasedWidth({ percent, children }: EasedWidthProps) {
  const transitionDuration = useReducedMotion() ? 0 : 400;
  return (
    <Animated.View style={{ width: `${percent}%`, transitionProperty: 'width', transitionDuration }}>
      {children}
    </Animated.View>
  );
}
