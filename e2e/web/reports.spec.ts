import { METERS_PER_FOOT } from '@levelmark/core';
import { ACCOUNTS } from '@levelmark/dev/accounts';
import { signIn } from '@levelmark/dev/testing/apiClient';
import { readPdfText } from '@levelmark/dev/testing/readPdf';
import { tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  clickDialogButton,
  clickLink,
  commitField,
  generateAndShareReport,
  openSite,
  pressOnPlan,
  pullSampleSurvey,
  SAMPLE_PATH,
  selectOnPlan,
} from '../support/site';

test.beforeEach(({ page }) => openSite(page, 'office', `${SAMPLE_PATH}/plan`));

test('delivers the corrections of the office to the homeowner and the technician', async ({
  page,
  server,
  request,
}) => {
  const phone = await signIn(server.url, ACCOUNTS.field);
  const content = await pullSampleSurvey(phone);
  const sideDoor = content.planItems.find(
    ({ kind, points }) => kind === 'door' && points[0].x === 0,
  );

  await pressOnPlan(page, content, [0.5, 22.5], [0.5, 28.5]);
  await page.keyboard.press('Escape');
  await selectOnPlan(page, 'Photo pin 3');
  await commitField(page, 'Caption', 'Downspout extended');
  await clickLink(page, 'Readings');
  await commitField(page, 'Reading at Corner 2', '-2.4');
  const pdfText = await readPdfText(
    await (await request.get(await generateAndShareReport(page))).body(),
  );

  expect(pdfText).toContain('Downspout extended');
  expect(pdfText).toContain('Low −2.4');
  const movedDoor = (await pullSampleSurvey(phone)).planItems.find(({ id }) => id === sideDoor.id);
  expect(movedDoor.points[0].y - sideDoor.points[0].y).toBeCloseTo(6 * METERS_PER_FOOT, 1);
});

test('downloads a report under the name of its client', async ({ page }) => {
  await generateAndShareReport(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickLink(page, 'Download'),
  ]);
  expect(download.suggestedFilename()).toMatch(/^Sample Residence foundation survey .*\.pdf$/);
});

test('revokes a share link', async ({ page, request }) => {
  const url = await generateAndShareReport(page);
  await tapButton(page, 'Revoke link');
  await clickDialogButton(page, 'Revoke');
  await page.getByText('Link revoked').waitFor();
  expect(await (await request.get(url)).text()).toContain('This report is no longer available');
});

test('marks a report whose survey was edited later', async ({ page }) => {
  await generateAndShareReport(page);
  await clickLink(page, 'Readings');
  await commitField(page, 'Reading at Corner 2', '-2.4');
  await clickLink(page, 'Reports');
  await expect(page.getByText('The survey has changed since this report was made.')).toBeVisible();
});
