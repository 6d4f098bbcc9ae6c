import { fillField, getVisibleText, tapButton } from '../../support/app';
import { test } from '../../support/fixtures';
import { generateReport, openReportBuilder, shareReport } from '../../support/report';

test('report builder and sharing', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openReportBuilder(page);
  await saveScreenshot('report-builder');
  await tapButton(page, /Compared with/);
  await saveScreenshot('report-surveys');
  await tapButton(page, 'Done');
  await tapButton(page, /^Message to the homeowner/);
  await fillField(page, 'Message', 'Thank you for having us out today.');
  await saveScreenshot('report-message');
  await tapButton(page, 'Done');
  await Promise.all([
    generateReport(page),
    page
      .getByRole('progressbar', { name: 'Generating the report' })
      .waitFor()
      .then(() => saveScreenshot('report-progress')),
  ]);
  await saveScreenshot('report-ready');

  await page.context().setOffline(true);
  await tapButton(page, 'Share link');
  await getVisibleText(page, 'A link needs a connection').waitFor();
  await saveScreenshot('report-share-offline');
  await tapButton(page, 'Close');
  await page.context().setOffline(false);
  await shareReport(page);
  await saveScreenshot('report-share');
  await tapButton(page, 'Close');
  await tapButton(page, /Link expires/);
  await saveScreenshot('report-actions');
  await tapButton(page, 'Close');
  await saveScreenshot('report-list');
});

test('report with unavailable sections', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openReportBuilder(page, 'Mill Street Duplex');
  await saveScreenshot('report-unavailable-sections');
});

test('report with missing photos', async ({ page, openApp, saveScreenshot }) => {
  await page.route('**/media/*', (route) => route.abort());
  await openApp();
  await openReportBuilder(page);
  await tapButton(page, 'Generate PDF');
  await getVisibleText(page, 'Generate without them').waitFor();
  await saveScreenshot('report-missing-photos');
});

test('unavailable link', async ({ page, saveScreenshot }) => {
  await page.goto('/r/unknown');
  await saveScreenshot('report-link-unavailable');
});
