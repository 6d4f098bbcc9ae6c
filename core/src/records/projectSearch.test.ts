import { expect, test } from 'vitest';

import { createProjectSearch } from './projectSearch';

const project = { clientName: 'Cañon’s Edge Trust', address: '418 St. Mary Dr, #2' };
const { findMatches } = createProjectSearch([{ project }]);

test.each(['', '  ', 'CANONS', "cañon's", 'Can\u0303on', 'mary 418', 'st mary dr.', 'trust, 418'])(
  'matches the query %j',
  (query) => {
    expect(findMatches(query)).toEqual([{ project }]);
  },
);

test('requires every word of the query', () => {
  expect(findMatches('trust elm')).toEqual([]);
});
