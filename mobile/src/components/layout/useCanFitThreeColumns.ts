import { useWindowDimensions } from 'react-native';

import { SIZES } from '../../constants/theme';

export function useCanFitThreeColumns(): boolean {
  return useWindowDimensions().width >= SIZES.threeColumnMinWidth;
}
