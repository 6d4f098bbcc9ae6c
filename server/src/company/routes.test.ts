import { createFileForm, readBytes, readJson } from '@levelmark/dev/testing/apiClient';
import { createSampleJpeg } from '@levelmark/dev/testing/sampleFiles';
import { test } from '@levelmark/dev/testing/serverTest';
import sharp from 'sharp';
import { describe, expect } from 'vitest';

const SYMBOL = { name: 'Anchor', svgPath: 'M2 2H22V22Z' };
const EQUIPMENT = { name: 'Altimeter', serial: 'A-1', calibratedOn: Date.UTC(2026, 0, 5) };

describe('company data', () => {
  test.for([
    ['PATCH', '/company', { units: 'metric' }, { company: { units: 'metric' } }],
    [
      'POST',
      '/company/symbols',
      SYMBOL,
      { symbols: expect.arrayContaining([expect.objectContaining(SYMBOL)]) },
    ],
    ['POST', '/company/equipment', EQUIPMENT, { equipment: [EQUIPMENT] }],
  ])(
    'reaches a device on its next sync after %s %s',
    async ([method, path, body, expectedData], { admin, field }) => {
      const { companyVersion } = await field.sync();
      await admin.request(method, path, body);
      expect((await field.sync({ companyVersion })).companyData).toMatchObject(expectedData);
    },
  );

  test('is not sent again while it is unchanged', async ({ field }) => {
    const { companyVersion } = await field.sync();
    expect((await field.sync({ companyVersion })).companyData).toBeUndefined();
  });

  test.for([{ gridSpacingM: 4 }, { name: ' ' }, { brandColor: 'red;}' }])(
    'rejects %o',
    async (changes, { admin }) => {
      expect((await admin.request('PATCH', '/company', changes)).status).toBe(400);
    },
  );
});

describe('a symbol', () => {
  test('keeps its path after removal, for the plans that use it', async ({ admin, field }) => {
    const symbol = await readJson(admin.request('POST', '/company/symbols', SYMBOL));
    await admin.request('DELETE', `/company/symbols/${symbol.id}`);
    expect((await field.sync()).companyData.symbols).toContainEqual({ ...symbol, deleted: true });
  });

  test('holds path data only', async ({ admin }) => {
    const response = await admin.request('POST', '/company/symbols', {
      ...SYMBOL,
      svgPath: 'M0 0"/><b>text</b>',
    });
    expect(response.status).toBe(400);
  });
});

describe('the logo', () => {
  const uploadLogo = (admin, bytes) =>
    readJson(admin.request('PUT', '/company/logo', createFileForm(bytes)));

  test('is stored as a PNG of at most 900 × 300 px', async ({ admin }) => {
    const { logoUrl } = await uploadLogo(admin, await createSampleJpeg(2000, 1000));
    const logo = await readBytes(admin.request('GET', logoUrl));
    expect(await sharp(logo).metadata()).toMatchObject({ format: 'png', width: 600, height: 300 });
  });

  test('loses data that was appended to the image', async ({ admin }) => {
    const { logoUrl } = await uploadLogo(
      admin,
      Buffer.concat([await createSampleJpeg(), Buffer.from('appended')]),
    );
    expect((await readBytes(admin.request('GET', logoUrl))).includes('appended')).toBe(false);
  });

  test('cannot be an SVG file', async ({ admin }) => {
    expect((await uploadLogo(admin, Buffer.from('<svg/>'))).code).toBe('unsupported_file_type');
  });

  test('can be removed', async ({ admin }) => {
    await uploadLogo(admin, await createSampleJpeg());
    expect(await readJson(admin.request('DELETE', '/company/logo'))).not.toHaveProperty('logoUrl');
  });
});
