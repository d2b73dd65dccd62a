import type { ReactNode } from 'react';

import { TravelTheme } from '@/theme';

/** A screen about one trip keeps Travel Mode's colour. */
export function Themed({ tripId, children }: { tripId: string | undefined; children: ReactNode }) {
  return tripId ? <TravelTheme>{children}</TravelTheme> : children;
}
