import { createSymbolRequestSchema } from '@levelmark/core';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { fitSymbolPath } from './fitSymbolPath';

test('returns an error or path data that the server accepts, for any text', async () => {
  const argument = fc.oneof(
    { arbitrary: fc.integer({ min: -50, max: 50 }), weight: 20 },
    fc.double(),
    fc.string(),
  );
  const command = fc.tuple(
    fc.constantFrom(...'MLHVCSQTAZmlhvcsqtaz'),
    fc.array(argument, { maxLength: 7 }),
  );
  const property = fc.asyncProperty(
    fc.constantFrom('', 'M0 0 L9 9'),
    fc.array(command, { maxLength: 3 }),
    (start, commands) => {
      const result = fitSymbolPath([start, ...commands.flat(2)].join(' '));
      if ('svgPath' in result)
        expect(
          createSymbolRequestSchema.shape.svgPath.safeParse(result.svgPath).error,
        ).toBeUndefined();
    },
  );
  await fc.assert(property, { seed: 11, numRuns: 5000 });
});
