import { tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { readSharedText } from '../support/report';
import { generateAndShareReport, openSite, SAMPLE_PATH } from '../support/site';
import { addLocation, createSiteProject, startTypedOutline } from '../support/siteProject';

const getDrought = (page) => page.getByRole('group', { name: 'Drought' });
const rejectRequest = () => Promise.reject(new Error('The source is down'));

test.describe('a project made in the office', () => {
  test.beforeEach(async ({ page }) => {
    await openSite(page, 'office');
    await createSiteProject(page);
  });

  test('fetches its conditions once it has a location', async ({ page }) => {
    await addLocation(page);
    await expect(getDrought(page)).toContainText('Severe drought');
  });

  test('has the conditions in its report', async ({ page, request }) => {
    await addLocation(page);
    await page.getByText('Severe drought').waitFor();
    await startTypedOutline(page);
    await tapButton(page, 'Close shape');
    const url = await generateAndShareReport(page);
    expect(await readSharedText(request, url)).toContain('Houston Black clay');
  });

  test('names a source that did not respond', async ({ page, server }) => {
    server.dependencies.siteSources.fetchDrought = rejectRequest;
    await addLocation(page);
    await expect(getDrought(page)).toContainText('The source didn’t respond');
  });

  test('refreshes after its first fetch fails', async ({ page }) => {
    await page.route('**/site-conditions?*', (route) => route.abort(), { times: 1 });
    await addLocation(page);
    await page.getByText('The server could not be reached').waitFor();
    await tapButton(page, 'Refresh');
    await expect(getDrought(page)).toContainText('Severe drought');
  });
});

test.describe('a refresh', () => {
  test.beforeEach(({ page }) => openSite(page, 'office', `${SAMPLE_PATH}/overview`));

  test('shows the new value', async ({ page, server }) => {
    server.dependencies.siteSources.fetchDrought = () => Promise.resolve({ droughtCategory: 'D4' });
    await tapButton(page, 'Refresh');
    await expect(getDrought(page)).toContainText('Exceptional drought');
  });

  test('keeps the last value of a failed source, with its date', async ({ page, server }) => {
    server.dependencies.siteSources.fetchDrought = rejectRequest;
    await tapButton(page, 'Refresh');
    await expect(getDrought(page)).toContainText(/\(D\d\).*as of/);
  });

  test('keeps every value when it fails', async ({ page }) => {
    await page.route('**/site-conditions?*', (route) => route.abort());
    await tapButton(page, 'Refresh');
    await expect(page.getByText(/^as of/)).toHaveCount(3);
  });
});
