import {
  type CompanyData,
  METERS_PER_FOOT,
  MM_PER_INCH,
  PALETTE,
  STARTER_SYMBOLS,
} from '@levelmark/core';
import { kebabCase } from 'es-toolkit';

const companyId = 'example-company';

export const SAMPLE_NOW = new Date(2027, 0, 8, 12);

/** The company of the sample house, for tests that run without a server. */
export const SAMPLE_COMPANY_DATA: CompanyData = {
  company: {
    id: companyId,
    name: 'Example Foundation Repair',
    phone: '(214) 555-0142',
    address: '2200 Example Pkwy, Dallas, TX 75201',
    reportFooter: 'Example Foundation Repair · (214) 555-0142 · example.com',
    brandColor: PALETTE.brand,
    units: 'imperial',
    gridSpacingM: 5 * METERS_PER_FOOT,
    contourIntervalMm: MM_PER_INCH / 5,
    paperSize: 'letter',
  },
  members: [
    {
      id: 'field-member',
      companyId,
      email: 'field@example.com',
      name: 'Field Technician',
      role: 'field',
      active: true,
    },
  ],
  symbols: STARTER_SYMBOLS.map((symbol) => ({
    ...symbol,
    id: kebabCase(symbol.name),
    companyId,
    deleted: false,
  })),
  equipment: [
    {
      id: 'altimeter',
      companyId,
      name: 'Digital altimeter',
      serial: 'DA-20418',
      calibratedOn: Date.UTC(2026, 10, 3),
      deleted: false,
    },
  ],
};
