import {
  formatCoordinates,
  getProjectFormValues,
  type Project,
  type ProjectDetails,
  projectFormSchema,
  type ProjectTableRow,
  typedCoordinatesSchema,
} from '@levelmark/core';
import { z } from 'zod';

export type VersionedProject = Pick<ProjectTableRow, 'project' | 'version'>;

export const PROJECT_CONFLICT_MESSAGE =
  'Someone else changed this project too. Open it to review both versions.';

/** The shared form, with its assignee and location as the text of HTML fields. */
export const projectFieldsSchema = projectFormSchema.in
  .extend({
    assigneeId: z.string().transform((id) => id || undefined),
    coordinates: typedCoordinatesSchema,
  })
  .transform(({ coordinates, ...details }): ProjectDetails => ({
    ...details,
    lat: coordinates?.lat,
    lng: coordinates?.lng,
  }));

export function getProjectFields(
  project: Partial<Project> = {},
): z.input<typeof projectFieldsSchema> {
  const { assigneeId, coordinates, ...values } = getProjectFormValues(project);
  return {
    ...values,
    assigneeId: assigneeId ?? '',
    coordinates: coordinates ? formatCoordinates(coordinates) : '',
  };
}
