import { useWindowDimensions } from 'react-native';

import { SIZES } from '../../constants/theme';

/** Returns true when full-size controls would leave too little height for the canvas. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SIZES.tallWindowMinHeight;
}
