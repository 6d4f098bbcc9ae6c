import { expect, it } from 'vitest';

import { createLabel } from './labels';
import { getMaxTextWidthPx } from './textWidth';

const POSITION = { x: 100, y: 50 };
const STYLE = { fontSize: 11, backingColor: '#FFFFFF' };

it('draws a backed label as one box behind one text', () => {
  expect(createLabel('Kitchen', POSITION, STYLE).map(({ type }) => type)).toEqual(['rect', 'text']);
});

it.each(['−0.4', 'WWW', '住宅'])('makes the backing of %s wider than the text', (text) => {
  const backing = createLabel(text, POSITION, STYLE).find((primitive) => primitive.type === 'rect');
  expect(backing?.width).toBeGreaterThan(
    getMaxTextWidthPx(text, { fontSizePx: 11, fontWeight: 500 }),
  );
});
