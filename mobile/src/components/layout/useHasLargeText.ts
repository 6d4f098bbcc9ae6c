import { useWindowDimensions } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../../constants/theme';

/** Returns true when the system's text size leaves no width for two texts in one row. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_CONTROL_FONT_SCALE;
}
