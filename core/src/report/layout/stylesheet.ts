import type { Company } from '../../records/company';
import { PALETTE } from '../../theme/palette';
import { getPageSize, PAGE_MARGINS_PX, PAPER_SIZES } from './paper';

/** Uses only block, flex and absolute layout, which WebKit and Android's web view both print. */
export function buildStylesheet(company: Company): string {
  const { widthPt, heightPt } = PAPER_SIZES[company.paperSize];
  const { widthPx, heightPx } = getPageSize(company);
  const { top, side, bottom } = PAGE_MARGINS_PX;
  return `
    @page { size: ${widthPt}pt ${heightPt}pt; margin: 0; }
    html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { margin: 0; width: ${widthPx}px; background: ${PALETTE.surface}; font-family: Roboto, Helvetica, Arial, sans-serif; text-rendering: geometricPrecision; }
    p { margin: 0; white-space: pre; }
    svg, img { display: block; }
    .page { position: relative; box-sizing: border-box; height: ${heightPx}px; padding: ${top}px ${side}px 0; overflow: hidden; page-break-inside: avoid; }
    .page + .page { page-break-before: always; }
    .page > footer { position: absolute; left: ${side}px; right: ${side}px; bottom: ${bottom}px; }
    .row { display: flex; justify-content: space-between; }
    .row > div { flex: none; }
    .box { box-sizing: border-box; }
    .ruled { border-bottom: 1px solid ${PALETTE.divider}; }
    .overlined { border-top: 1px solid ${PALETTE.divider}; }
    .letterhead { border-bottom: 2px solid ${company.brandColor}; }
    .identity { display: flex; align-items: center; }
    .logo { flex: none; }
    .banner { background: ${company.brandColor}; border-radius: 12px 12px 0 0; }
    .summary { background: ${PALETTE.background}; border-radius: 0 0 12px 12px; }
    .message { border-left: 3px solid ${company.brandColor}; }
    .panel { background: ${PALETTE.background}; border-radius: 12px; }
    .table-header { background: ${PALETTE.background}; border-radius: 6px; }
    .warning { background: ${PALETTE.warningFill}; border-radius: 8px; }
    .photo { display: flex; align-items: center; justify-content: center; background: ${PALETTE.background}; }
  `;
}
