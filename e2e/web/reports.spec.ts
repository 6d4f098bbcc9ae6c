import { tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  clickDialogButton,
  clickLink,
  commitField,
  generateAndShareReport,
  openSite,
  SAMPLE_PATH,
} from '../support/site';

test.beforeEach(({ page }) => openSite(page, 'office', `${SAMPLE_PATH}/plan`));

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
