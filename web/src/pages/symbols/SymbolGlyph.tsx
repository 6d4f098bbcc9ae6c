import { PALETTE, SYMBOL_VIEW_BOX_SIZE } from '@levelmark/core';
import type { ReactElement } from 'react';

export function SymbolGlyph({
  svgPath,
  sizePx,
}: {
  svgPath: string;
  sizePx: number;
}): ReactElement {
  return (
    <svg
      viewBox={`0 0 ${SYMBOL_VIEW_BOX_SIZE} ${SYMBOL_VIEW_BOX_SIZE}`}
      width={sizePx}
      height={sizePx}
      aria-hidden
    >
      <path d={svgPath} fill={PALETTE.brand} fillRule="evenodd" />
    </svg>
  );
}
