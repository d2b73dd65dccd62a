import { type RefObject, useEffect, useRef } from 'react';

type Params = object | undefined;

/**
 * The params that a tab's button brings back: those that the member chose on the tab. Ones that came with a figure or
 * a link last for that visit, along with any change made to them.
 */
export function useOwnParams(params: Params, active: boolean): RefObject<Params> {
  const own = useRef<Params>(undefined);
  const seen = useRef({ params: undefined as Params, active: false, linked: false });
  useEffect(() => {
    const arrived = !seen.current.active && params !== seen.current.params;
    const linked = params !== undefined && (arrived || seen.current.linked);
    seen.current = { params, active, linked };
    own.current = linked ? undefined : params;
  }, [params, active]);
  return own;
}
