import { buildPdf } from '@levelmark/dev/testing/buildPdf';

import {
  createProject,
  fillField,
  getButton,
  getVisibleText,
  openLatestSurvey,
  selectTab,
  tapButton,
} from '../../support/app';
import { test } from '../../support/fixtures';
import {
  chooseFile,
  enterDistance,
  openUnderlayImport,
  tapCalibrationPoints,
  traceUnscaledRectangle,
} from '../../support/underlay';

test('scan', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ switches: { scanner: 'supported' } });
  await createProject(page, 'Cedar Ridge House');
  await openLatestSurvey(page);
  for (const [buttonName, screenshotName] of [
    ['Scan', 'scan-introduction'],
    ['Start scan', 'scan-capture'],
    ['Next room', 'scan-between-rooms'],
    ['Finish', 'scan-review'],
  ] as const) {
    await tapButton(page, buttonName);
    await saveScreenshot(screenshotName);
  }
});

test('scan without camera access', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ switches: { scanner: 'supported', camera: 'denied' } });
  await createProject(page, 'Cedar Ridge House');
  await openLatestSurvey(page);
  await tapButton(page, 'Scan');
  await tapButton(page, 'Start scan');
  await saveScreenshot('scan-camera-denied');
});

test('underlay', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openUnderlayImport(page);
  await saveScreenshot('underlay-sources');
  await chooseFile(page, 'PDF', buildPdf({ pageCount: 0 }));
  await getVisibleText(page, 'damaged').waitFor();
  await saveScreenshot('underlay-refused');
  await tapButton(page, 'Choose another file');
  await chooseFile(page, 'PDF', buildPdf({ pageCount: 5 }));
  await getButton(page, 'Page 2').waitFor();
  await saveScreenshot('underlay-pages');
  await tapButton(page, 'Page 2');
  await tapCalibrationPoints(page, 200);
  await saveScreenshot('underlay-calibration');
  await enterDistance(page, '40');
  await saveScreenshot('underlay-scaled');
  await selectTab(page, 'Adjust image');
  await saveScreenshot('underlay-adjust');
});

test('site conditions', async ({ page, context, openApp, saveScreenshot }) => {
  await openApp({ switches: { location: 'denied' } });
  await createProject(page, 'Cedar Ridge House');
  await tapButton(page, /^Site conditions/);
  await tapButton(page, 'Use my location');
  await saveScreenshot('site-location-denied');
  await tapButton(page, 'Type or paste');
  await fillField(page, 'Coordinates or map link', '32.7767, -96.797');
  await saveScreenshot('site-coordinates');
  await tapButton(page, 'Set location');
  await getVisibleText(page, 'Severe drought (D2)').waitFor();
  await saveScreenshot('site-conditions');
  await context.setOffline(true);
  await getVisibleText(page, 'Map courtesy').scrollIntoViewIfNeeded();
  await saveScreenshot('site-conditions-offline');
});

test('unscaled trace', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openUnderlayImport(page);
  await chooseFile(page, 'PDF', buildPdf());
  await traceUnscaledRectangle(page);
  await saveScreenshot('underlay-unscaled-plan');
  await selectTab(page, 'Elevations');
  await saveScreenshot('underlay-unscaled-elevations');
});
