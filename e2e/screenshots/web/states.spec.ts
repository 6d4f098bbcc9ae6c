import type { Page, Route } from '@playwright/test';
import { tapButton } from '../../support/app';
import { test } from '../../support/fixtures';
import { PAGE_LOADS } from '../../support/pageLoads';
import { openSite, SAMPLE_PATH, visitPage } from '../../support/site';
import { addLocation, createSiteProject } from '../../support/siteProject';

/** Runs `action`, and returns the request that it sends to `url` without answering it. */
async function interceptRequest(
  page: Page,
  url: string,
  action: () => Promise<unknown>,
): Promise<Route> {
  const { promise, resolve } = Promise.withResolvers<Route>();
  await page.route(url, resolve);
  await action();
  return promise;
}

test('loading and load errors', async ({ page, saveScreenshot }) => {
  await openSite(page, 'admin');
  for (const { name, path, requestUrl, subject } of PAGE_LOADS) {
    const route = await interceptRequest(page, requestUrl, () => page.goto(path));
    await saveScreenshot(`loading-${name}`);
    await route.abort();
    await page.getByText(`Could not load ${subject}`).waitFor();
    await saveScreenshot(`error-${name}`);
    await page.unrouteAll();
  }
  await page.route('**/media/*', (route) => route.abort());
  await visitPage(page, `${SAMPLE_PATH}/photos`);
  await saveScreenshot('error-photos');
});

test('site conditions', async ({ page, server, saveScreenshot }) => {
  async function saveCard(state: string, text: string): Promise<void> {
    const card = page.getByRole('region', { name: 'Site conditions' }).filter({ hasText: text });
    await card.scrollIntoViewIfNeeded();
    await saveScreenshot(`site-conditions-${state}`);
  }

  server.dependencies.siteSources.fetchDrought = () =>
    Promise.reject(new Error('The source is down'));
  await openSite(page, 'office');
  await createSiteProject(page);
  const firstRoute = await interceptRequest(page, '**/site-conditions?*', () => addLocation(page));
  await saveCard('loading', 'Looking up');
  await firstRoute.continue();
  await saveCard('partial', 'didn’t respond');
  await page.route('**/site-conditions?*', (route) => route.abort());
  await tapButton(page, 'Refresh');
  await saveCard('failed', 'could not be reached');
});
