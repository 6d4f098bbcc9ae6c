import { createProject, getButton, getVisibleText, openProject, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { editProjectNotes, editProjectRemotely, goOffline, openSetting } from '../support/sync';

test.beforeEach(async ({ openApp }) => {
  await openApp();
});

test('a project made offline turns from Pending to Synced and appears on a second device', async ({
  page,
  context,
  openApp,
  createPage,
}) => {
  await context.setOffline(true);
  await createProject(page, 'Basement Job');
  await tapButton(page, 'Back');
  await expect(getButton(page, /Basement Job/)).toContainText('Pending');

  await context.setOffline(false);

  await expect(getButton(page, /Basement Job/)).toContainText('Synced');
  const secondDevice = await createPage();
  await openApp({ page: secondDevice, account: 'office' });
  await expect(getButton(secondDevice, /Basement Job/)).toBeVisible();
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
