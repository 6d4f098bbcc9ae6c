import { compact, sumBy } from 'es-toolkit';

import type { Scene } from '../../scene/primitives';
import { renderSceneToSvg } from '../../scene/svg';
import type { Size } from '../../scene/viewport';

/** HTML of a known height, which is never split between pages. */
export interface Block {
  html: string;
  heightPx: number;
  /** Space above the block, except at the top of a page or stack. */
  marginTopPx?: number;
  startsPage?: boolean;
  /** Printed above the block when a page break falls before it, such as a table's header row. */
  continuationHeader?: Block;
}

export interface Column {
  block: Block;
  widthPx: number;
}

export function addTopMargin(marginTopPx: number, block: Block): Block {
  return { ...block, marginTopPx };
}

/** Puts `blocks` below one another. An absent or empty block takes no space. */
export function stackBlocks(blocks: readonly (Block | undefined)[]): Block {
  const rows = compact(blocks)
    .filter(({ heightPx }) => heightPx > 0)
    .map(({ html, heightPx, marginTopPx = 0 }, index) => {
      const paddingPx = index === 0 ? 0 : marginTopPx;
      const style = `padding-top:${paddingPx}px;height:${heightPx}px`;
      return { html: `<div style="${style}">${html}</div>`, heightPx: paddingPx + heightPx };
    });
  return {
    html: rows.map(({ html }) => html).join(''),
    heightPx: sumBy(rows, ({ heightPx }) => heightPx),
  };
}

/** Puts `columns` side by side, with the remaining width divided between them. */
export function joinColumns(
  columns: readonly Column[],
  alignment: 'flex-start' | 'center' = 'flex-start',
): Block {
  const cells = columns.map(
    ({ block, widthPx }) => `<div style="width:${widthPx}px">${block.html}</div>`,
  );
  return {
    html: `<div class="row" style="align-items:${alignment}">${cells.join('')}</div>`,
    heightPx: Math.max(0, ...columns.map(({ block }) => block.heightPx)),
  };
}

/** Returns the width of each of `columnCount` equal columns that are `gapPx` apart. */
export function getColumnWidthPx(widthPx: number, columnCount: number, gapPx: number): number {
  return Math.floor((widthPx - gapPx * (columnCount - 1)) / columnCount);
}

interface BoxOptions {
  className: string;
  paddingXPx?: number;
  paddingYPx: number;
  /** Defaults to `paddingYPx`. */
  paddingBottomPx?: number;
}

export function createBox(block: Block, options: BoxOptions): Block {
  const { className, paddingXPx = 0, paddingYPx, paddingBottomPx = paddingYPx } = options;
  const heightPx = paddingYPx + block.heightPx + paddingBottomPx;
  const style = `padding:${paddingYPx}px ${paddingXPx}px ${paddingBottomPx}px;height:${heightPx}px`;
  return { html: `<div class="box ${className}" style="${style}">${block.html}</div>`, heightPx };
}

/** `elementId` must be unique among the report's drawings that have a clip path. */
export function createSceneBlock(scene: Scene, size: Size, elementId: string): Block {
  return { html: renderSceneToSvg(scene, size, elementId), heightPx: size.heightPx };
}

/** Joins `heading` to the first of `blocks`, so that no page ends with the heading. */
export function attachHeading(heading: Block, blocks: readonly Block[]): Block[] {
  const [first, ...others] = blocks;
  if (!first) return [];
  return [{ ...heading, ...stackBlocks([heading, first]) }, ...others];
}

/** Joins `blocks` so that they share a page, unless together they exceed `maxHeightPx`. */
export function keepTogether(blocks: readonly Block[], maxHeightPx: number): Block[] {
  const joined = stackBlocks(blocks);
  return joined.heightPx <= maxHeightPx ? [{ ...blocks[0], ...joined }] : [...blocks];
}
