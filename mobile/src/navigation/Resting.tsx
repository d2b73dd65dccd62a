import type { ReactNode } from 'react';

export interface RestingProps {
  when: boolean;
  /** Whether it slides in when first opened. */
  pushed?: boolean;
  children: ReactNode;
}

/** On a phone `freezeOnBlur` does this job, and keeps the screen below drawn for the back gesture. */
export const Resting = ({ children }: RestingProps) => children;
