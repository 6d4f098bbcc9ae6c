import { expect, test } from 'vitest';

import { createProjectMatcher } from './projectSearch';

const project = { clientName: 'Cañon’s Edge Trust', address: '418 St. Mary Dr, #2' };

test.each(['', '  ', 'CANONS', "cañon's", 'Can\u0303on', 'mary 418', 'st mary dr.', 'trust, 418'])(
  'matches the query %j',
  (query) => {
    expect(createProjectMatcher(query)(project)).toBe(true);
  },
);

test('requires every word of the query', () => {
  expect(createProjectMatcher('trust elm')(project)).toBe(false);
});
