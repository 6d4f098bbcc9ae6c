import { type Font, getMaxTextWidthPx } from '../../scene/textWidth';

/** A word with the space before it, or one Chinese or Japanese character with its punctuation. */
const UNBREAKABLE_RUN = / ?(?:[\u3040-\u9fff][、。，）」！？]*|[^ \u3040-\u9fff]+)/gu;
/** A character with its accents. */
const CHARACTER_CLUSTER = /.\p{M}*/gu;

function wrapParagraph(paragraph: string, font: Font, widthPx: number): string[] {
  const runs = (paragraph.match(UNBREAKABLE_RUN) ?? []).flatMap((run) =>
    getMaxTextWidthPx(run, font) > widthPx ? (run.match(CHARACTER_CLUSTER) ?? []) : [run],
  );
  const lines: string[] = [];
  let line = '';
  let lineWidthPx = 0;
  for (const run of runs) {
    lineWidthPx += getMaxTextWidthPx(run, font);
    if (line === '' || lineWidthPx <= widthPx) {
      line += run;
    } else {
      lines.push(line.trimEnd());
      line = run.trimStart();
      lineWidthPx = getMaxTextWidthPx(line, font);
    }
  }
  return [...lines, line];
}

/** Breaks `text` into lines that fit `widthPx`. Typed line breaks stay, with at most one blank line. */
export function wrapText(text: string, font: Font, widthPx: number): string[] {
  const normalizedText = text
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
  if (normalizedText === '') return [];
  return normalizedText.split('\n').flatMap((paragraph) => wrapParagraph(paragraph, font, widthPx));
}
