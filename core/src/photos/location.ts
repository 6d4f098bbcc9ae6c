import { isPointInPolygon } from '../geometry/polygon';
import { findRoomAt } from '../plan/drawing';
import type { SurveyContent } from '../records/content';
import type { Point } from '../records/fields';
import type { PhotoPin } from '../records/photoPin';
import { formatCount } from '../units/format';

/** Names the room at `position`, or else says on which side of the outline it is. */
export function describePlanLocation(position: Point, { plan, planItems }: SurveyContent): string {
  const roomName = findRoomAt(position, planItems)?.label.trim();
  if (roomName) return roomName;
  if (plan.outline.length === 0) return 'On the plan';
  return isPointInPolygon(position, plan.outline) ? 'Inside' : 'Outside';
}

/** Formats a pin's subtitle: `Kitchen · 2 photos`. */
export function describePinLocation(pin: PhotoPin, content: SurveyContent): string {
  const photoCount = pin.mediaIds.length;
  return `${describePlanLocation(pin, content)} · ${photoCount === 0 ? 'no photos yet' : formatCount(photoCount, 'photo')}`;
}
