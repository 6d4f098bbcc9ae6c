import { createProject, fillField, getVisibleText, openProject, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';

const SITE_ROUTE = '**/site-conditions?*';

async function openNewSiteConditions(page) {
  await createProject(page, 'Cedar Ridge House');
  await tapButton(page, /^Site conditions/);
}

test('acceptance 11: shows "Add a location" when location access is denied', async ({
  page,
  openApp,
}) => {
  await openApp({ switches: { location: 'denied' } });
  await openNewSiteConditions(page);
  await tapButton(page, 'Use my location');
  await expect(getVisibleText(page, 'Location access is off')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Add a location' })).toBeVisible();
});

test('fetches the conditions of pasted coordinates', async ({ page, openApp }) => {
  await openApp();
  await openNewSiteConditions(page);
  await tapButton(page, 'Type or paste');
  await fillField(page, 'Coordinates or map link', '32.7767° N, 96.797° W');
  await tapButton(page, 'Set location');
  await expect(getVisibleText(page, 'Severe drought (D2)')).toBeVisible();
});

test('fetches the conditions on reconnecting', async ({ page, context, openApp }) => {
  await openApp();
  await context.setOffline(true);
  await openNewSiteConditions(page);
  await tapButton(page, 'Use my location');
  await expect(getVisibleText(page, 'Not available')).toHaveCount(3);
  await context.setOffline(false);
  await expect(getVisibleText(page, 'Severe drought (D2)')).toBeVisible();
});

test('keeps the last values with their date after a failed refresh', async ({ page, openApp }) => {
  await page.route(SITE_ROUTE, (route) => route.abort());
  await openApp();
  await openProject(page);
  await tapButton(page, /^Site conditions/);
  await tapButton(page, 'Refresh');
  await expect(getVisibleText(page, /^as of /)).toHaveCount(3);
});
