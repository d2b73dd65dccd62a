import type { ReactNode } from 'react';

export interface SwipeAreaProps {
  /** 1 for a swipe to the left, which brings on what comes next, and -1 for one to the right. */
  onSwipe: (step: 1 | -1) => void;
  children: ReactNode;
}

const LEAST_TRAVEL = 60;

/** Null for a move that is too short, or too steep to be told from scrolling. */
export function swipeStep(across: number, down: number): 1 | -1 | null {
  if (Math.abs(across) < Math.max(LEAST_TRAVEL, 2 * Math.abs(down))) return null;
  return across < 0 ? 1 : -1;
}
