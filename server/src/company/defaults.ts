import { type Company, METERS_PER_FOOT, MM_PER_INCH, PALETTE } from '@levelmark/core';

export const DEFAULT_COMPANY_SETTINGS: Omit<Company, 'id' | 'name'> = {
  phone: '',
  address: '',
  reportFooter: '',
  brandColor: PALETTE.brand,
  units: 'imperial',
  gridSpacingM: 5 * METERS_PER_FOOT,
  contourIntervalMm: MM_PER_INCH / 5,
  paperSize: 'letter',
};
