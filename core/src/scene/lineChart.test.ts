import { expect, it } from 'vitest';

import { buildLineChartScene } from './lineChart';

const POINTS = [
  { distM: 0, valueMm: -127 },
  { distM: 20, valueMm: 127 },
];

function listValueLabels(heightPx: number): string[] {
  const scene = buildLineChartScene({
    series: [{ points: POINTS, color: 'black' }],
    size: { widthPx: 320, heightPx },
    units: 'metric',
  });
  return scene
    .flatMap((primitive) => (primitive.type === 'text' ? primitive.text : []))
    .filter((text) => /\d$/.test(text));
}

it('labels every value tick of a tall chart', () => {
  expect(listValueLabels(180)).toEqual(['−200', '−100', '0', '+100', '+200']);
});

it('skips the value labels that would overlap on a short chart', () => {
  expect(listValueLabels(90)).toEqual(['−200', '0', '+200']);
});
