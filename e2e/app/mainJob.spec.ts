import { readPdfText } from '@levelmark/dev/testing/readPdf';

import { createProject, getButton, openLatestSurvey, selectTab, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { SAMPLE_HOUSE_WALLS, tapPlan, typeWalls } from '../support/plan';
import { typeEntry } from '../support/readings';
import { generateReport, shareReport } from '../support/report';

test('a technician surveys a house, shares its report and revokes the link', async ({
  page,
  openApp,
  createPage,
}) => {
  await openApp({ account: 'emptyCompany' });
  await createProject(page, 'Creek House');

  await test.step('draws the outline', async () => {
    await openLatestSurvey(page);
    await typeWalls(page, SAMPLE_HOUSE_WALLS);
    await tapButton(page, 'Close shape');
  });

  await test.step('enters readings and sees the heat map', async () => {
    await selectTab(page, 'Elevations');
    await tapPlan(page, [20, 25]);
    await tapButton(page, 'Set reference here');
    await tapButton(page, 'Start readings');
    for (const text of ['−0.4', '−1.2', '0.3', '0.6']) await typeEntry(page, text);
    await selectTab(page, 'Topo');
    await expect(page.getByLabel(/^Heat map legend/)).toBeVisible();
  });

  await tapButton(page, 'Back');
  await tapButton(page, 'Report');
  await generateReport(page);
  const url = await shareReport(page);
  const homeownerPage = await createPage();

  await test.step('the link opens the PDF signed out', async () => {
    const text = await readPdfText(await (await homeownerPage.request.get(url)).body());
    for (const expected of ['Creek House', '2,004 sq ft', 'Low −1.2'])
      expect(text).toContain(expected);
  });

  await test.step('the revoked link is no longer available', async () => {
    await tapButton(page, 'Close');
    await tapButton(page, /Link expires/);
    await tapButton(page, 'Revoke link');
    await page
      .getByRole('dialog', { name: 'Revoke this link?' })
      .getByRole('button', { name: 'Revoke link' })
      .click();
    await getButton(page, /Revoked$/).waitFor();
    await homeownerPage.goto(url);
    await expect(homeownerPage.getByRole('heading', { level: 1 })).toHaveText(
      'This report is no longer available',
    );
  });
});
