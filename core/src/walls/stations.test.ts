import { assert, describe, expect, it } from 'vitest';

import { ZEROED_INSTRUMENT } from '../elevations/instrument';
import { createTestSurvey } from '../elevations/testSurvey';
import type { WallProfile } from '../records/wallProfile';
import { buildWallProfileHistory } from './profileHistory';
import { clearStation, listStationDistancesM, recordStation } from './stations';
import { createWallProfile } from './wallProfiles';

const content = createTestSurvey();
const wallKey = 'vertex0_vertex1';
const levelProfile = createWallProfile(content.survey, { wallKey, profileType: 'level' });
const plumbProfile = createWallProfile(content.survey, {
  wallKey,
  profileType: 'plumb',
  distanceAlongWallM: 2,
});

/** Records `entriesMm` at 0 m, 1 m and so on. */
function recordEntries(initialProfile: WallProfile, entriesMm: number[]): WallProfile {
  return entriesMm.reduce((profile, entryMm, distM) => {
    const result = recordStation(profile, { distM, entryMm }, ZEROED_INSTRUMENT, 'metric');
    assert('profile' in result);
    return result.profile;
  }, initialProfile);
}

function listValuesMm({ stations }: WallProfile): number[] {
  return stations.map(({ valueMm }) => valueMm);
}

describe('listStationDistancesM', () => {
  const history = buildWallProfileHistory(levelProfile, content, []);

  it('proposes stations at the grid spacing and at the end of the wall', () => {
    expect(listStationDistancesM(history, 1.5, 'metric')).toEqual([0, 1.5, 3, 4]);
  });

  it('proposes the stations of the earlier profile', () => {
    const earlier = [{ date: 0, stations: [{ distM: 0.7, valueMm: 0 }] }];
    expect(listStationDistancesM({ ...history, earlier }, 1.5, 'metric')).toEqual([0.7]);
  });

  it('inserts an added station unless it aligns with another', () => {
    expect(listStationDistancesM(history, 2, 'metric', [1, 2.05])).toEqual([0, 1, 2, 4]);
  });
});

describe('recordStation', () => {
  it('rejects a level reading above 500 mm', () => {
    expect(
      recordStation(levelProfile, { distM: 0, entryMm: 600 }, ZEROED_INSTRUMENT, 'metric'),
    ).toHaveProperty('error');
  });

  it.each([100, 900])(
    'gives the same plumb profile with the laser %d mm from the wall',
    (gapMm) => {
      expect(listValuesMm(recordEntries(plumbProfile, [gapMm, gapMm - 18, gapMm - 5]))).toEqual([
        0, 18, 5,
      ]);
    },
  );

  it('requires the base of a plumb profile first', () => {
    expect(
      recordStation(plumbProfile, { distM: 1, entryMm: 90 }, ZEROED_INSTRUMENT, 'metric'),
    ).toEqual({ error: 'Measure the base of the wall first' });
  });

  it('recomputes a plumb profile when its base is corrected', () => {
    expect(listValuesMm(recordEntries(recordEntries(plumbProfile, [100, 82]), [110]))).toEqual([
      0, 28,
    ]);
  });
});

describe('clearStation', () => {
  it('deletes a profile with its last station', () => {
    expect(clearStation(recordEntries(levelProfile, [3]), 0)).toMatchObject({
      profile: { deleted: true },
    });
  });

  it('keeps the base of a plumb profile that has other stations', () => {
    expect(clearStation(recordEntries(plumbProfile, [100, 82]), 0)).toHaveProperty('error');
  });
});
