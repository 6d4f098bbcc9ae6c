import { isPointInPolygon } from '../geometry/polygon';
import { findRoomAt } from '../plan/drawing';
import type { SurveyContent } from '../records/content';
import type { Point } from '../records/fields';
import type { PhotoPin } from '../records/photoPin';
import { formatCount } from '../units/format';

/** Returns the room at `position`, `Outside`, or an empty string in a part that has no name. */
export function getLocationName(position: Point, { plan, planItems }: SurveyContent): string {
  const roomName = findRoomAt(position, planItems)?.label.trim();
  if (roomName) return roomName;
  return plan.outline.length === 0 || isPointInPolygon(position, plan.outline) ? '' : 'Outside';
}

/** Returns `getLocationName`, with a general term in place of an empty name. */
export function describePlanLocation(position: Point, content: SurveyContent): string {
  return (
    getLocationName(position, content) ||
    (content.plan.outline.length === 0 ? 'On the plan' : 'Inside')
  );
}

/** Formats a pin's subtitle: `Kitchen · 2 photos`. */
export function describePinLocation(pin: PhotoPin, content: SurveyContent): string {
  const photoCount = pin.mediaIds.length;
  return `${describePlanLocation(pin, content)} · ${photoCount === 0 ? 'no photos yet' : formatCount(photoCount, 'photo')}`;
}
