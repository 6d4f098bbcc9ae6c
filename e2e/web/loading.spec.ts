import { tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { PAGE_LOADS } from '../support/pageLoads';
import { openSite, SAMPLE_PATH } from '../support/site';

test.beforeEach(({ page }) => openSite(page, 'admin'));

for (const { name, path, requestUrl, subject, loadedText } of PAGE_LOADS) {
  test(`shows a placeholder during the ${name} request`, async ({ page }) => {
    await page.route(requestUrl, () => undefined);
    await page.goto(path);
    await expect(page.getByRole('status', { name: `Loading ${subject}` })).toBeVisible();
  });

  test(`loads again after the ${name} request fails`, async ({ page }) => {
    await page.route(requestUrl, (route) => route.abort());
    await page.goto(path);
    await page.getByText(`Could not load ${subject}`).waitFor();
    await page.unrouteAll();
    await tapButton(page, 'Try again');
    await expect(page.getByText(loadedText)).toBeVisible();
  });
}

test('reports the error page of a proxy as an unreachable server', async ({ page }) => {
  await page.route('**/company/projects?*', (route) =>
    route.fulfill({ status: 502, body: '<h1>Bad Gateway</h1>' }),
  );
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('The server could not be reached');
});

test('marks a photo that fails to load', async ({ page }) => {
  await page.route('**/media/*', (route) => route.abort());
  await page.goto(`${SAMPLE_PATH}/photos`);
  await expect(page.getByText('Could not load this photo').first()).toBeVisible();
});
