import { LIMITS } from '../api/limits';
import { getExtent } from '../geometry/bounds';
import {
  addPoints,
  getAngleDeg,
  interpolatePoint,
  rotatePoint,
  scalePoint,
  subtractPoints,
} from '../geometry/point';
import { getSegmentLength, type Segment } from '../geometry/segment';
import type { SurveyContent } from '../records/content';
import type { Point } from '../records/fields';
import type { Plan } from '../records/plan';
import type { PlanItem } from '../records/planItem';
import type { Survey } from '../records/survey';
import { type SyncedRecord, syncedRecordSchema } from '../records/syncedRecord';
import type { Underlay } from '../records/underlay';

const NO_LENGTH_ERROR = 'Enter a length above 0';
const NO_LINE_ERROR = 'Move the two points apart';
const TOO_LARGE_ERROR = `That length would make the plan more than ${LIMITS.planExtentM} m (656 ft) across. Check it and its unit.`;

export type RescaleResult = { edit: SyncedRecord[] } | { error: string };

export interface Calibration {
  /** Two points on the underlay, in plan coordinates. */
  line: Segment;
  trueLengthM: number;
  shouldStraighten: boolean;
}

/** A scaling and a clockwise rotation about `center`. */
interface Similarity {
  center: Point;
  factor: number;
  angleDeg: number;
}

/** Returns the sum of two angles, from −180 to 180 degrees. */
export function addAnglesDeg(firstDeg: number, secondDeg: number): number {
  const sumDeg = firstDeg + secondDeg;
  return sumDeg - 360 * Math.round(sumDeg / 360);
}

/** Returns the smallest rotation that makes `line` horizontal or vertical. */
export function getStraighteningAngleDeg({ start, end }: Segment): number {
  const angleDeg = getAngleDeg(start, end);
  return Math.round(angleDeg / 90) * 90 - angleDeg;
}

/** Returns true once the plan of `survey` can no longer be rescaled or replaced. */
export function hasSeriesReadings(surveys: readonly SurveyContent[], survey: Survey): boolean {
  return surveys.some(
    (other) =>
      other.survey.seriesId === survey.seriesId &&
      (other.readings.length > 0 || other.wallProfiles.some(({ stations }) => stations.length > 0)),
  );
}

function transformPoint(point: Point, { center, factor, angleDeg }: Similarity): Point {
  return addPoints(
    center,
    rotatePoint(scalePoint(subtractPoints(point, center), factor), angleDeg),
  );
}

function transformAngle(angleDeg: number | undefined, similarity: Similarity): number | undefined {
  return angleDeg === undefined ? undefined : (angleDeg + similarity.angleDeg) % 360;
}

function transformUnderlay(underlay: Underlay, similarity: Similarity): Underlay {
  return {
    ...underlay,
    scaleMPerPx: underlay.scaleMPerPx * similarity.factor,
    position: transformPoint(underlay.position, similarity),
    rotationDeg: addAnglesDeg(underlay.rotationDeg, similarity.angleDeg),
    isCalibrated: true,
  };
}

function transformPlanItem(item: PlanItem, similarity: Similarity): PlanItem {
  return {
    ...item,
    points: item.points.map((point) => transformPoint(point, similarity)),
    rotationDeg: transformAngle(item.rotationDeg, similarity),
  };
}

function validateEdit(edit: SyncedRecord[]): RescaleResult {
  const isInRange = edit.every((record) => syncedRecordSchema.safeParse(record).success);
  return isInRange ? { edit } : { error: TOO_LARGE_ERROR };
}

function transformDrawing(content: SurveyContent, similarity: Similarity): RescaleResult {
  const { outline, underlay, northAngleDeg } = content.plan;
  const plan: Plan = {
    ...content.plan,
    outline: outline.map((vertex) => ({ ...vertex, ...transformPoint(vertex, similarity) })),
    underlay: underlay?.isTraced ? transformUnderlay(underlay, similarity) : underlay,
    northAngleDeg: transformAngle(northAngleDeg, similarity),
    isScaled: true,
  };
  if (getExtent(plan.outline) > LIMITS.planExtentM) return { error: TOO_LARGE_ERROR };
  return validateEdit([
    plan,
    ...content.planItems.map((item) => transformPlanItem(item, similarity)),
    ...content.photoPins.map((pin) => ({ ...pin, ...transformPoint(pin, similarity) })),
  ]);
}

/** Scales the whole drawing about the origin, so that `drawnLengthM` becomes `trueLengthM`. */
export function rescalePlan(
  content: SurveyContent,
  drawnLengthM: number,
  trueLengthM: number,
): RescaleResult {
  if (trueLengthM <= 0) return { error: NO_LENGTH_ERROR };
  const factor = trueLengthM / drawnLengthM;
  return transformDrawing(content, { center: { x: 0, y: 0 }, factor, angleDeg: 0 });
}

/** Scales `underlay`, and with it a drawing traced over it unless `isDrawingLocked`. */
export function calibrateUnderlay(
  content: SurveyContent,
  underlay: Underlay,
  { line, trueLengthM, shouldStraighten }: Calibration,
  isDrawingLocked: boolean,
): RescaleResult {
  if (trueLengthM <= 0) return { error: NO_LENGTH_ERROR };
  if (getSegmentLength(line) === 0) return { error: NO_LINE_ERROR };
  const similarity = {
    center: interpolatePoint(line.start, line.end, 0.5),
    factor: trueLengthM / getSegmentLength(line),
    angleDeg: shouldStraighten ? getStraighteningAngleDeg(line) : 0,
  };
  if (underlay.isTraced && !isDrawingLocked) {
    return transformDrawing({ ...content, plan: { ...content.plan, underlay } }, similarity);
  }
  return validateEdit([{ ...content.plan, underlay: transformUnderlay(underlay, similarity) }]);
}
