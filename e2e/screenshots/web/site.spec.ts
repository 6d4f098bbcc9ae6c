import { ACCOUNTS } from '@levelmark/dev/accounts';
import { signIn } from '@levelmark/dev/testing/apiClient';
import { fillField, tapButton } from '../../support/app';
import { test } from '../../support/fixtures';
import {
  ADMIN_PAGES,
  clickLink,
  commitField,
  createRoomConflict,
  generateAndShareReport,
  openSite,
  PROJECT_TABS,
  pullSampleSurvey,
  pushSampleEdit,
  SAMPLE_PATH,
  selectOnPlan,
  visitPage,
  waitUntilSaved,
} from '../../support/site';

test('accounts and company', async ({ page, saveScreenshot }) => {
  await openSite(page, 'admin');
  for (const path of [
    'sign-in',
    'forgot-password',
    'set-password',
    'account',
    'not-found',
    ...ADMIN_PAGES.map((name) => `admin/${name}`),
  ]) {
    await visitPage(page, `/${path}`);
    await saveScreenshot(path.replace('/', '-'));
  }
  await clickLink(page, 'Symbols');
  await tapButton(page, 'Add symbol');
  await fillField(page, 'Or paste a path', 'M12 2 L22 22 H2 Z');
  await saveScreenshot('admin-symbols-add');
  await visitPage(page, '/admin/members');
  await tapButton(page, 'Invite member');
  await fillField(page, 'Name', 'Second Technician');
  await fillField(page, 'Email', 'second@example.com');
  await saveScreenshot('admin-members-invite');
  await tapButton(page, 'Invite');
  const url = await page.getByLabel('One-time link').inputValue();
  await saveScreenshot('admin-members-link');
  await visitPage(page, url);
  await saveScreenshot('invitation');
});

test('project', async ({ page, saveScreenshot }) => {
  await openSite(page, 'office');
  await saveScreenshot('projects');
  for (const tab of PROJECT_TABS) {
    await visitPage(page, `${SAMPLE_PATH}/${tab}`);
    await saveScreenshot(`project-${tab}`);
  }
  await generateAndShareReport(page);
  await saveScreenshot('project-reports-shared');
  await visitPage(page, `${SAMPLE_PATH}/topo`);
  await page.getByLabel('Compare with').selectOption({ index: 1 });
  await saveScreenshot('project-topo-change');
  await clickLink(page, 'Photos');
  await tapButton(page, /^Enlarge Pin 3/);
  await saveScreenshot('project-photos-viewer');
  await visitPage(page, `${SAMPLE_PATH}/overview`);
  await page
    .getByRole('button', { name: /^Edit details/ })
    .first()
    .click();
  await saveScreenshot('project-survey-details');
  await commitField(page, 'Area', 'Ground floor');
  await tapButton(page, 'Done');
  await clickLink(page, 'Reports');
  await waitUntilSaved(page);
  await saveScreenshot('project-reports-outdated');
  await visitPage(page, '/projects/orchard-lane/walls');
  await saveScreenshot('project-walls-plumb');
  await commitField(page, 'Gap at 2 ft', '56');
  await saveScreenshot('project-walls-plumb-invalid');
});

test('editor', async ({ page, server, saveScreenshot }) => {
  await openSite(page, 'office', `${SAMPLE_PATH}/plan`);
  for (const [kind, name] of Object.entries({
    wall: 'Wall A',
    crack: 'Crack C1',
    pin: 'Photo pin 1',
  })) {
    await selectOnPlan(page, name);
    await saveScreenshot(`editor-${kind}`);
    await tapButton(page, 'Deselect');
  }
  await createRoomConflict(page, await signIn(server.url, ACCOUNTS.field));
  await tapButton(page, 'Review');
  await saveScreenshot('editor-conflict');
  await page.context().setOffline(true);
  await tapButton(page, 'Use the other version');
  await page.getByText('Not saved').scrollIntoViewIfNeeded();
  await saveScreenshot('editor-not-saved');
});

test('empty states', async ({ page, saveScreenshot }) => {
  await openSite(page, 'emptyCompany', '/admin/equipment');
  await saveScreenshot('empty-equipment');
  await visitPage(page, '/');
  await saveScreenshot('empty-projects');
  await tapButton(page, 'New project');
  await fillField(
    page,
    'Client name',
    'The Homeowners Association of Cedar Ridge Estates, Building 14',
  );
  await saveScreenshot('projects-form');
  await tapButton(page, 'Save');
  const projectPath = await page.getByRole('table').getByRole('link').getAttribute('href');
  for (const tab of PROJECT_TABS) {
    await visitPage(page, `${projectPath}/${tab}`);
    await saveScreenshot(`empty-${tab}`);
  }
});

test('a deleted survey', async ({ page, server, saveScreenshot }) => {
  const phone = await signIn(server.url, ACCOUNTS.field);
  await pushSampleEdit(phone, { ...(await pullSampleSurvey(phone)).survey, deleted: true });
  await openSite(page, 'office', `${SAMPLE_PATH}/overview`);
  await saveScreenshot('project-deleted-survey');
});
