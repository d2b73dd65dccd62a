import type { ReactNode } from 'react';

export interface RestingProps {
  when: boolean;
  children: ReactNode;
}

/** On a phone `freezeOnBlur` does this job, and keeps the screen below drawn for the back gesture. */
export const Resting = ({ children }: RestingProps) => children;
