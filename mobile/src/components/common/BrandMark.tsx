import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { COLORS } from '../../constants/theme';

/** The surveyor's benchmark, white on navy. */
export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={24} fill={COLORS.brand} />
      <Circle cx={50} cy={50} r={27} fill="none" stroke={COLORS.surface} strokeWidth={5} />
      <Path d="M50 50V23A27 27 0 0 1 77 50ZM50 50V77A27 27 0 0 1 23 50Z" fill={COLORS.surface} />
    </Svg>
  );
}
