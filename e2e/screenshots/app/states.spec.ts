import { ACCOUNTS } from '@levelmark/dev/accounts';
import { buildSampleHouse } from '@levelmark/dev/seed/sampleHouse';
import { signIn } from '@levelmark/dev/testing/apiClient';

import { fillField, getVisibleText, openProject, selectTab, tapButton } from '../../support/app';
import { test } from '../../support/fixtures';

const DOWNLOADED_PROJECT_COUNT = 100;

test('captures a first sync', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ account: null });
  await page.route('**/sync', () => undefined);
  await fillField(page, 'Email', ACCOUNTS.field.email);
  await fillField(page, 'Password', ACCOUNTS.field.password);
  await tapButton(page, 'Sign in');
  await getVisibleText(page, 'Downloading').waitFor();
  await saveScreenshot('state-first-sync');
});

test('captures a project that is not on the device', async ({
  page,
  server,
  openApp,
  saveScreenshot,
}) => {
  const { project } = buildSampleHouse().content;
  const office = await signIn(server.url, ACCOUNTS.office);
  await office.push(
    Array.from({ length: DOWNLOADED_PROJECT_COUNT }, (_, index) => ({
      ...project,
      id: `lot-${index}`,
      projectId: `lot-${index}`,
      clientName: `Lot ${index}`,
    })),
  );
  await openApp({ account: 'office' });
  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('Lakeside');
  await openProject(page, 'Lakeside Trust');
  await getVisibleText(page, 'Not on this device yet').waitFor();
  await saveScreenshot('state-not-on-device');
});

test('captures a render error', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await page.evaluate('Number.prototype.toLocaleString = undefined');
  await openProject(page);
  await saveScreenshot('state-crash');
});

test('captures an empty search and the sheets of Settings', async ({
  page,
  openApp,
  saveScreenshot,
}) => {
  await openApp();
  await page.getByRole('searchbox').fill('Birch');
  await saveScreenshot('state-no-matches');
  await selectTab(page, 'Settings');
  await tapButton(page, /^Units/);
  await saveScreenshot('state-units');
  await tapButton(page, 'Close');
  await tapButton(page, /^Disclaimer/);
  await saveScreenshot('state-disclaimer');
});
