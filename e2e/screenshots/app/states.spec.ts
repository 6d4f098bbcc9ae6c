import { ACCOUNTS } from '@levelmark/dev/accounts';
import { buildSampleHouse } from '@levelmark/dev/seed/sampleHouse';
import { signIn } from '@levelmark/dev/testing/apiClient';
import { buildPdf } from '@levelmark/dev/testing/buildPdf';

import {
  createProject,
  fillField,
  getButton,
  getVisibleText,
  openLatestSurvey,
  openProject,
  selectTab,
  showSection,
  tapButton,
} from '../../support/app';
import { test } from '../../support/fixtures';
import { startFollowUp, typeEntry } from '../../support/readings';
import { openReportBuilder } from '../../support/report';
import { deleteProjectRemotely, openSetting } from '../../support/sync';
import { chooseFile, openUnderlayImport } from '../../support/underlay';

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

test.describe('storage failures', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await openSetting(page, /^Sync/);
    await getVisibleText(page, 'Everything is synced').waitFor();
  });

  test('captures a session that cannot be restored', async ({ page, openApp, saveScreenshot }) => {
    await openApp({ account: null, switches: { unreadable: 'account' } });
    await getVisibleText(page, 'Couldn’t open your saved work').waitFor();
    await saveScreenshot('state-restore-failed');
  });

  test('captures a project that cannot be read', async ({ page, openApp, saveScreenshot }) => {
    await openApp({ account: null, switches: { unreadable: 'content' } });
    await getVisibleText(page, 'Sample Residence').waitFor();
    await saveScreenshot('state-unreadable-projects');
    await openProject(page);
    await getVisibleText(page, 'Couldn’t open this project').waitFor();
    await saveScreenshot('state-unreadable-project');
  });

  test('captures a full disk', async ({ page, openApp, saveScreenshot }) => {
    await openApp({ account: null, switches: { storage: 'full' } });
    await getVisibleText(page, 'Your latest changes aren’t saved').waitFor();
    await saveScreenshot('state-full-disk-projects');
    await openSetting(page, /^Sync/);
    await saveScreenshot('state-full-disk-sync');
    await tapButton(page, 'Back');
    await selectTab(page, 'Projects');
    await openProject(page);
    await startFollowUp(page);
    await tapButton(page, 'Start readings');
    await typeEntry(page, '−.3');
    await saveScreenshot('state-full-disk-readings');
    await tapButton(page, 'Survey setup');
    await tapButton(page, /^Instrument setup/);
    await saveScreenshot('state-full-disk-sheet');
  });
});

test('captures a project that is deleted while it is open', async ({
  page,
  server,
  openApp,
  saveScreenshot,
}) => {
  await openApp();
  await openProject(page);
  await openLatestSurvey(page);
  await deleteProjectRemotely(page, server.url);
  await getVisibleText(page, 'This project was deleted').waitFor();
  await saveScreenshot('state-project-deleted');
});

test('captures a survey that is deleted while it is open', async ({
  page,
  context,
  createPage,
  openApp,
  saveScreenshot,
}) => {
  const otherPage = await createPage();
  for (const device of [page, otherPage]) {
    await openApp({ page: device });
    await openProject(device);
    await openLatestSurvey(device);
  }
  await context.setOffline(true);
  await tapButton(otherPage, /^Survey details/);
  await tapButton(otherPage, 'Delete survey');
  await Promise.all([
    otherPage.waitForResponse((response) =>
      (response.request().postData() ?? '').includes('"deleted":true'),
    ),
    otherPage.getByRole('dialog').getByRole('button', { name: 'Delete survey' }).click(),
  ]);
  await context.setOffline(false);
  await getVisibleText(page, 'This survey was deleted').waitFor();
  await saveScreenshot('state-survey-deleted');
  await tapButton(page, 'Back to the project');
  await getButton(page, 'Project actions').waitFor();
});

test('captures a failed report', async ({ page, openApp, saveScreenshot }) => {
  await page.route('**/dev/print', (route) => route.abort());
  await openApp();
  await openReportBuilder(page, 'Mill Street Duplex');
  await tapButton(page, 'Generate PDF');
  await getVisibleText(page, 'Couldn’t make the PDF').waitFor();
  await saveScreenshot('state-report-failed');
});

test('captures an underlay that is not on the device', async ({
  page,
  createPage,
  openApp,
  saveScreenshot,
}) => {
  const otherPage = await createPage();
  await otherPage.route('**/media*', (route) => route.abort());
  await openApp({ page: otherPage });
  await openUnderlayImport(otherPage);
  await Promise.all([
    otherPage.waitForRequest('**/media*'),
    chooseFile(otherPage, 'PDF', buildPdf()),
  ]);
  await openApp();
  await openProject(page, 'Cedar Ridge House');
  await openLatestSurvey(page);
  await tapButton(page, 'Underlay');
  await getVisibleText(page, 'The image isn’t here yet').waitFor();
  await saveScreenshot('state-underlay-missing');
});

test('captures the empty states of a new company', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ account: 'emptyCompany' });
  await selectTab(page, 'Library');
  await showSection(page, 'Equipment');
  await saveScreenshot('state-no-equipment');
  await selectTab(page, 'Projects');
  await createProject(page, 'Cedar Ridge House');
  await tapButton(page, /^Photos/);
  await showSection(page, 'Cracks');
  await saveScreenshot('state-no-cracks');
  await tapButton(page, 'Back');
  await openLatestSurvey(page, 'Elevations');
  await saveScreenshot('state-no-outline');
});

test('captures a member without assigned projects', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ account: 'office' });
  await selectTab(page, 'Assigned to me');
  await saveScreenshot('state-nothing-assigned');
});

test('captures a sent password reset', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ account: null });
  await fillField(page, 'Email', ACCOUNTS.field.email);
  await tapButton(page, 'Forgot password');
  await tapButton(page, 'Send link');
  await getVisibleText(page, 'Check your email').waitFor();
  await saveScreenshot('state-reset-sent');
});
