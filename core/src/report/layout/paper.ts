import type { Company } from '../../records/company';
import type { Size } from '../../scene/viewport';

const PX_PER_PT = 96 / 72;
// A web view adds a blank page after content that is exactly as tall as the paper.
const PAGE_HEIGHT_SLACK_PX = 4;

export const PAGE_MARGINS_PX = { top: 40, side: 52, bottom: 30 };

export interface PaperSize {
  widthPt: number;
  heightPt: number;
}

export const PAPER_SIZES: Record<Company['paperSize'], PaperSize> = {
  letter: { widthPt: 612, heightPt: 792 },
  a4: { widthPt: 595, heightPt: 842 },
};

/**
 * Returns the size of a page element. Chromium prints 96 px to the inch. WebKit prints 90, and
 * shrinks wider content to the paper's width, which gives the same result.
 */
export function getPageSize({ paperSize }: Pick<Company, 'paperSize'>): Size {
  const { widthPt, heightPt } = PAPER_SIZES[paperSize];
  return {
    widthPx: Math.floor(widthPt * PX_PER_PT),
    heightPx: Math.floor(heightPt * PX_PER_PT) - PAGE_HEIGHT_SLACK_PX,
  };
}
