import { z } from 'zod';

import {
  emailSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  projectRecordFields,
  textSchema,
  timestampSchema,
} from './fields';

/** A project's `projectId` is its own `id`. */
export const projectSchema = z.object({
  recordType: z.literal('project'),
  ...projectRecordFields,
  companyId: idSchema,
  clientName: nameSchema.regex(/\S/, 'Enter the client’s name'),
  address: nameSchema,
  lat: latitudeSchema.optional(),
  lng: longitudeSchema.optional(),
  homeownerEmail: emailSchema.optional(),
  notes: textSchema,
  createdBy: idSchema,
  assigneeId: idSchema.optional(),
  /** Set by the server when it stores the tombstone. The restore period counts from it. */
  deletedAt: timestampSchema.optional(),
  /** Set by the server once it has erased the content of a deleted project. */
  isPurged: z.boolean().optional(),
});
export type Project = z.infer<typeof projectSchema>;
