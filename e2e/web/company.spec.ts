import { ACCOUNTS } from '@levelmark/dev/accounts';
import { signIn } from '@levelmark/dev/testing/apiClient';
import { createSampleJpeg } from '@levelmark/dev/testing/sampleFiles';
import { fillField, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  chooseAction,
  clickDialogButton,
  clickLink,
  openSite,
  SAMPLE_PATH,
  visitPage,
} from '../support/site';

async function pullCompanyData(server) {
  const phone = await signIn(server.url, ACCOUNTS.field);
  return (await phone.sync()).companyData;
}

function chooseFile(page, name: string, mimeType: string, content: string | Buffer) {
  return page
    .locator('input[type=file]')
    .setInputFiles({ name, mimeType, buffer: Buffer.from(content) });
}

test.describe('branding', () => {
  test.beforeEach(({ page }) => openSite(page, 'admin', '/admin/branding'));

  test('previews markup in a name as text', async ({ page }) => {
    await fillField(page, 'Company name', '<b>Pier</b> & Beam');
    await expect(page.frameLocator('iframe').getByText('<b>Pier</b> & Beam').first()).toBeVisible();
  });

  test('sends a saved footer to the phones', async ({ page, server }) => {
    await fillField(page, 'Report footer', 'License 4471');
    await tapButton(page, 'Save');
    await page.getByText('Branding saved').waitFor();
    expect((await pullCompanyData(server)).company.reportFooter).toBe('License 4471');
  });

  test('asks before leaving unsaved changes', async ({ page }) => {
    await fillField(page, 'Phone', '555');
    await clickLink(page, 'Members');
    await expect(page.getByRole('dialog', { name: 'Leave without saving?' })).toBeVisible();
  });

  test('replaces the logo', async ({ page }) => {
    await chooseFile(page, 'logo.jpg', 'image/jpeg', await createSampleJpeg(120, 40));
    await expect(page.getByAltText('Company logo')).toHaveJSProperty('naturalWidth', 120);
  });

  test('removes the logo', async ({ page }) => {
    await tapButton(page, 'Remove');
    await clickDialogButton(page, 'Remove');
    await expect(page.getByText('No logo')).toBeVisible();
  });

  test('rejects a logo that is not an image', async ({ page }) => {
    await chooseFile(page, 'logo.png', 'image/png', 'plain text');
    await expect(page.getByRole('alert')).toContainText('Choose a PNG, JPEG or WebP image');
  });
});

test('rounds the drawing defaults to metric values', async ({ page, server }) => {
  await openSite(page, 'admin', '/admin/drawing-defaults');
  await page.getByText('Metric (m, mm)').click();
  await tapButton(page, 'Save');
  await page.getByText('Drawing defaults saved').waitFor();
  expect((await pullCompanyData(server)).company).toMatchObject({
    units: 'metric',
    gridSpacingM: 1.5,
    contourIntervalMm: 5,
  });
});

test.describe('symbols', () => {
  test.beforeEach(({ page }) => openSite(page, 'admin', '/admin/symbols'));

  test('stores only the fitted path data of an SVG file', async ({ page, server }) => {
    await tapButton(page, 'Add symbol');
    await chooseFile(
      page,
      'wedge.svg',
      'image/svg+xml',
      '<svg><title>Wedge</title><g transform="scale(2 1)"><polygon points="0,0 50,0 0,100"/></g></svg>',
    );
    await expect(page.getByLabel('Name')).toHaveValue('Wedge');
    await clickDialogButton(page, 'Add');
    await expect(page.getByRole('dialog')).toBeHidden();
    expect((await pullCompanyData(server)).symbols).toContainEqual(
      expect.objectContaining({ name: 'Wedge', svgPath: 'M1 1L23 1 1 23Z' }),
    );
  });

  test('rejects pasted text that is not a path', async ({ page }) => {
    await tapButton(page, 'Add symbol');
    await fillField(page, 'Or paste a path', 'hello');
    await fillField(page, 'Name', 'Wedge');
    await clickDialogButton(page, 'Add');
    await expect(page.getByText('Enter the path data of a shape')).toBeVisible();
  });

  test('renames a symbol', async ({ page }) => {
    await chooseAction(page, 'Tree', 'Rename');
    await fillField(page, 'Name', 'Oak');
    await tapButton(page, 'Save');
    await expect(page.getByText('Oak', { exact: true })).toBeVisible();
  });

  test('still draws a removed symbol on its plans', async ({ page, server }) => {
    const { svgPath } = (await pullCompanyData(server)).symbols.find(({ name }) => name === 'Tree');
    await chooseAction(page, 'Tree', 'Remove');
    await clickDialogButton(page, 'Remove');
    await page.getByText('Symbol removed').waitFor();
    await visitPage(page, `${SAMPLE_PATH}/plan`);
    await expect(page.locator(`path[d="${svgPath}"]`)).toBeVisible();
  });
});

test('shows how long ago new equipment was calibrated', async ({ page }) => {
  await openSite(page, 'admin', '/admin/equipment');
  await tapButton(page, 'Add equipment');
  await fillField(page, 'Name', 'Spare altimeter');
  await page.getByLabel('Calibration date').fill('2020-03-01');
  await tapButton(page, 'Save');
  await expect(page.getByRole('row', { name: 'Spare altimeter' })).toContainText(
    /Mar 1, 2020, \d+ years ago/,
  );
});

test('changes the serial number of equipment', async ({ page }) => {
  await openSite(page, 'admin', '/admin/equipment');
  await chooseAction(page, 'Digital altimeter', 'Edit');
  await fillField(page, 'Serial number', 'DA-77');
  await tapButton(page, 'Save');
  await expect(page.getByText('Serial DA-77')).toBeVisible();
});

test('removes equipment', async ({ page }) => {
  await openSite(page, 'admin', '/admin/equipment');
  await chooseAction(page, 'Digital altimeter', 'Remove');
  await clickDialogButton(page, 'Remove');
  await expect(page.getByText('Digital altimeter', { exact: true })).toBeHidden();
});

test('downloads the company archive', async ({ page }) => {
  await openSite(page, 'admin', '/admin/export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickLink(page, 'Download archive'),
  ]);
  expect(await download.failure()).toBeNull();
  expect(download.suggestedFilename()).toMatch(/^levelmark-export-.*\.zip$/);
});
