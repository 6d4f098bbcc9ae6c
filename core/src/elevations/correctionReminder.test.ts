import { assert, describe, expect, it } from 'vitest';

import { findCorrectionReminder } from './correctionReminder';
import { createCorrection } from './corrections';
import { listSurveyNodes } from './surveyNodes';
import { addGarage, addReading, createTestSurvey } from './testSurvey';

const floor = addGarage(createTestSurvey());
const carpet = createCorrection(floor.survey, 'carpet', { name: 'Carpet', offsetMm: 12 });
const [hallNode, nextHallNode, garageNode] = [0, 2, 3].map((xM) =>
  listSurveyNodes(floor).find(({ x, y }) => x === xM && y === 1),
);
assert(hallNode && nextHallNode && garageNode);
const carpetedFloor = addReading({ ...floor, corrections: [carpet] }, hallNode, 0, carpet.id);

describe('in a first survey', () => {
  const context = { content: carpetedFloor, previousNode: hallNode, selected: carpet };

  it('asks about a correction that is carried into another room', () => {
    expect(findCorrectionReminder(garageNode, context)?.message).toBe('New room. Still on Carpet?');
  });

  it('has no reminder within a room', () => {
    expect(findCorrectionReminder(nextHallNode, context)).toBeUndefined();
  });

  it('has no reminder for a correction that was selected in the new room', () => {
    expect(
      findCorrectionReminder(garageNode, { ...context, selected: { ...carpet, id: 'step' } }),
    ).toBeUndefined();
  });
});

describe('in a follow-up', () => {
  const copiedCarpet = { ...carpet, id: 'copy' };
  const context = {
    content: { ...floor, corrections: [copiedCarpet] },
    earlierContent: carpetedFloor,
  };

  it('offers the copy of the earlier correction', () => {
    expect(findCorrectionReminder(hallNode, context)?.correctionId).toBe('copy');
  });

  it('has no reminder once that copy is selected', () => {
    expect(
      findCorrectionReminder(hallNode, { ...context, selected: copiedCarpet }),
    ).toBeUndefined();
  });

  it('does not offer a correction that was dropped', () => {
    expect(findCorrectionReminder(hallNode, { ...context, content: floor })).toBeUndefined();
  });

  it('accepts a covering that is new since the earlier survey', () => {
    expect(
      findCorrectionReminder(hallNode, {
        ...context,
        selected: { ...carpet, id: 'wood', name: 'Wood' },
      }),
    ).toBeUndefined();
  });
});
