import { createEmptyPlan, createSurveyRecordBase, LIMITS } from '@levelmark/core';
import { test } from '@levelmark/dev/testing/serverTest';
import {
  createTestReading,
  saveRecords,
  saveTestProject,
} from '@levelmark/dev/testing/testRecords';
import { chunk, range } from 'es-toolkit';
import { expect } from 'vitest';

const createVertex = (index, x = index / 10) => ({ id: `vertex-${index}`, x, y: 0 });
const createRoom = (survey, index, pointCount = 3) => ({
  recordType: 'planItem',
  ...createSurveyRecordBase(survey, `room-${index}`),
  kind: 'room',
  label: '',
  points: range(pointCount).map((x) => ({ x, y: 0 })),
});
const createPin = (survey, index) => ({
  recordType: 'photoPin',
  ...createSurveyRecordBase(survey, `pin-${index}`),
  pinNumber: index + 1,
  x: 0,
  y: 0,
  caption: '',
  tags: [],
  mediaIds: [`photo-${index}`],
});

/** For each limit, the records with which a survey uses `count` of it. */
const RECORD_FACTORIES = {
  readingsPerSurvey: (survey, count) =>
    range(count).map((index) => createTestReading(survey, index)),
  planItemsPerSurvey: (survey, count) => range(count).map((index) => createRoom(survey, index)),
  photosPerSurvey: (survey, count) => range(count).map((index) => createPin(survey, index)),
  verticesPerOutline: (survey, count) => [
    { ...createEmptyPlan(survey), outline: range(count).map((index) => createVertex(index)) },
  ],
  planExtentM: (survey, count) => [
    {
      ...createEmptyPlan(survey),
      outline: [createVertex(0), createVertex(1), createVertex(2, count)],
    },
  ],
  pointsPerPlanItem: (survey, count) => [createRoom(survey, 0, count)],
  textLength: (survey, count) => [{ ...survey, referenceNote: 'x'.repeat(count) }],
};

test.for(Object.entries(RECORD_FACTORIES))(
  'accepts %s at its limit and rejects one more',
  async ([limitName, createRecords], { field }) => {
    const { survey } = await saveTestProject(field);
    for (const page of chunk(createRecords(survey, LIMITS[limitName]), LIMITS.changesPerSync))
      await saveRecords(field, page);
    const excessRecord = createRecords(survey, LIMITS[limitName] + 1).at(-1);
    expect(await field.push([{ ...excessRecord, updatedAt: Date.now() }])).toMatchObject([
      { status: 'rejected', code: 'limit_exceeded' },
    ]);
  },
);
