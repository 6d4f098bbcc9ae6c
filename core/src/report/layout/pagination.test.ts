import { expect, it } from 'vitest';

import { paginateBlocks } from './pagination';

const HEIGHTS = { coverBodyHeightPx: 100, bodyHeightPx: 100 };
const block = { html: '', heightPx: 50 };

it('fills a page before it starts the next', () => {
  expect(paginateBlocks([block, block, block], HEIGHTS)).toEqual([[block, block], [block]]);
});

it('counts the margin above a block', () => {
  expect(paginateBlocks([block, { ...block, marginTopPx: 1 }], HEIGHTS)).toHaveLength(2);
});

it('breaks before a block that starts a page', () => {
  expect(paginateBlocks([block, { ...block, startsPage: true }], HEIGHTS)).toHaveLength(2);
});

it('repeats a table header after a page break', () => {
  const header = { html: 'header', heightPx: 10 };
  const row = { ...block, continuationHeader: header };
  expect(paginateBlocks([row, row, row], HEIGHTS)[1]).toEqual([header, row]);
});
