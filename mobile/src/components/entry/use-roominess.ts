import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** How much the form may spread out and still fit without scrolling: from 320×568 through 375×667 to taller phones. */
export function useRoominess(): 'tight' | 'snug' | 'roomy' {
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - bottom;
  return height < 620 ? 'tight' : height < 750 ? 'snug' : 'roomy';
}
