import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './Button';

interface StepperProps {
  /** The arrows' handles are this with `-previous` and `-next`. */
  name: string;
  previousLabel: string;
  nextLabel: string;
  atEnd?: boolean;
  onStep: (step: -1 | 1) => void;
  className?: string;
  children: ReactNode;
}

/** A period's name between an arrow to the one before and an arrow to the one after. */
export function Stepper({ name, previousLabel, nextLabel, atEnd, onStep, className = '', children }: StepperProps) {
  return (
    <View className={`flex-row items-center justify-between ${className}`}>
      <IconButton icon="chevron-back" label={previousLabel} testID={`${name}-previous`} onPress={() => onStep(-1)} />
      <View aria-live="polite" className="-mx-1 shrink">
        {children}
      </View>
      <IconButton
        icon="chevron-forward"
        label={nextLabel}
        testID={`${name}-next`}
        disabled={atEnd}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
