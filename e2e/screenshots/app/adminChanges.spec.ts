import { ACCOUNTS } from '@levelmark/dev/accounts';
import { signIn } from '@levelmark/dev/testing/apiClient';

import {
  getVisibleText,
  openLatestSurvey,
  openProject,
  selectTab,
  tapButton,
} from '../../support/app';
import { test } from '../../support/fixtures';
import { goOffline } from '../../support/sync';

test('captures a library without symbols', async ({ page, server, openApp, saveScreenshot }) => {
  const admin = await signIn(server.url, ACCOUNTS.admin);
  const { companyData } = await admin.sync();
  for (const { id } of companyData?.symbols ?? [])
    await admin.request('DELETE', `/company/symbols/${id}`);
  await openApp();
  await selectTab(page, 'Library');
  await getVisibleText(page, 'No symbols').waitFor();
  await saveScreenshot('state-no-symbols');
  await selectTab(page, 'Projects');
  await openProject(page);
  await openLatestSurvey(page);
  await tapButton(page, 'Symbol');
  await saveScreenshot('sheet-no-symbols');
});

test('captures a deactivated member', async ({ page, server, openApp, saveScreenshot }) => {
  const admin = await signIn(server.url, ACCOUNTS.admin);
  const { member } = await signIn(server.url, ACCOUNTS.field);
  await openApp();
  await goOffline(page);
  await admin.request('PATCH', `/company/members/${member.id}`, { active: false });
  await page.context().setOffline(false);
  await getVisibleText(page, 'Access removed').waitFor();
  await saveScreenshot('sign-in-access-removed');
});
