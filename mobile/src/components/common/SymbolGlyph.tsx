import { SYMBOL_VIEW_BOX_SIZE } from '@levelmark/core';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { COLORS } from '../../constants/theme';

export function SymbolGlyph({ svgPath, size }: { svgPath: string; size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${SYMBOL_VIEW_BOX_SIZE} ${SYMBOL_VIEW_BOX_SIZE}`}>
      <Path d={svgPath} fill={COLORS.brand} fillRule="evenodd" />
    </Svg>
  );
}
