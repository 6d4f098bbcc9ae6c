import { expect, test } from 'vitest';

import { createSymbolRequestSchema } from './companySettings';

test.each(['M2', 'M2 2 L5', 'M2 2 A1 1 0 7 7 4 4', 'M2 2 e'])(
  'rejects the malformed symbol path %s',
  (svgPath) => {
    expect(createSymbolRequestSchema.safeParse({ name: 'Pier', svgPath }).success).toBe(false);
  },
);
