import { openLatestSurvey, openProject, tapButton } from '../../support/app';
import { test } from '../../support/fixtures';
import { tapPlan } from '../../support/plan';

for (const [profileType, clientName] of Object.entries({
  level: 'Sample Residence',
  plumb: 'Orchard Lane Basement',
})) {
  test(`a ${profileType} profile`, async ({ page, openApp, saveScreenshot }) => {
    await openApp();
    await openProject(page, clientName);
    await openLatestSurvey(page, 'Walls');
    await saveScreenshot(`walls-${profileType}`);
    await tapButton(page, 'Enter readings');
    await tapButton(page, 'Next');
    await saveScreenshot(`walls-${profileType}-keypad`);
    await tapButton(page, 'Done');
    await tapButton(page, 'Change wall');
    await saveScreenshot(`walls-${profileType}-picker`);
  });
}

test('walls without profiles', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openProject(page, 'Mill Street Duplex');
  await openLatestSurvey(page, 'Walls');
  await saveScreenshot('walls-empty');
  await tapPlan(page, [35, 20]);
  await saveScreenshot('walls-profile-type');
  await tapButton(page, /^Level profile/);
  await saveScreenshot('walls-no-reference');
});
