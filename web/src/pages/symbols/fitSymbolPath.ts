import { SYMBOL_VIEW_BOX_SIZE, symbolSchema } from '@levelmark/core';
import { attempt } from 'es-toolkit';
import { svgPathBbox } from 'svg-path-bbox';
import svgpath from 'svgpath';

const MARGIN = 1;
const DECIMAL_COUNT = 3;

export type SymbolPathResult = { svgPath: string } | { error: string };

/** Scales and centres SVG path data of any size in the symbol box. */
export function fitSymbolPath(pathData: string): SymbolPathResult {
  const [, bounds] = attempt(() => svgPathBbox(pathData));
  const [minX = 0, minY = 0, maxX = 0, maxY = 0] = bounds ?? [];
  const extent = Math.max(maxX - minX, maxY - minY);
  const scale = (SYMBOL_VIEW_BOX_SIZE - 2 * MARGIN) / extent;
  const hasArea = maxX > minX && maxY > minY && Number.isFinite(extent) && Number.isFinite(scale);
  // svgpath parses Raphaël's R command, which is not SVG, and then throws on it.
  if (!hasArea || /r/i.test(pathData))
    return { error: 'Enter the path data of a shape, such as M12 2 L22 22 H2 Z' };

  const svgPath = svgpath(pathData)
    .abs()
    .translate(-(minX + maxX) / 2, -(minY + maxY) / 2)
    .scale(scale)
    .translate(SYMBOL_VIEW_BOX_SIZE / 2, SYMBOL_VIEW_BOX_SIZE / 2)
    .round(DECIMAL_COUNT)
    .toString();
  return symbolSchema.shape.svgPath.safeParse(svgPath).success
    ? { svgPath }
    : { error: 'This drawing has too much detail for a symbol. Use a simpler one.' };
}
