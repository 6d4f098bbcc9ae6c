import { purgeExpiredProjects } from '@levelmark/server/projects/purge';

import { getVisibleText, openProject, selectTab, tapButton } from '../../support/app';
import { test } from '../../support/fixtures';
import {
  deleteLatestSurvey,
  editProjectNotes,
  editProjectRemotely,
  editReadingRemotely,
  goOffline,
  openSetting,
} from '../../support/sync';

const NOTES = 'Side gate code 4417. Dog in the yard.';

test.beforeEach(({ openApp }) => openApp());

test('synced, offline and refused', async ({ page, context, saveScreenshot }) => {
  await openSetting(page, /^Recently deleted/);
  await saveScreenshot('recently-deleted-empty');
  await tapButton(page, 'Back');
  await tapButton(page, /^Sync/);
  await saveScreenshot('sync-complete');
  await tapButton(page, 'Back');
  await goOffline(page);
  await editProjectNotes(page, 'Sample Residence', NOTES);
  await saveScreenshot('sync-projects-offline');
  await openSetting(page, /^Sign out/);
  await saveScreenshot('sign-out-unsent');
  await tapButton(page, 'Cancel');
  await tapButton(page, /^Sync/);
  await saveScreenshot('sync-offline');
  await page.route('**/sync', (route) =>
    route.continue({ postData: route.request().postData()?.replace('Sample Residence', '') }),
  );
  await context.setOffline(false);
  await tapButton(page, /^Project details refused/);
  await saveScreenshot('sync-refused');
});

test('conflicts and deleted projects', async ({ page, context, server, saveScreenshot }) => {
  await goOffline(page);
  for (const clientName of ['Sample Residence', 'Elm Court Rentals', 'Lakeside Trust'])
    await editProjectNotes(page, clientName, NOTES);
  await editProjectRemotely(server.url, 'Sample Residence', {
    notes: 'Call before arriving.',
    homeownerEmail: 'owner@example.com',
  });
  await editProjectRemotely(server.url, 'Lakeside Trust', { deleted: true });
  await purgeExpiredProjects({ ...server.dependencies, getNowMs: () => Date.UTC(9000, 0) });
  await editProjectRemotely(server.url, 'Elm Court Rentals', { deleted: true });
  await context.setOffline(false);
  await getVisibleText(page, 'was deleted').waitFor();
  await saveScreenshot('sync-projects-conflict');
  await openSetting(page, /^Sync/);
  await saveScreenshot('sync-attention');
  await tapButton(page, /^1 conflict/);
  await saveScreenshot('conflicts');
  await tapButton(page, 'Keep current');
  await saveScreenshot('conflicts-empty');
  await tapButton(page, 'Done');
  await tapButton(page, 'Back');
  await tapButton(page, /^Recently deleted/);
  await saveScreenshot('recently-deleted');
});

test('a deleted survey', async ({ page, context, server, saveScreenshot }) => {
  await goOffline(page);
  await deleteLatestSurvey(page);
  await openSetting(page, /^Recently deleted/);
  await saveScreenshot('recently-deleted-survey');
  await tapButton(page, 'Back');
  await selectTab(page, 'Projects');
  await editReadingRemotely(server.url);
  await context.setOffline(false);
  await openProject(page);
  await tapButton(page, 'Review');
  await saveScreenshot('conflicts-survey-not-deleted');
});

test('several conflicts', async ({ page, context, server, saveScreenshot }) => {
  await goOffline(page);
  await editProjectNotes(page, 'Sample Residence', NOTES);
  await deleteLatestSurvey(page);
  await editProjectRemotely(server.url, 'Sample Residence', { notes: 'Call before arriving.' });
  await editReadingRemotely(server.url);
  await context.setOffline(false);
  await openProject(page);
  await tapButton(page, 'Review');
  await tapButton(page, 'Keep all current versions');
  await saveScreenshot('conflicts-keep-all');
});

test('an expired session', async ({ page, context, saveScreenshot }) => {
  await goOffline(page);
  await page.route('**/sync', (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer expired' } }),
  );
  await context.setOffline(false);
  await getVisibleText(page, 'Your session has ended').waitFor();
  await saveScreenshot('sign-in-session-ended');
});
