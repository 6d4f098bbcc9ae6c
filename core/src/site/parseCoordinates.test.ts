import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseCoordinates } from './parseCoordinates';

it.each([
  '32.7767, -96.797',
  ' (32.7767 −96.797)\n',
  '32,7767; -96,797',
  '32.7767° N, 96.797° W',
  'W 96.797 N 32.7767',
  '32°46\'36.1"N 96°47\'49.2"W',
  '32°46′36.1″N 96°47′49.2″W',
  'N 32° 46.602 W 96° 47.820',
  'Lat: 32.7767, Long: -96.797',
  'geo:32.7767,-96.797',
  'https://maps.apple.com/?ll=32.7767%2C-96.797&q=Pin',
  'https://www.google.com/maps/place/House/@32.1,-96.1,17z/data=!3d32.7767!4d-96.797',
])('parses %j', (text) => {
  expect(parseCoordinates(text)).toEqual({
    coordinates: { lat: expect.closeTo(32.7767, 4), lng: expect.closeTo(-96.797, 4) },
  });
});

it.each([
  ['', 'Enter latitude'],
  ['418 Pecan Hollow Dr', 'Enter latitude'],
  ['-32.7 N, 96.7 W', 'Enter latitude'],
  ['-96.797, 32.7767', 'Latitude comes first'],
  ['32.7, -196.7', 'Longitude is between'],
  ['32,77', 'Whole degrees'],
  ['https://maps.app.goo.gl/abc', 'no coordinates'],
])('rejects %j', (text, message) => {
  expect(parseCoordinates(text).error).toContain(message);
});

it('returns an error or a position on Earth for any text', async () => {
  const token = fc.oneof(
    fc.integer({ min: -200, max: 200 }),
    fc.double(),
    fc.constantFrom(', ', ' ', '°', "'", '"', 'N', 'W', '.', 'geo:', 'https://example.com/@', '%'),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  const property = fc.asyncProperty(fc.array(token), (tokens) => {
    const result = parseCoordinates(tokens.join(''));
    return (
      'error' in result ||
      (Math.abs(result.coordinates.lat) <= 90 && Math.abs(result.coordinates.lng) <= 180)
    );
  });
  await fc.assert(property, { seed: 11, numRuns: 5000 });
});
