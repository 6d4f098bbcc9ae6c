import { openLatestSurvey, openProject, selectTab, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { tapPlan } from '../support/plan';
import { startFollowUp, typeEntry } from '../support/readings';

test('records a plumb profile relative to its base', async ({ page, openApp }) => {
  await openApp();
  await openProject(page, 'Mill Street Duplex');
  await openLatestSurvey(page, 'Walls');
  await tapPlan(page, [35, 20]);
  await tapButton(page, /^New plumb profile/);
  await typeEntry(page, '12', 'Set');

  for (const gap of ['6', '5.3', '5.8']) await typeEntry(page, gap);
  await tapButton(page, 'Done');

  await expect(page.getByRole('group', { name: 'Largest reading: +0.7 in' })).toBeVisible();
});

test('a follow-up proposes the earlier profile and shows the change', async ({ page, openApp }) => {
  await openApp();
  await openProject(page);
  await startFollowUp(page);
  await selectTab(page, 'Walls');

  await tapButton(page, /^Wall B · Level/);
  await typeEntry(page, '−2.1');
  await tapButton(page, 'Done');

  await expect(
    page.getByRole('group', { name: 'Station 0 ft: −2.1, earlier −1.8, change −0.3' }),
  ).toBeVisible();
});
