import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height of a new entry's form without its keys, with a home amount and two lines of pills. */
const BESIDE_KEYS = { tight: 440, snug: 420, roomy: 510 };
/** What a saved entry adds to that: who made it, and a notice. */
const SAVED_EXTRA = 46;

function useUsableHeight(): number {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom;
}

/** How much a screen may spread out and still fit without scrolling: from 320×568 through 375×667 to taller phones. */
export function useRoominess(): keyof typeof BESIDE_KEYS {
  const height = useUsableHeight();
  return height < 620 ? 'tight' : height < 750 ? 'snug' : 'roomy';
}

/** The keys take the height that is left. It is not measured, so that no key moves when a line appears above them. */
export function useKeySize(editing: boolean): number {
  const left = useUsableHeight() - BESIDE_KEYS[useRoominess()] - (editing ? SAVED_EXTRA : 0);
  return Math.max(44, Math.min(64, Math.floor(left / 4)));
}
