import { buildSampleHouse } from '@levelmark/dev/seed/sampleHouse';
import { describe, expect, it } from 'vitest';

import { getPolygonArea, rotatePoint } from '../geometry';
import { applySurveyEdit } from '../records';
import { attachUnderlay, removeUnderlay } from './attachUnderlay';
import { calibrateUnderlay, rescalePlan } from './rescalePlan';

const IMAGE = { mediaId: 'plan-image', widthPx: 2000, heightPx: 1000 };
const ORIGIN = { x: 0, y: 0 };
const DOUBLING = {
  line: { start: ORIGIN, end: { x: 5, y: 0 } },
  trueLengthM: 10,
  shouldStraighten: false,
};

const house = buildSampleHouse().later;
const areaM2 = getPolygonArea(house.plan.outline);
const emptyPlan = attachUnderlay({ ...house.plan, outline: [] }, IMAGE);
const trace = { ...house, plan: { ...emptyPlan, outline: house.plan.outline } };

function calibratePlan(content, calibration, isDrawingLocked = false) {
  const { edit } = calibrateUnderlay(content, content.plan.underlay, calibration, isDrawingLocked);
  return applySurveyEdit(content, edit).plan;
}

describe('attachUnderlay', () => {
  it('flags an empty plan as an unscaled trace', () => {
    expect(emptyPlan).toMatchObject({ source: 'trace', isScaled: false });
  });

  it('keeps the scale of an existing outline', () => {
    expect(attachUnderlay(house.plan, IMAGE).isScaled).toBe(true);
  });
});

describe('removeUnderlay', () => {
  it('leaves a trace unscaled', () => {
    expect(removeUnderlay(trace.plan).isScaled).toBe(false);
  });

  it('returns an empty plan to hand drawing', () => {
    expect(removeUnderlay(emptyPlan)).toMatchObject({ source: 'hand', isScaled: true });
  });
});

describe('calibrateUnderlay', () => {
  it('sets the scale of the image', () => {
    expect(calibratePlan(trace, DOUBLING)).toMatchObject({
      isScaled: true,
      underlay: { scaleMPerPx: 0.02, isCalibrated: true },
    });
  });

  it('rescales a drawing traced earlier', () => {
    expect(getPolygonArea(calibratePlan(trace, DOUBLING).outline)).toBeCloseTo(4 * areaM2);
  });

  it('leaves an outline that was not traced', () => {
    const content = { ...house, plan: attachUnderlay(house.plan, IMAGE) };
    expect(calibratePlan(content, DOUBLING).outline).toEqual(house.plan.outline);
  });

  it('leaves a locked drawing', () => {
    expect(calibratePlan(trace, DOUBLING, true).outline).toEqual(house.plan.outline);
  });

  it.each([
    [4, -4],
    [87, 3],
    [-176, -4],
  ])('straightens a line at %d° by %d°', (angleDeg, expectedDeg) => {
    const line = { start: ORIGIN, end: rotatePoint({ x: 5, y: 0 }, angleDeg) };
    expect(
      calibratePlan(trace, { ...DOUBLING, line, shouldStraighten: true }).underlay.rotationDeg,
    ).toBeCloseTo(expectedDeg);
  });

  it.each([
    ['a distance of 0', { trueLengthM: 0 }, 'above 0'],
    ['coincident points', { line: { start: ORIGIN, end: ORIGIN } }, 'apart'],
    ['a plan over 200 m across', { trueLengthM: 150 }, '200 m'],
  ])('rejects %s', (_description, overrides, message) => {
    expect(
      calibrateUnderlay(trace, trace.plan.underlay, { ...DOUBLING, ...overrides }, false).error,
    ).toContain(message);
  });
});

describe('rescalePlan', () => {
  it('moves photo pins with the outline', () => {
    const rescaled = applySurveyEdit(trace, rescalePlan(trace, 5, 10).edit);
    expect(rescaled.photoPins[0].x).toBeCloseTo(2 * trace.photoPins[0].x);
  });
});
