import { buildPdf } from '@levelmark/dev/testing/buildPdf';
import { createSampleJpeg } from '@levelmark/dev/testing/sampleFiles';

import {
  getButton,
  getVisibleText,
  openLatestSurvey,
  openProject,
  selectTab,
  tapButton,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  chooseFile,
  enterDistance,
  openUnderlayImport,
  tapCalibrationPoints,
  traceUnscaledRectangle,
} from '../support/underlay';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await openUnderlayImport(page);
});

test('measures another distance on a calibrated photo', async ({ page }) => {
  await chooseFile(page, 'photo', await createSampleJpeg());
  await tapCalibrationPoints(page, 200);
  await enterDistance(page, '40');
  await tapCalibrationPoints(page, 100);
  await expect(getVisibleText(page, `20' 0"`).first()).toBeVisible();
});

test('imports the chosen page of a PDF', async ({ page }) => {
  await chooseFile(page, 'PDF', buildPdf({ pageCount: 3 }));
  await tapButton(page, 'Page 2');
  await expect(getVisibleText(page, 'No scale yet')).toBeVisible({ timeout: 60_000 });
});

test('names the cause of a refused PDF', async ({ page }) => {
  await chooseFile(page, 'PDF', await createSampleJpeg());
  await expect(getVisibleText(page, 'This file is not a PDF.')).toBeVisible();
});

test('offers a photo in place of a PDF when offline', async ({ page, context }) => {
  await context.setOffline(true);
  await tapButton(page, /^Choose a PDF/);
  await expect(getVisibleText(page, 'A PDF needs a connection')).toBeVisible();
  await expect(getButton(page, 'Take a photo')).toBeVisible();
});

test('shows the underlay on a second device', async ({ page, openApp, createPage }) => {
  const pendingUpload = page.waitForResponse(/\/media\?/);
  await chooseFile(page, 'photo', await createSampleJpeg());
  await pendingUpload;

  const secondPage = await createPage();
  await openApp({ account: 'office', page: secondPage });
  await openProject(secondPage, 'Cedar Ridge House');
  await openLatestSurvey(secondPage);
  await expect(secondPage.getByTestId('underlay')).toBeVisible();
});

test('saves the highest opacity', async ({ page }) => {
  await chooseFile(page, 'photo', await createSampleJpeg());
  await selectTab(page, 'Adjust image');
  await page.getByRole('slider', { name: 'Opacity' }).dragTo(getVisibleText(page, /^\d+%$/));
  await tapButton(page, 'Trace without a scale');
  await expect(page.getByTestId('underlay').filter({ visible: true })).toHaveCSS('opacity', '0.9');
});

test('asks for the length of a wall before readings on an unscaled trace', async ({ page }) => {
  await chooseFile(page, 'photo', await createSampleJpeg());
  await traceUnscaledRectangle(page);
  await selectTab(page, 'Elevations');
  for (const name of ['Enter its length', '4', '0', 'Set']) await tapButton(page, name);
  await expect(getButton(page, 'Set reference here')).toBeVisible();
});
