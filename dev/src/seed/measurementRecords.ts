import {
  createPositionNode,
  createReading,
  createWallProfile,
  findRoomAt,
  getDistance,
  listCracks,
  listGridNodes,
  listWalls,
  METERS_PER_FOOT,
  MM_PER_INCH,
  type PlanItem,
  type Point,
  type Reading,
  roundElevationMm,
  type SurveyContent,
  type SyncedRecord,
  type WallProfile,
} from '@levelmark/core';
import { sum, sumBy } from 'es-toolkit';

import { convertFromFeet } from './drawingRecords';
import type { FloorMovement, HouseDefinition, SurveyDefinition } from './houseDefinition';

function getFloorHeightMm(movements: readonly FloorMovement[], point: Point): number {
  return sumBy(movements, ({ center, radiusFt, heightIn }) => {
    const distanceFt = getDistance(point, convertFromFeet(center)) / METERS_PER_FOOT;
    return heightIn * MM_PER_INCH * Math.exp(-((distanceFt / radiusFt) ** 2));
  });
}

/** Adds up the change of each survey, to 0.1 in, so that a point that barely moved keeps its value. */
function getElevationMm(
  surveys: readonly SurveyDefinition[],
  point: Point,
  reference: Point,
): number {
  const heightsMm = surveys.map(
    ({ movements }) => getFloorHeightMm(movements, point) - getFloorHeightMm(movements, reference),
  );
  const changesMm = heightsMm.map((heightMm, index) =>
    roundElevationMm(heightMm - (heightsMm[index - 1] ?? 0), 'imperial'),
  );
  return roundElevationMm(sum(changesMm), 'imperial');
}

function buildReadings(
  house: HouseDefinition,
  definition: SurveyDefinition,
  { survey, plan, planItems, corrections }: SurveyContent,
): Reading[] {
  if (!house.reference || definition.movements.length === 0) return [];
  const reference = createPositionNode(convertFromFeet(house.reference.position));
  const surveysSoFar = house.surveys.slice(0, house.surveys.indexOf(definition) + 1);
  return listGridNodes(plan.outline, survey.gridSpacingM)
    .filter(({ nodeId }) => nodeId !== reference.nodeId)
    .map((node) => {
      const roomLabel = findRoomAt(node, planItems)?.label;
      const room = house.rooms.find(({ label }) => label === roomLabel);
      const carpet = room?.hasCarpet ? corrections[0] : undefined;
      return createReading(
        survey,
        node,
        getElevationMm(surveysSoFar, node, reference) + (carpet?.offsetMm ?? 0),
        carpet?.id,
      );
    });
}

function buildWallProfiles(
  { wallProfiles }: SurveyDefinition,
  { survey, plan }: SurveyContent,
): WallProfile[] {
  return wallProfiles.map(({ wallIndex, profileType, spacingFt, valuesIn }) => {
    const wall = listWalls(plan.outline)[wallIndex];
    if (!wall)
      throw new RangeError(`wallIndex must be below ${plan.outline.length}, received ${wallIndex}`);
    const location = { wallKey: wall.wallKey, profileType, distanceAlongWallM: wall.lengthM / 2 };
    const stations = valuesIn.map((valueIn, index) => ({
      distM: index * spacingFt * METERS_PER_FOOT,
      valueMm: valueIn * MM_PER_INCH,
    }));
    const profile = { ...createWallProfile(survey, location), stations };
    return profileType === 'plumb' ? { ...profile, baseGapMm: 6 * MM_PER_INCH } : profile;
  });
}

function buildMeasuredCracks(
  { crackWidthsIn }: SurveyDefinition,
  { planItems }: SurveyContent,
): PlanItem[] {
  return listCracks(planItems).flatMap((crack, index) => {
    const widthIn = crackWidthsIn[index];
    return widthIn === undefined ? [] : [{ ...crack, widthMm: widthIn * MM_PER_INCH }];
  });
}

/** Builds what a technician measures on the plan of `content`. */
export function buildMeasurementRecords(
  house: HouseDefinition,
  definition: SurveyDefinition,
  content: SurveyContent,
): SyncedRecord[] {
  return [
    ...buildReadings(house, definition, content),
    ...buildWallProfiles(definition, content),
    ...buildMeasuredCracks(definition, content),
  ];
}
