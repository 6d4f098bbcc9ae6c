import { loadCompanyData } from '@levelmark/server/company/companyData';
import type { ServerDependencies } from '@levelmark/server/dependencies';
import { storeMediaBytes } from '@levelmark/server/media/storeMedia';
import { insertRecords } from '@levelmark/server/sync/push';

import { buildHouse, type SeedHouse } from './buildHouse';
import { SEED_IDS } from './companies';
import { drawPhoto } from './drawPhoto';
import { OTHER_HOUSES } from './otherHouses';
import { SAMPLE_HOUSE } from './sampleHouse';

async function storeHouse(
  dependencies: ServerDependencies,
  { records, photos }: SeedHouse,
): Promise<void> {
  const files = await Promise.all(
    photos.map(async ({ media, subject }) => {
      const bytes = await drawPhoto(subject);
      return { media: { ...media, byteCount: bytes.length }, bytes };
    }),
  );
  const context = {
    companyId: SEED_IDS.company,
    memberId: SEED_IDS.members.field,
    nowMs: dependencies.getNowMs(),
  };
  await insertRecords(dependencies.database, context, [
    ...records.filter(({ recordType }) => recordType !== 'media'),
    ...files.map(({ media }) => media),
  ]);
  for (const { media, bytes } of files) await storeMediaBytes(dependencies, media, bytes);
}

export async function seedProjects(dependencies: ServerDependencies): Promise<void> {
  const companyData = await loadCompanyData(dependencies.database, SEED_IDS.company);
  const now = new Date(dependencies.getNowMs());
  // The house that is stored last is listed first.
  for (const house of [SAMPLE_HOUSE, ...OTHER_HOUSES].reverse()) {
    await storeHouse(dependencies, buildHouse(house, { companyData, now }));
  }
}
