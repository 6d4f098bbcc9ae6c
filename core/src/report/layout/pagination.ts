import { compact, sumBy } from 'es-toolkit';

import type { Block } from './blocks';

export interface PageHeights {
  coverBodyHeightPx: number;
  bodyHeightPx: number;
}

/**
 * Distributes `blocks` over pages. The web views that print the report break
 * pages differently and cannot number them, so the report never leaves a break to them.
 */
export function paginateBlocks(blocks: readonly Block[], heights: PageHeights): Block[][] {
  const pages: Block[][] = [];
  let usedHeightPx = 0;
  for (const block of blocks) {
    const page = pages.at(-1);
    const pageHeightPx = pages.length === 1 ? heights.coverBodyHeightPx : heights.bodyHeightPx;
    const marginTopPx = block.marginTopPx ?? 0;
    usedHeightPx += marginTopPx + block.heightPx;
    if (page && !block.startsPage && usedHeightPx <= pageHeightPx) {
      page.push(block);
    } else {
      const nextPage = compact([block.continuationHeader, block]);
      pages.push(nextPage);
      usedHeightPx = sumBy(nextPage, ({ heightPx }) => heightPx);
      if (block.continuationHeader) usedHeightPx += marginTopPx;
    }
  }
  return pages;
}

/** Returns the height that `blocks` take below another block on one page. */
export function getFlowHeightPx(blocks: readonly Block[]): number {
  return sumBy(blocks, ({ heightPx, marginTopPx = 0 }) => marginTopPx + heightPx);
}
