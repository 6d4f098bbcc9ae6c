import svgpath from 'svgpath';
import { z } from 'zod';

import { companySchema, equipmentSchema, symbolSchema } from '../records/company';
import { requiredNameSchema, typedNameSchema, typedTextSchema } from './typedText';

export const brandingSchema = z.object({
  name: requiredNameSchema,
  phone: typedNameSchema,
  address: typedNameSchema,
  reportFooter: typedTextSchema,
  brandColor: companySchema.shape.brandColor,
});
export type Branding = z.infer<typeof brandingSchema>;

export const drawingDefaultsSchema = companySchema.pick({
  units: true,
  gridSpacingM: true,
  contourIntervalMm: true,
  paperSize: true,
});
export type DrawingDefaults = z.infer<typeof drawingDefaultsSchema>;

export const updateCompanyRequestSchema = brandingSchema
  .extend(drawingDefaultsSchema.shape)
  .partial();
export type UpdateCompanyRequest = z.infer<typeof updateCompanyRequestSchema>;

export const renameSymbolRequestSchema = z.object({ name: requiredNameSchema });

export const createSymbolRequestSchema = renameSymbolRequestSchema.extend({
  svgPath: symbolSchema.shape.svgPath
    .regex(/^m[mlhvcsqtaze\d\s,.+-]+$/i, 'Enter SVG path data')
    // react-native-svg throws on a malformed path on Android.
    .refine((path) => svgpath(path).err === '', 'Enter complete SVG path data'),
});
export type CreateSymbolRequest = z.infer<typeof createSymbolRequestSchema>;

export const equipmentRequestSchema = z.object({
  name: requiredNameSchema,
  serial: typedNameSchema,
  calibratedOn: equipmentSchema.shape.calibratedOn,
});
export type EquipmentRequest = z.infer<typeof equipmentRequestSchema>;
