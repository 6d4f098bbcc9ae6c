import { buildPdf } from '@levelmark/dev/testing/buildPdf';

import {
  createProject,
  getButton,
  getVisibleText,
  openLatestSurvey,
  openProject,
  selectTab,
  tapButton,
} from '../../support/app';
import { test } from '../../support/fixtures';
import { tapPlan } from '../../support/plan';
import { typeEntry } from '../../support/readings';
import {
  chooseFile,
  openUnderlayImport,
  tapCalibrationPoints,
  traceUnscaledRectangle,
} from '../../support/underlay';

test('sheets of the plan', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openProject(page);
  await openLatestSurvey(page);
  await tapPlan(page, [6, 54]);
  await tapButton(page, 'Set length');
  await saveScreenshot('sheet-wall-length');
  await tapButton(page, 'Close');
  await tapPlan(page, [21, 54]);
  await saveScreenshot('plan-door');
  await tapButton(page, 'Width');
  await saveScreenshot('sheet-door-width');
  await tapButton(page, 'Close');
  await tapPlan(page, [34.2, 2.9]);
  await tapButton(page, 'Details');
  await tapButton(page, /^Length/);
  await saveScreenshot('sheet-crack-length');
});

test('sheets of an unmeasured wall', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openProject(page, 'Mill Street Duplex');
  await openLatestSurvey(page);
  await tapPlan(page, [35, 10]);
  await tapButton(page, 'Redraw all');
  await saveScreenshot('sheet-redraw');
  await tapButton(page, 'Close');
  await selectTab(page, 'Walls');
  await tapPlan(page, [35, 20]);
  await tapButton(page, /^New plumb profile/);
  await saveScreenshot('sheet-plumb-position');
  await typeEntry(page, '4', 'Set');
  await tapButton(page, 'Add a station');
  await saveScreenshot('sheet-add-station');
  await tapButton(page, 'Close');
  await tapButton(page, 'Done');
  await saveScreenshot('walls-no-readings');
});

test('sheets of a measured survey', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openProject(page);
  await openLatestSurvey(page, 'Elevations');
  await tapButton(page, 'Survey setup');
  await tapButton(page, /^Grid spacing/);
  await saveScreenshot('sheet-grid-spacing');
  await tapButton(page, 'Close');
  await tapButton(page, 'Survey setup');
  await tapButton(page, /^Leave out of the topo/);
  await saveScreenshot('sheet-excluded-rooms');
  await tapButton(page, 'Close');
  await tapButton(page, 'Survey setup');
  await tapButton(page, /^Instrument setup/);
  await tapButton(page, 'Re-read the reference');
  await saveScreenshot('sheet-zero-instrument');
  await tapButton(page, 'Close');

  await tapPlan(page, [5, 45]);
  await tapButton(page, /^Carpet/);
  await tapButton(page, 'Edit Carpet');
  await saveScreenshot('sheet-edit-correction');
  await tapButton(page, 'Delete correction');
  await saveScreenshot('sheet-delete-correction');
});

test('deleting a wall profile', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openProject(page);
  await openLatestSurvey(page, 'Walls');
  await tapButton(page, 'Delete profile');
  await saveScreenshot('sheet-delete-profile');
});

test('readings from another reference', async ({ page, createPage, openApp, saveScreenshot }) => {
  const otherPage = await createPage();
  for (const [device, referenceXFt] of [
    [page, 15],
    [otherPage, 35],
  ] as const) {
    await openApp({ page: device });
    await openProject(device, 'Mill Street Duplex');
    await openLatestSurvey(device, 'Elevations');
    await device.context().setOffline(true);
    await tapPlan(device, [referenceXFt, 10]);
    await tapButton(device, 'Set reference here');
    await tapButton(device, 'Start readings');
    await typeEntry(device, '.1');
  }
  await Promise.all([otherPage.waitForResponse('**/sync'), otherPage.context().setOffline(false)]);
  await page.context().setOffline(false);
  await getVisibleText(page, 'The reference point has changed').waitFor();
  await saveScreenshot('elevations-reference-changed');
  await tapButton(page, 'Hide keypad');
  await saveScreenshot('elevations-foreign-readings');
  await tapButton(page, 'Resolve');
  await saveScreenshot('sheet-foreign-readings');
});

test('sheets of an underlay', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openUnderlayImport(page);
  await tapButton(page, 'Close');
  await saveScreenshot('underlay-empty');
  await tapButton(page, 'Import a plan');
  await chooseFile(page, 'PDF', buildPdf());
  await tapCalibrationPoints(page, 200);
  await tapButton(page, 'Enter the distance');
  await saveScreenshot('sheet-calibration-distance');
  await tapButton(page, 'Close');
  // A wide layout lists these actions in its panel.
  if (!(await getButton(page, 'Replace or remove').isVisible())) return;
  await tapButton(page, 'Replace or remove');
  await saveScreenshot('sheet-replace-underlay');
});

test('the length of an unscaled wall', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openUnderlayImport(page);
  await chooseFile(page, 'PDF', buildPdf());
  await traceUnscaledRectangle(page);
  await selectTab(page, 'Elevations');
  await tapButton(page, 'Enter its length');
  await saveScreenshot('sheet-marked-wall');
});

test('an incomplete scan', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ switches: { scanner: 'incomplete' } });
  await createProject(page, 'Cedar Ridge House');
  await openLatestSurvey(page);
  for (const name of ['Scan', 'Start scan', 'Finish']) await tapButton(page, name);
  await saveScreenshot('scan-incomplete');
  for (const [buttonName, screenshotName] of [
    ['Use this outline', 'sheet-incomplete-scan'],
    ['Start over', 'sheet-restart-scan'],
    ['Back', 'sheet-discard-scan'],
  ] as const) {
    await tapButton(page, buttonName);
    await saveScreenshot(screenshotName);
    await tapButton(page, 'Close');
  }
});

test('a failed scan', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ switches: { scanner: 'failing' } });
  await createProject(page, 'Cedar Ridge House');
  await openLatestSurvey(page);
  await tapButton(page, 'Scan');
  await tapButton(page, 'Start scan');
  await saveScreenshot('scan-failed');
});

test('a scan of a measured outline', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ switches: { scanner: 'supported' } });
  await openProject(page);
  await openLatestSurvey(page);
  await tapButton(page, 'Scan');
  await saveScreenshot('scan-locked');
});
