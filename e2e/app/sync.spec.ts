import {
  createProject,
  getButton,
  getVisibleText,
  openLatestSurvey,
  openProject,
  selectTab,
  tapButton,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import { addLibraryPhoto } from '../support/photos';
import { SAMPLE_HOUSE_WALLS, tapPlan, typeWalls } from '../support/plan';
import {
  deleteLatestSurvey,
  editProjectNotes,
  editProjectRemotely,
  editReadingRemotely,
  goOffline,
  openSetting,
} from '../support/sync';

test.beforeEach(async ({ openApp }) => {
  await openApp();
});

test('acceptance 8: an offline project with a photo pin turns from Pending to Synced and reaches a second device', async ({
  page,
  context,
  openApp,
  createPage,
}) => {
  await test.step('creates the project and its pin in airplane mode', async () => {
    await context.setOffline(true);
    await createProject(page, 'Basement Job');
    await openLatestSurvey(page);
    await typeWalls(page, SAMPLE_HOUSE_WALLS);
    await tapButton(page, 'Close shape');
    await tapButton(page, 'Photo pin');
    await tapPlan(page, [20, 25]);
    await addLibraryPhoto(page);
    await getButton(page, /^Photo 1 of pin 1/).waitFor();
    await tapButton(page, 'Close');
    await tapButton(page, 'Back');
    await tapButton(page, 'Back');
    await expect(getButton(page, /Basement Job/)).toContainText('Pending');
  });

  await test.step('syncs on reconnect', async () => {
    await context.setOffline(false);
    await expect(getButton(page, /Basement Job/)).toContainText('Synced');
  });

  await test.step('a second device shows the photo', async () => {
    const secondDevice = await createPage();
    await openApp({ page: secondDevice, account: 'office' });
    await openProject(secondDevice, 'Basement Job');
    await tapButton(secondDevice, /^Photos and cracks/);
    const photo = getButton(secondDevice, 'Photo 1 of pin 1').locator('img');
    await expect(photo).toHaveJSProperty('naturalWidth', 1200);
  });
});

test('a deleted survey is restored from Recently deleted', async ({ page }) => {
  // The card shows the date of the latest survey.
  const card = getButton(page, /Sample Residence/);
  const expectedText = await card.textContent();
  await deleteLatestSurvey(page);
  await openSetting(page, /^Recently deleted/);
  await tapButton(page, 'Restore survey');
  await tapButton(page, 'Back');
  await selectTab(page, 'Projects');
  await expect(card).toHaveText(expectedText);
});

test('a survey that a teammate measured meanwhile is not deleted', async ({
  page,
  context,
  server,
}) => {
  await goOffline(page);
  await deleteLatestSurvey(page);
  await editReadingRemotely(server.url);
  await context.setOffline(false);

  await openProject(page);
  await tapButton(page, 'Review');

  await expect(getVisibleText(page, 'Survey not deleted')).toBeVisible();
});

test.describe('with an offline edit', () => {
  test.beforeEach(async ({ page }) => {
    await goOffline(page);
    await editProjectNotes(page, 'Sample Residence', 'From the field');
  });

  test('restoring the conflict copy makes it current', async ({ page, context, server }) => {
    await editProjectRemotely(server.url, 'Sample Residence', { notes: 'From the office' });
    await context.setOffline(false);
    await expect(getButton(page, /Sample Residence/)).toContainText('Conflict');

    await openProject(page);
    await tapButton(page, 'Review');
    await tapButton(page, 'Restore this version');
    await tapButton(page, 'Done');

    await expect(getVisibleText(page, 'From the field')).toBeVisible();
  });

  test('restoring a project that the office deleted keeps the edit', async ({
    page,
    context,
    server,
  }) => {
    await editProjectRemotely(server.url, 'Sample Residence', { deleted: true });
    await context.setOffline(false);
    await expect(getVisibleText(page, 'Sample Residence was deleted')).toBeVisible();

    await tapButton(page, 'Review');
    await tapButton(page, 'Restore');
    await tapButton(page, 'Back');

    await expect(getButton(page, /Sample Residence/)).toContainText('Synced');
    await openProject(page);
    await expect(getVisibleText(page, 'From the field')).toBeVisible();
  });

  test('signing out names the unsent work first', async ({ page }) => {
    await openSetting(page, /^Sign out/);
    await expect(getVisibleText(page, '1 change has not reached the server')).toBeVisible();
  });
});
