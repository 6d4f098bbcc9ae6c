import { compact, escape } from 'es-toolkit';

import type { Company } from '../../records/company';
import type { Project } from '../../records/project';
import { PALETTE } from '../../theme/palette';
import { SHORT_DISCLAIMER } from '../disclaimer';
import { addTopMargin, type Block, createBox, joinColumns, stackBlocks } from './blocks';
import { getReadableColor } from './brandColor';
import type { PageHeights } from './pagination';
import { getPageSize, PAGE_MARGINS_PX } from './paper';
import { buildStylesheet } from './stylesheet';
import { createShrinkingText, createText, TEXT_STYLES, type TextStyle } from './text';

const LOGO = { maxWidthPx: 150, maxHeightPx: 40, marginPx: 12 };
const HEADER_DETAILS_WIDTH_PX = 250;
const PAGE_NUMBER_WIDTH_PX = 90;
const COLUMN_GAP_PX = 16;
const BODY_MARGIN_PX = 16;

interface Branding {
  company: Company;
  logoSrc?: string;
}

/** What surrounds the content of every page, and the space that it leaves. */
export interface PageFrame extends PageHeights {
  company: Company;
  title: string;
  coverHeader: Block;
  header: Block;
  widthPx: number;
}

function createIdentity({ company, logoSrc }: Branding, widthPx: number): Block {
  const color = getReadableColor(company.brandColor);
  const style: TextStyle = { fontSizePx: 17, fontWeight: 700, color };
  if (logoSrc === undefined) return createShrinkingText(company.name, style, widthPx);

  const name = createShrinkingText(company.name, style, widthPx - LOGO.maxWidthPx - LOGO.marginPx);
  const heightPx = Math.max(name.heightPx, LOGO.maxHeightPx);
  const logoStyle = `max-width:${LOGO.maxWidthPx}px;max-height:${LOGO.maxHeightPx}px;margin-right:${LOGO.marginPx}px`;
  const logo = `<img class="logo" alt="" style="${logoStyle}" src="${escape(logoSrc)}">`;
  const html = `<div class="identity" style="height:${heightPx}px">${logo}${name.html}</div>`;
  return { html, heightPx };
}

function createHeaderRow(branding: Branding, details: readonly string[], widthPx: number): Block {
  const identityWidthPx = widthPx - HEADER_DETAILS_WIDTH_PX - COLUMN_GAP_PX;
  const style: TextStyle = { ...TEXT_STYLES.label, alignment: 'right' };
  const text = createText(details.join('\n'), style, HEADER_DETAILS_WIDTH_PX);
  const columns = [
    { block: createIdentity(branding, identityWidthPx), widthPx: identityWidthPx },
    { block: text, widthPx: HEADER_DETAILS_WIDTH_PX },
  ];
  return joinColumns(columns, 'center');
}

function createFooter(company: Company, pageLabel: string, widthPx: number): Block {
  const textWidthPx = widthPx - PAGE_NUMBER_WIDTH_PX - COLUMN_GAP_PX;
  const companyFooter = compact(company.reportFooter.split('\n').map((line) => line.trim()));
  const style: TextStyle = { ...TEXT_STYLES.finePrint, color: PALETTE.text };
  const pageNumber = createText(pageLabel, { ...style, alignment: 'right' }, PAGE_NUMBER_WIDTH_PX);
  const lastRow = joinColumns([
    { block: createText(SHORT_DISCLAIMER, style, textWidthPx), widthPx: textWidthPx },
    { block: pageNumber, widthPx: PAGE_NUMBER_WIDTH_PX },
  ]);
  const content = stackBlocks([
    createText(companyFooter.join(' · '), TEXT_STYLES.finePrint, widthPx),
    addTopMargin(2, lastRow),
  ]);
  return createBox(content, { className: 'overlined', paddingYPx: 8, paddingBottomPx: 2 });
}

export function createPageFrame(branding: Branding, project: Project): PageFrame {
  const { company } = branding;
  const pageSize = getPageSize(company);
  const widthPx = pageSize.widthPx - 2 * PAGE_MARGINS_PX.side;
  const coverHeader = createHeaderRow(branding, [company.phone, company.address], widthPx);
  const headerRow = createHeaderRow(branding, [project.clientName, project.address], widthPx);
  const header = createBox(headerRow, {
    className: 'letterhead',
    paddingYPx: 0,
    paddingBottomPx: 12,
  });
  const marginsPx = PAGE_MARGINS_PX.top + PAGE_MARGINS_PX.bottom + 2 * BODY_MARGIN_PX;
  const heightPx = pageSize.heightPx - marginsPx - createFooter(company, '', widthPx).heightPx;
  return {
    company,
    title: `Foundation survey: ${project.clientName}`,
    coverHeader,
    header,
    widthPx,
    coverBodyHeightPx: heightPx - coverHeader.heightPx,
    bodyHeightPx: heightPx - header.heightPx,
  };
}

/** Renders `pages` as an HTML document. The first page is the cover. */
export function renderPages(
  frame: PageFrame,
  pages: readonly Block[][],
  pageCount = pages.length,
): string {
  const pageElements = pages.map((blocks, index) => {
    const header = index === 0 ? frame.coverHeader : frame.header;
    const footer = createFooter(frame.company, `Page ${index + 1} of ${pageCount}`, frame.widthPx);
    return `<section class="page">
      <header style="height:${header.heightPx + BODY_MARGIN_PX}px">${header.html}</header>
      <article>${stackBlocks(blocks).html}</article>
      <footer>${footer.html}</footer>
    </section>`;
  });
  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=${getPageSize(frame.company).widthPx}">
        <title>${escape(frame.title)}</title>
        <style>${buildStylesheet(frame.company)}</style>
      </head>
      <body>${pageElements.join('')}</body>
    </html>`;
}
