import {
  createProject,
  fillField,
  getButton,
  getVisibleText,
  openLatestSurvey,
  openProject,
  selectTab,
  tapButton,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import { deleteProjectRemotely } from '../support/sync';

test('acceptance 1: a member with no projects sees the empty state', async ({ page, openApp }) => {
  await openApp({ account: 'emptyCompany' });
  await expect(getVisibleText(page, 'No projects yet')).toBeVisible();
  await expect(getButton(page, 'New project')).toBeVisible();
});

test('acceptance 2: a blank client name shows an error and saves nothing', async ({
  page,
  openApp,
}) => {
  await openApp({ account: 'emptyCompany' });
  await tapButton(page, 'New project');
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Enter the client’s name')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getVisibleText(page, 'No projects yet')).toBeVisible();
});

test('rejects an unknown account', async ({ page, openApp }) => {
  await openApp({ account: null });
  await fillField(page, 'Email', 'nobody@example.com');
  await fillField(page, 'Password', 'any password');
  await tapButton(page, 'Sign in');
  await expect(getVisibleText(page, 'Account not found or not in a company')).toBeVisible();
});

test('keeps an unsynced project through a restart', async ({ page, openApp }) => {
  await openApp({ account: 'emptyCompany' });
  await page.route('**/sync', (route) => route.abort());
  await createProject(page, 'Creek House');
  await page.reload();
  await expect(getButton(page, /Creek House.*Pending/)).toBeVisible();
});

test('asks before discarding a typed form', async ({ page, openApp }) => {
  await openApp({ account: 'emptyCompany' });
  await tapButton(page, 'New project');
  await fillField(page, 'Client name', 'Creek House');
  await tapButton(page, 'Back');
  await tapButton(page, 'Keep editing');
  await expect(page.getByLabel('Client name')).toHaveValue('Creek House');
});

test('lists a project under its edited name', async ({ page, openApp }) => {
  await openApp();
  await openProject(page);
  await tapButton(page, 'Project actions');
  await tapButton(page, 'Edit project');
  await fillField(page, 'Client name', 'Renamed Residence');
  await tapButton(page, 'Save');
  await getButton(page, 'Project actions').waitFor();
  await tapButton(page, 'Back');
  await expect(getButton(page, /Renamed Residence/)).toBeVisible();
});

test('searches by address', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('searchbox').fill('pecan 418');
  await expect(getButton(page, /Synced/)).toHaveText([/Sample Residence/]);
});

test('displays figures in the units that the member selects', async ({ page, openApp }) => {
  await openApp();
  await selectTab(page, 'Settings');
  await tapButton(page, /^Units/);
  await page.getByRole('radio', { name: 'Metric' }).click();
  await selectTab(page, 'Projects');
  await openProject(page);
  await expect(getVisibleText(page, '−46 mm')).toBeVisible();
});

test('lists equipment with its serial number in the Library', async ({ page, openApp }) => {
  await openApp();
  await selectTab(page, 'Library');
  await selectTab(page, 'Equipment');
  await expect(getVisibleText(page, 'Serial DA-20418')).toBeVisible();
});

test('leads from a project that the office deleted to the list', async ({
  page,
  server,
  openApp,
}) => {
  await openApp();
  await openProject(page);
  await openLatestSurvey(page);
  await deleteProjectRemotely(page, server.url);

  await tapButton(page, 'Back to projects');

  await expect(page.getByRole('searchbox')).toBeVisible();
});
