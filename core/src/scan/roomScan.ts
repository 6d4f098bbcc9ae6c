import { z } from 'zod';

import type { Segment } from '../geometry/segment';
import { coordinateSchema, type Point } from '../records/fields';

const MAX_ELEMENT_COUNT = 2000;

const vectorSchema = z.tuple([coordinateSchema, coordinateSchema, coordinateSchema]);

const surfaceSchema = z.object({
  /** A 4 × 4 matrix in column-major order. */
  transform: z.array(coordinateSchema).length(16),
  dimensions: vectorSchema,
  polygonCorners: z.array(vectorSchema).max(MAX_ELEMENT_COUNT).default([]),
});
type Surface = z.infer<typeof surfaceSchema>;

/** Plan x is world x and plan y is world z, which is the view from above. */
function projectToPlan({ transform }: Surface, localX: number, localY: number): Point {
  const getWorldCoordinate = (row: number): number =>
    (transform[row] ?? 0) * localX +
    (transform[4 + row] ?? 0) * localY +
    (transform[12 + row] ?? 0);
  return { x: getWorldCoordinate(0), y: getWorldCoordinate(2) };
}

const segmentSchema = surfaceSchema.transform((surface): Segment => {
  const halfLengthM = surface.dimensions[0] / 2;
  return {
    start: projectToPlan(surface, -halfLengthM, 0),
    end: projectToPlan(surface, halfLengthM, 0),
  };
});

const floorSchema = surfaceSchema.transform((surface) =>
  surface.polygonCorners.map(([localX, localY]) => projectToPlan(surface, localX, localY)),
);

const roomSchema = z.object({
  floors: z.array(floorSchema).max(MAX_ELEMENT_COUNT).default([]),
  sections: z.array(z.object({ label: z.string() })).default([]),
});
export type CapturedRoom = z.infer<typeof roomSchema>;

/** Reads RoomPlan's `CapturedRoom` or `CapturedStructure`, and projects it onto the floor plane. */
export const roomScanSchema = roomSchema.extend({
  walls: z.array(segmentSchema).max(MAX_ELEMENT_COUNT),
  doors: z.array(segmentSchema).max(MAX_ELEMENT_COUNT).default([]),
  rooms: z.array(roomSchema).max(MAX_ELEMENT_COUNT).optional(),
});
