import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme';

/** How much larger than it is set the device draws the app's text. */
export const useTextScale = (): number => Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
