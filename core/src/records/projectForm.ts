import { z } from 'zod';

import { typedNameSchema, typedTextSchema } from '../admin/typedText';
import { getProjectCoordinates } from '../site/coordinates';
import { emailSchema, idSchema, latitudeSchema, longitudeSchema } from './fields';
import type { ProjectDetails } from './newProject';
import type { Project } from './project';

/** Converts the project form of the app and the web site to the details of a project. */
export const projectFormSchema = z
  .object({
    clientName: typedNameSchema.min(1, 'Enter the client’s name'),
    address: typedNameSchema,
    homeownerEmail: z
      .string()
      .trim()
      .toLowerCase()
      .transform((text) => text || undefined)
      .pipe(emailSchema.optional()),
    notes: typedTextSchema,
    assigneeId: idSchema.nullable().transform((id) => id ?? undefined),
    coordinates: z.object({ lat: latitudeSchema, lng: longitudeSchema }).nullable(),
  })
  .transform(({ coordinates, ...details }): ProjectDetails => ({
    ...details,
    lat: coordinates?.lat,
    lng: coordinates?.lng,
  }));
export type ProjectFormValues = z.input<typeof projectFormSchema>;

export function getProjectFormValues(project: Partial<Project>): ProjectFormValues {
  const {
    clientName = '',
    address = '',
    homeownerEmail = '',
    notes = '',
    assigneeId = null,
  } = project;
  return {
    clientName,
    address,
    homeownerEmail,
    notes,
    assigneeId,
    coordinates: getProjectCoordinates(project) ?? null,
  };
}

/** Applies the fields that the form changed, so that a teammate's edit made meanwhile is kept. */
export function applyProjectForm(
  current: Project,
  initial: Project,
  details: ProjectDetails,
): Project {
  const initialValues = new Map<string, unknown>(Object.entries(initial));
  const changedEntries = Object.entries(details).filter(
    ([field, value]) => value !== initialValues.get(field),
  );
  const currentValues = new Map<string, unknown>(Object.entries(current));
  const replacesUnseenValue = changedEntries.some(
    ([field]) => currentValues.get(field) !== initialValues.get(field),
  );
  // The earlier `updatedAt` makes sync keep the unseen version as a conflict copy.
  const { updatedAt } = replacesUnseenValue ? initial : current;
  return { ...current, ...Object.fromEntries(changedEntries), updatedAt };
}
