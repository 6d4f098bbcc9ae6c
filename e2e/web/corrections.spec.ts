import { ACCOUNTS } from '@levelmark/dev/accounts';
import { signIn } from '@levelmark/dev/testing/apiClient';
import { getButton, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  clickLink,
  commitField,
  openSite,
  pullSampleSurvey,
  SAMPLE_PATH,
  waitUntilSaved,
} from '../support/site';

test.beforeEach(({ page }) => openSite(page, 'office', `${SAMPLE_PATH}/overview`));

test.describe('survey details', () => {
  test.beforeEach(({ page }) =>
    getButton(page, /^Edit details/)
      .first()
      .click(),
  );

  test('renames the area in every survey of the series', async ({ page }) => {
    await commitField(page, 'Area', 'Slab');
    await tapButton(page, 'Done');
    await expect(page.getByRole('combobox', { name: 'Survey' })).not.toContainText('Main floor');
  });

  test('syncs a corrected date', async ({ page, server }) => {
    await commitField(page, 'Date', '2099-03-04');
    await tapButton(page, 'Done');
    await waitUntilSaved(page);
    const { survey } = await pullSampleSurvey(await signIn(server.url, ACCOUNTS.field));
    expect(survey.date).toBe(Date.UTC(2099, 2, 4));
  });

  test('rejects an empty date', async ({ page }) => {
    await commitField(page, 'Date', '');
    await expect(page.getByText('Enter the month, the day')).toBeVisible();
  });

  test('removes the calibration date with the instrument', async ({ page }) => {
    await page.getByText(/^Calibrated/).waitFor();
    await page.getByLabel('Instrument').selectOption('Not recorded');
    await expect(page.getByText(/^Calibrated/)).toBeHidden();
  });
});

test('undoes a corrected station', async ({ page }) => {
  await clickLink(page, 'Walls');
  const field = page.getByRole('textbox', { name: 'Reading at 0 ft' }).first();
  const expectedText = await field.inputValue();
  await field.fill('3.3');
  await field.press('Enter');
  await tapButton(page, 'Undo');
  await expect(field).toHaveValue(expectedText);
});
