import { createContext, useContext, useEffect } from 'react';
import { create } from 'zustand';

/** The open sheets and dialogs, bottom first. */
const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/** The sheet or dialog that a component is in. */
export const LayerId = createContext<string | undefined>(undefined);

/** True under the lock screen, its cover or another screen, where no sheet, dialog or toast may show. */
export const Concealed = createContext(false);

export function useOpenLayer(id: string): void {
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
}

/** Whether nothing covers the caller. */
export function useTopLayer(): boolean {
  const own = useContext(LayerId);
  const concealed = useContext(Concealed);
  return useLayers(({ ids }) => ids[ids.length - 1] === own) && !concealed;
}
