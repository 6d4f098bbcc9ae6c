import { z } from 'zod';

import {
  calendarDateSchema,
  emailSchema,
  gridSpacingSchema,
  idSchema,
  nameSchema,
  textSchema,
} from './fields';

export const unitSystemSchema = z.enum(['imperial', 'metric']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

export const companySchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** A path on the API that needs a session. It changes whenever the logo changes. */
  logoUrl: z.string().optional(),
  units: unitSystemSchema,
  gridSpacingM: gridSpacingSchema,
  reportFooter: textSchema,
  phone: nameSchema,
  address: nameSchema,
  brandColor: z.string().regex(/^#[0-9a-fA-F]{6}$/, 'Enter a color such as #134686'),
  contourIntervalMm: z.number().min(1).max(100),
  paperSize: z.enum(['letter', 'a4']),
});
export type Company = z.infer<typeof companySchema>;

export const roleSchema = z.enum(['admin', 'office', 'field']);
export type Role = z.infer<typeof roleSchema>;

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Admin',
  office: 'Office staff',
  field: 'Field technician',
};

export const memberSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  email: emailSchema,
  name: nameSchema,
  role: roleSchema,
  active: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

/** The side of the square in which a symbol's `svgPath` is drawn. */
export const SYMBOL_VIEW_BOX_SIZE = 24;

export const symbolSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  name: nameSchema,
  /** SVG path data, filled with the even-odd rule. */
  svgPath: z.string().max(20_000),
  /** A removed symbol is not offered, but still draws on the plans that use it. */
  deleted: z.boolean(),
});
export type PlanSymbol = z.infer<typeof symbolSchema>;

export const equipmentSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  name: nameSchema,
  serial: nameSchema,
  calibratedOn: calendarDateSchema,
  /** Removed equipment is not offered, but is still named by the surveys that used it. */
  deleted: z.boolean(),
});
export type Equipment = z.infer<typeof equipmentSchema>;

/** The pull-only records of a company. */
export const companyDataSchema = z.object({
  company: companySchema,
  members: z.array(memberSchema),
  symbols: z.array(symbolSchema),
  equipment: z.array(equipmentSchema),
});
export type CompanyData = z.infer<typeof companyDataSchema>;
