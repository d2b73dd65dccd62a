import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from '../base/Text';
import { Touchable } from '../controls/Touchable';

const frame = tva({
  base: 'border border-line bg-card p-4',
  variants: {
    hero: { true: 'rounded-sheet', false: 'rounded-card' },
    tint: { accent: 'border-accent-edge', travel: 'border-travel-edge' },
  },
});

const WASHES = { accent: 'bg-accent-wash', travel: 'bg-travel-wash' };

interface CardProps extends Pick<ViewProps, 'children' | 'className' | 'style' | 'testID' | 'aria-label' | 'role'> {
  hero?: boolean;
  tint?: keyof typeof WASHES;
  onPress?: () => void;
}

export function Card({ hero = false, tint, className, children, ...rest }: CardProps) {
  const Frame = rest.onPress ? Touchable : View;
  return (
    <Frame {...rest} className={frame({ hero, tint, class: className })}>
      {tint && <View className={`absolute inset-0 ${hero ? 'rounded-[23px]' : 'rounded-[19px]'} ${WASHES[tint]}`} />}
      {children}
    </Frame>
  );
}

export function Divider({ className = '' }: { className?: string }) {
  return <View className={`h-px bg-line ${className}`} />;
}

/** Rows that share one card, with a hairline between them. */
export function RowGroup({ children, className = '' }: { children: ReactNode; className?: string }) {
  return (
    <Card className={`overflow-hidden p-0 ${className}`}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider className="mx-4" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function SectionTitle({ title, right }: { title: string; right?: ReactNode }) {
  return (
    <View className="flex-row items-center justify-between gap-3 px-1 pt-2">
      <Text bold size="support" tone="muted" role="heading" aria-level={2} className="shrink">
        {title}
      </Text>
      {right}
    </View>
  );
}
