import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import type { PhotoPin } from '../records/photoPin';
import { createSurveyRecordBase } from '../records/syncedRecord';
import { addExcludedGarage, createFloorSurvey } from '../topo/testFloors';
import { describePlanLocation } from './location';
import { countPhotosByTag, listPhotoPins, listPinPhotos } from './projectPhotos';
import { addPinTags, suggestTags } from './tags';

const CONTENT = addExcludedGarage(createFloorSurvey({ shape: () => 0 }));

function createPin(fields: Partial<PhotoPin> = {}): PhotoPin {
  return {
    recordType: 'photoPin',
    ...createSurveyRecordBase(CONTENT.survey, 'pin'),
    pinNumber: 1,
    x: 0,
    y: 0,
    caption: '',
    tags: [],
    mediaIds: [],
    ...fields,
  };
}

describe('addPinTags', () => {
  test('splits at commas and trims each tag', () => {
    expect(addPinTags(createPin(), ' north  wall,, pier 3 ', [])?.tags).toEqual([
      'north wall',
      'pier 3',
    ]);
  });

  test('uses the spelling of the project', () => {
    expect(addPinTags(createPin(), 'hvac', [createPin({ tags: ['HVAC'] })])?.tags).toEqual([
      'HVAC',
    ]);
  });

  test('ignores a tag that differs only in case or Unicode form', () => {
    expect(addPinTags(createPin({ tags: ['Baño'] }), 'ban\u0303o', [])?.tags).toEqual(['Baño']);
  });

  test('rejects a 21st tag', () => {
    expect(addPinTags(createPin({ tags: range(20).map(String) }), 'Brick', [])).toBeUndefined();
  });
});

describe('suggestTags', () => {
  test('starts with the most used tag of the project', () => {
    const projectPins = [createPin({ tags: ['Attic', 'Porch'] }), createPin({ tags: ['Porch'] })];
    expect(suggestTags(createPin(), '', projectPins)[0]).toBe('Porch');
  });

  test('offers the matching tags that the pin lacks', () => {
    expect(suggestTags(createPin({ tags: ['Interior'] }), 'teri', [])).toEqual(['Exterior']);
  });
});

describe('the tag filter', () => {
  const photoPins = [
    createPin({ pinNumber: 3, tags: ['Brick'], mediaIds: ['a', 'b'] }),
    createPin({ pinNumber: 2, tags: ['Slab'], mediaIds: ['c'] }),
    createPin({ pinNumber: 1, tags: ['brick'], mediaIds: ['d'] }),
  ];

  test('counts the photos of every spelling of a tag together', () => {
    expect(countPhotosByTag([{ ...CONTENT, photoPins }])).toEqual([
      { tag: 'Brick', photoCount: 3 },
      { tag: 'Slab', photoCount: 1 },
    ]);
  });

  test('lists the pins of a tag in number order', () => {
    expect(
      listPhotoPins({ ...CONTENT, photoPins }, 'Brick').map(({ pinNumber }) => pinNumber),
    ).toEqual([1, 3]);
  });
});

test('omits a photo whose media record has not been pulled', () => {
  expect(listPinPhotos(CONTENT.survey, createPin({ mediaIds: ['a'] }), [])).toEqual([]);
});

test.each([
  [3, 15, 'Garage'],
  [3, 3, 'Inside'],
  [12, 15, 'Outside'],
])('describes the position (%d, %d) as %s', (x, y, expected) => {
  expect(describePlanLocation({ x, y }, CONTENT)).toBe(expected);
});
