import { ACCOUNTS } from '@levelmark/dev/accounts';
import { signIn } from '@levelmark/dev/testing/apiClient';
import { fillField, getButton, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  chooseAction,
  clickDialogButton,
  clickLink,
  openSite,
  SAMPLE_PATH,
  submitSignIn,
} from '../support/site';

const NEW_PASSWORD = 'a new long password';

async function choosePassword(page, url: string) {
  await page.goto(url);
  await fillField(page, 'New password', NEW_PASSWORD);
  await tapButton(page, 'Set password');
  await page.getByRole('banner').waitFor();
}

test('returns to the requested page after sign-in', async ({ page }) => {
  await page.goto(`${SAMPLE_PATH}/topo`);
  await submitSignIn(page, ACCOUNTS.office);
  await expect(page.getByRole('img', { name: 'Heat map' })).toBeVisible();
});

test('rejects a wrong password', async ({ page }) => {
  await page.goto('/sign-in');
  await submitSignIn(page, { ...ACCOUNTS.office, password: 'wrong' });
  await expect(page.getByText('Account not found or not in a company')).toBeVisible();
});

test('stays signed out after sign-out', async ({ page }) => {
  await openSite(page, 'office');
  await tapButton(page, /^Account of/);
  await page.getByRole('menuitem', { name: 'Sign out' }).click();
  await page.waitForURL('/sign-in');
  await page.goto('/');
  await expect(page).toHaveURL('/sign-in');
});

test('signs an invited member in through the copied link', async ({ page, createPage }) => {
  await openSite(page, 'admin', '/admin/members');
  await tapButton(page, 'Invite member');
  await fillField(page, 'Name', 'Second Technician');
  await fillField(page, 'Email', 'second@example.com');
  await tapButton(page, 'Invite');
  const invitee = await createPage();
  await choosePassword(invitee, await page.getByLabel('One-time link').inputValue());
  await expect(getButton(invitee, /^Account of Second Technician/)).toBeVisible();
});

test('accepts a mailed reset link only once', async ({ page, server }) => {
  await page.goto('/sign-in');
  await clickLink(page, 'Forgot password');
  await getButton(page, 'Send link').waitFor();
  await fillField(page, 'Email', ACCOUNTS.office.email);
  await tapButton(page, 'Send link');
  await expect.poll(() => server.mailer.messages).toHaveLength(1);
  const [url] = /http\S+/.exec(server.mailer.messages[0].text);
  await choosePassword(page, url);
  await page.goto(url);
  await expect(page.getByText('This link no longer works')).toBeVisible();
});

test('ends the other sessions when the password changes', async ({ page, server }) => {
  const phone = await signIn(server.url, ACCOUNTS.field);
  await openSite(page, 'field', '/account');
  await fillField(page, 'Current password', ACCOUNTS.field.password);
  await fillField(page, 'New password', NEW_PASSWORD);
  await tapButton(page, 'Change password');
  await page.getByText('Password changed').waitFor();
  await expect(phone.sync()).rejects.toThrow('401');
});

test('keeps office staff out of the company settings', async ({ page }) => {
  await openSite(page, 'office', '/admin/members');
  await expect(page.getByText('Only admins can open company settings')).toBeVisible();
});

test.describe('members', () => {
  test.beforeEach(({ page }) => openSite(page, 'admin', '/admin/members'));

  test('changes a role', async ({ page }) => {
    await chooseAction(page, 'Field Technician', 'Change name or role');
    await page.getByRole('radio', { name: 'Office staff' }).check();
    await tapButton(page, 'Save');
    await expect(page.getByRole('row', { name: ACCOUNTS.field.email })).toContainText(
      'Office staff',
    );
  });

  test('refuses to deactivate the last admin', async ({ page }) => {
    await chooseAction(page, 'Company Admin', 'Deactivate');
    await clickDialogButton(page, 'Deactivate');
    await expect(page.getByRole('alert')).toContainText('admin');
  });

  test('reactivates a deactivated member', async ({ page }) => {
    await chooseAction(page, 'Field Technician', 'Deactivate');
    await clickDialogButton(page, 'Deactivate');
    await page.getByRole('cell', { name: 'Deactivated', exact: true }).waitFor();
    await chooseAction(page, 'Field Technician', 'Reactivate');
    await expect(page.getByRole('row', { name: ACCOUNTS.field.email })).toContainText('Active');
  });
});
