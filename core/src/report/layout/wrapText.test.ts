import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { type Font, getMaxTextWidthPx } from '../../scene/textWidth';
import { wrapText } from './wrapText';

const FONT: Font = { fontSizePx: 12, fontWeight: 400 };
const WIDTH_PX = 120;
const textArbitrary = fc.oneof(
  fc.lorem({ maxCount: 40 }),
  fc.string({ unit: 'grapheme-composite', size: 'medium' }),
);

it('makes no line wider than widthPx', async () => {
  await fc.assert(
    fc.asyncProperty(textArbitrary, async (text) =>
      wrapText(text, FONT, WIDTH_PX).every(
        (line) => getMaxTextWidthPx(line, FONT) <= WIDTH_PX + 1e-6,
      ),
    ),
    { seed: 1 },
  );
});

it('loses no character but white space', async () => {
  const removeSpaces = (text: string) => text.replace(/\s/g, '');
  await fc.assert(
    fc.asyncProperty(
      textArbitrary,
      async (text) => removeSpaces(wrapText(text, FONT, WIDTH_PX).join('')) === removeSpaces(text),
    ),
    { seed: 1 },
  );
});

it('keeps at most one blank line', () => {
  expect(wrapText('One\r\n\r\n\r\n\r\nTwo', FONT, WIDTH_PX)).toEqual(['One', '', 'Two']);
});
