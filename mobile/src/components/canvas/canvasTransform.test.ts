import { MAX_PX_PER_M, MIN_PX_PER_M } from '@levelmark/core';
import { describe, expect, test } from 'vitest';

import { getInverseStyle, getTransformStyle } from './canvasTransform';

// `EPSILON` in React Native's MatrixMathHelper.kt.
const ANDROID_MIN_DETERMINANT = 0.00001;

function getDeterminant({ transform }) {
  return transform.reduce(
    (product, { scale = 1, scaleX = 1, scaleY = 1 }) => product * scale ** 3 * scaleX * scaleY,
    1,
  );
}

function applyStyle(point, { transform }) {
  return transform.reduceRight(
    ({ x, y }, { scaleX = 1, scaleY = 1, translateX = 0, translateY = 0 }) => ({
      x: x * scaleX + translateX,
      y: y * scaleY + translateY,
    }),
    point,
  );
}

describe.each([MIN_PX_PER_M, 50, MAX_PX_PER_M])('at %d px per metre', (pxPerM) => {
  const transform = { pxPerM, originXPx: 120, originYPx: -40 };

  test.each([getTransformStyle, getInverseStyle].map((getStyle) => [getStyle.name, getStyle]))(
    '%s is not singular on Android',
    (_name, getStyle) => {
      expect(getDeterminant(getStyle(transform))).toBeGreaterThan(ANDROID_MIN_DETERMINANT);
    },
  );

  test('the two styles cancel each other', () => {
    const point = applyStyle(
      applyStyle({ x: 30, y: 70 }, getInverseStyle(transform)),
      getTransformStyle(transform),
    );
    expect(point).toEqual({ x: expect.closeTo(30), y: expect.closeTo(70) });
  });
});
