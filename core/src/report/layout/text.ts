import { chunk, escape } from 'es-toolkit';

import { PALETTE } from '../../theme/palette';
import { addTopMargin, type Block, stackBlocks } from './blocks';
import type { Font } from '../../scene/textWidth';
import { wrapText } from './wrapText';

const LINE_HEIGHT_EM = 1.4;
const HEADLINE_HEIGHT_EM = 1.2;
const MIN_HEADLINE_SIZE_PX = 18;
const MIN_SHRUNK_SIZE_PX = 12;
const LINES_PER_PARAGRAPH_BLOCK = 4;
const PARAGRAPH_MARGIN_PX = 8;

export interface TextStyle extends Font {
  color: string;
  alignment?: 'left' | 'right';
}

export const TEXT_STYLES = {
  title: { fontSizePx: 24, fontWeight: 500, color: PALETTE.text },
  figure: { fontSizePx: 20, fontWeight: 500, color: PALETTE.text },
  heading: { fontSizePx: 15, fontWeight: 700, color: PALETTE.text },
  strong: { fontSizePx: 13, fontWeight: 700, color: PALETTE.text },
  body: { fontSizePx: 13, fontWeight: 400, color: PALETTE.text },
  secondary: { fontSizePx: 12.5, fontWeight: 400, color: PALETTE.secondaryText },
  label: { fontSizePx: 11, fontWeight: 400, color: PALETTE.secondaryText },
  finePrint: { fontSizePx: 9.5, fontWeight: 400, color: PALETTE.secondaryText },
} satisfies Record<string, TextStyle>;

/** All text outside a drawing enters the HTML here, where it is escaped. */
export function createLinesBlock(lines: readonly string[], style: TextStyle): Block {
  const { fontSizePx, fontWeight, color, alignment = 'left' } = style;
  const lineHeightEm = fontSizePx >= MIN_HEADLINE_SIZE_PX ? HEADLINE_HEIGHT_EM : LINE_HEIGHT_EM;
  const lineHeightPx = Math.round(fontSizePx * lineHeightEm);
  const css = `font-size:${fontSizePx}px;line-height:${lineHeightPx}px;font-weight:${fontWeight};color:${color};text-align:${alignment}`;
  return {
    html: `<p dir="auto" style="${css}">${escape(lines.join('\n'))}</p>`,
    heightPx: lines.length * lineHeightPx,
  };
}

export function createText(text: string, style: TextStyle, widthPx: number): Block {
  return createLinesBlock(wrapText(text, style, widthPx), style);
}

/** Reduces the font size until `text` takes at most two lines, or the size reaches its minimum. */
export function createShrinkingText(text: string, style: TextStyle, widthPx: number): Block {
  const lines = wrapText(text, style, widthPx);
  if (lines.length <= 2 || style.fontSizePx <= MIN_SHRUNK_SIZE_PX) {
    return createLinesBlock(lines, style);
  }
  return createShrinkingText(text, { ...style, fontSizePx: style.fontSizePx - 1 }, widthPx);
}

/** Returns text that can continue on the next page. */
export function createParagraph(text: string, style: TextStyle, widthPx: number): Block[] {
  return chunk(wrapText(text, style, widthPx), LINES_PER_PARAGRAPH_BLOCK).map((lines, index) =>
    addTopMargin(index === 0 ? PARAGRAPH_MARGIN_PX : 0, createLinesBlock(lines, style)),
  );
}

export function createSectionTitle(title: string, subtitle: string, widthPx: number): Block {
  const heading = stackBlocks([
    createText(title, TEXT_STYLES.title, widthPx),
    addTopMargin(3, createText(subtitle, TEXT_STYLES.secondary, widthPx)),
  ]);
  return addTopMargin(36, heading);
}

export function createPageTitle(title: string, subtitle: string, widthPx: number): Block {
  return { ...createSectionTitle(title, subtitle, widthPx), startsPage: true };
}

export function createHeading(text: string, widthPx: number): Block {
  return addTopMargin(22, createText(text, TEXT_STYLES.heading, widthPx));
}
