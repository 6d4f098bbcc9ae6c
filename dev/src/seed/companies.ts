import { type Company, type Equipment, getCalendarDate, type Member } from '@levelmark/core';
import { DEFAULT_COMPANY_SETTINGS } from '@levelmark/server/company/defaults';
import { subDays } from 'date-fns';

import { type AccountName, ACCOUNTS } from '../accounts';
import { SAMPLE_COMPANY_DATA } from './sampleCompany';

export const SEED_IDS = {
  company: SAMPLE_COMPANY_DATA.company.id,
  emptyCompany: 'empty-company',
  members: {
    admin: 'admin-member',
    office: 'office-member',
    field: 'field-member',
    emptyCompany: 'empty-company-member',
  },
} as const;

export const SEED_COMPANIES: Company[] = [
  SAMPLE_COMPANY_DATA.company,
  { ...DEFAULT_COMPANY_SETTINGS, id: SEED_IDS.emptyCompany, name: 'New Foundation Company' },
];

export type SeedMember = Member & { password: string };

function createMember(accountName: AccountName, name: string, companyId: string): SeedMember {
  const id = SEED_IDS.members[accountName];
  return { ...ACCOUNTS[accountName], id, companyId, name, active: true };
}

export const SEED_MEMBERS = [
  createMember('admin', 'Company Admin', SEED_IDS.company),
  createMember('office', 'Office Coordinator', SEED_IDS.company),
  createMember('field', 'Field Technician', SEED_IDS.company),
  createMember('emptyCompany', 'Company Owner', SEED_IDS.emptyCompany),
];

export function buildSeedEquipment(now: Date): Equipment[] {
  return [
    { id: 'altimeter', name: 'Digital altimeter', serial: 'DA-20418', calibrationAgeDays: 66 },
    { id: 'laser-level', name: 'Rotary laser level', serial: 'RL-77305', calibrationAgeDays: 190 },
    { id: 'water-level', name: 'Water level', serial: 'WL-1062', calibrationAgeDays: 430 },
  ].map(({ calibrationAgeDays, ...instrument }) => ({
    ...instrument,
    companyId: SEED_IDS.company,
    calibratedOn: getCalendarDate(subDays(now, calibrationAgeDays)),
    deleted: false,
  }));
}
