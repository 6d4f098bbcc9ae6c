import { randomUUID } from 'node:crypto';

import { ApiError, type Company } from '@levelmark/core';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';

import type { Database } from '../database/connection';
import type { ServerDependencies } from '../dependencies';
import { rejectDamagedImage, validateImageSize } from '../media/fileValidation';
import type { UploadedFile } from '../media/uploads';
import { editCompanyData, updateCompany } from './companyData';
import { logos } from './schema';

const LOGO_CONTENT_TYPES = ['image/png', 'image/jpeg', 'image/webp'];
const MAX_LOGO_SIZE = { width: 900, height: 300 };

/** Decodes the upload and encodes its pixels as a PNG, which drops metadata and appended data. */
export async function encodeLogo({ path, contentType = '' }: UploadedFile): Promise<Buffer> {
  if (!LOGO_CONTENT_TYPES.includes(contentType)) {
    throw new ApiError('unsupported_file_type', 'Choose a PNG, JPEG or WebP image.');
  }
  await validateImageSize(path);
  return sharp(path, { autoOrient: true })
    .resize({ ...MAX_LOGO_SIZE, fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer()
    .catch(rejectDamagedImage);
}

export function saveLogo(database: Database, companyId: string, png: Buffer): Promise<Company> {
  return editCompanyData(database, companyId, async (transaction) => {
    await transaction
      .insert(logos)
      .values({ companyId, png })
      .onConflictDoUpdate({ target: logos.companyId, set: { png } });
    return updateCompany(transaction, companyId, { logoId: randomUUID() });
  });
}

export function deleteLogo(database: Database, companyId: string): Promise<Company> {
  return editCompanyData(database, companyId, async (transaction) => {
    await transaction.delete(logos).where(eq(logos.companyId, companyId));
    return updateCompany(transaction, companyId, { logoId: null });
  });
}

/** Returns the company's logo as a PNG. */
export async function readLogo(
  { database }: Pick<ServerDependencies, 'database'>,
  companyId: string,
): Promise<Buffer | undefined> {
  const [logo] = await database.select().from(logos).where(eq(logos.companyId, companyId));
  return logo?.png;
}
