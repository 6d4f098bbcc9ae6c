import { randomUUID } from 'node:crypto';
import { createProjectWithSurvey } from '@levelmark/core';
import { ACCOUNTS } from '@levelmark/dev/accounts';
import { signIn } from '@levelmark/dev/testing/apiClient';
import { fillField, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  chooseAction,
  clickDialogButton,
  clickLink,
  openSite,
  pullSampleSurvey,
  pushSampleEdit,
  SAMPLE_PATH,
  visitPage,
} from '../support/site';
import { createSiteProject, startTypedOutline } from '../support/siteProject';

test.beforeEach(({ page }) => openSite(page, 'office'));

test('finds a project by its address', async ({ page }) => {
  await page.getByRole('searchbox').fill('pecan');
  await expect(page.getByRole('table').getByRole('link')).toHaveText(['Sample Residence']);
});

test('opens a project from anywhere in its row', async ({ page }) => {
  await page.getByRole('row', { name: 'Sample Residence' }).click();
  await expect(page).toHaveURL(`${SAMPLE_PATH}/overview`);
});

test('pages the table at 25 projects', async ({ page, server }) => {
  const phone = await signIn(server.url, ACCOUNTS.field);
  const context = { ...phone, now: new Date(), createId: randomUUID };
  await phone.push(
    Array.from(
      { length: 26 },
      (_, index) =>
        createProjectWithSurvey(
          { clientName: `Condo ${index + 10}`, address: '', notes: '' },
          context,
        ).project,
    ),
  );
  await visitPage(page, '/?search=Condo&sort=clientName');
  await tapButton(page, 'Next page');
  await expect(page.getByRole('table').getByRole('link')).toHaveText(['Condo 35']);
});

test('requires a client name', async ({ page }) => {
  await tapButton(page, 'New project');
  await tapButton(page, 'Save');
  await expect(page.getByText('Enter the client’s name')).toBeVisible();
});

test('creates an assigned project', async ({ page }) => {
  await tapButton(page, 'New project');
  await fillField(page, 'Client name', 'Cedar House');
  await page.getByLabel('Assigned to').selectOption({ label: 'Field Technician' });
  await tapButton(page, 'Save');
  await expect(page.getByRole('row', { name: 'Cedar House' })).toContainText('Field Technician');
});

test('flags a project that a phone changed while its form was open', async ({ page, server }) => {
  const phone = await signIn(server.url, ACCOUNTS.field);
  await chooseAction(page, 'Sample Residence', 'Edit or assign');
  const { record, version } = (await phone.sync({ indexCursor: 0 })).records.find(
    (stored) => stored.record.clientName === 'Sample Residence',
  );
  await phone.push([{ ...record, notes: 'Dog in the yard' }], version);
  await fillField(page, 'Notes', 'Call first');
  await tapButton(page, 'Save');
  await expect(page.getByRole('row', { name: 'Sample Residence' })).toContainText('Conflict');
});

test('restores a deleted project', async ({ page }) => {
  await chooseAction(page, 'Sample Residence', 'Delete');
  await clickDialogButton(page, 'Delete');
  await page.getByText('Project deleted').waitFor();
  await page.getByText('Recently deleted').click();
  await tapButton(page, 'Restore Sample Residence');
  await expect(page.getByText('No deleted projects')).toBeVisible();
});

test('keeps a project that a phone changed after the table was loaded', async ({
  page,
  server,
}) => {
  await chooseAction(page, 'Sample Residence', 'Delete');
  const phone = await signIn(server.url, ACCOUNTS.field);
  const { readings } = await pullSampleSurvey(phone);
  await pushSampleEdit(phone, { ...readings[0], valueMm: 99 });
  await clickDialogButton(page, 'Delete');
  await expect(page.getByRole('row', { name: 'Sample Residence' })).toContainText('Conflict');
});

test('restores a deleted survey with its readings', async ({ page, server }) => {
  const phone = await signIn(server.url, ACCOUNTS.field);
  const { survey, readings } = await pullSampleSurvey(phone);
  await pushSampleEdit(phone, { ...survey, deleted: true });
  await visitPage(page, `${SAMPLE_PATH}/overview`);
  await page.getByRole('button', { name: /^Restore / }).click();
  await expect.poll(async () => (await pullSampleSurvey(phone)).readings).toEqual(readings);
});

test('draws the outline of a new project from typed lengths', async ({ page }) => {
  await createSiteProject(page);
  await startTypedOutline(page);
  await tapButton(page, 'Close shape');
  await expect(page.getByText('1,200 sq ft')).toBeVisible();
});

test('asks before another tab discards an unfinished outline', async ({ page }) => {
  await createSiteProject(page);
  await startTypedOutline(page);
  await clickLink(page, 'Photos');
  await expect(page.getByRole('dialog', { name: 'Leave without saving?' })).toBeVisible();
});

test('compares a survey with an earlier one', async ({ page }) => {
  await visitPage(page, `${SAMPLE_PATH}/topo`);
  await page.getByLabel('Compare with').selectOption({ index: 1 });
  await expect(page.getByRole('img', { name: 'Change map' })).toContainText('Drop −0.');
});

for (const [tab, expectedText] of Object.entries({
  overview: 'Houston Black clay',
  walls: 'Wall B · Level',
  cracks: '3/16 in wide',
  photos: 'The downspout drains beside the slab',
})) {
  test(`shows the synced content on the ${tab} tab`, async ({ page }) => {
    await visitPage(page, `${SAMPLE_PATH}/${tab}`);
    await expect(page.getByText(expectedText)).toBeVisible();
  });
}

test('does not show a project to another company', async ({ page }) => {
  await openSite(page, 'emptyCompany', SAMPLE_PATH);
  await expect(page.getByText('Page not found')).toBeVisible();
});
