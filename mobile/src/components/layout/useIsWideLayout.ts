import { useWindowDimensions } from 'react-native';

import { SIZES } from '../../constants/theme';

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= SIZES.wideLayoutMinWidth;
}
