import {
  createProject,
  fillField,
  openLatestSurvey,
  openProject,
  tapButton,
} from '../../support/app';
import { test } from '../../support/fixtures';
import { SAMPLE_HOUSE_WALLS, startPlanDrag, tapPlan, typeWalls } from '../../support/plan';

test('a new plan', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await createProject(page, 'Cedar Ridge Residence');
  await openLatestSurvey(page);
  await saveScreenshot('plan-empty');

  await tapPlan(page, [5, 8]);
  await tapPlan(page, [38, 8.5]);
  await tapPlan(page, [38, 34]);
  await startPlanDrag(page, [38, 34], [5.5, 34.5]);
  await saveScreenshot('plan-tapped-outline');
  await page.mouse.up();
  await tapButton(page, 'Discard');

  await typeWalls(page, SAMPLE_HOUSE_WALLS);
  await saveScreenshot('plan-typed-outline');
  await tapButton(page, 'Close shape');

  await tapButton(page, 'Room');
  await startPlanDrag(page, [0, 0], [29.5, 31.5]);
  await saveScreenshot('plan-snap');
  await page.mouse.up();
  await saveScreenshot('plan-room');
});

test('the sample plan', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ switches: { scanner: 'supported' } });
  await openProject(page);
  await openLatestSurvey(page);
  await saveScreenshot('plan');

  await tapButton(page, 'Symbol');
  await saveScreenshot('plan-symbols');
  await tapButton(page, 'Proposed pier');
  for (const yFt of [0, 7, 14]) await tapPlan(page, [42, yFt]);
  await saveScreenshot('plan-piers');
  await tapButton(page, 'Done');

  await tapButton(page, 'North arrow');
  await tapButton(page, '45° right');
  await saveScreenshot('plan-north');
  await tapButton(page, 'Set north');

  await tapButton(page, 'Note');
  await tapPlan(page, [20, 30]);
  await fillField(page, 'Note text', 'Tile is loose here');
  await saveScreenshot('plan-note');
  await tapButton(page, 'Close');
  await tapButton(page, 'Select');

  await tapPlan(page, [6, 54]);
  await saveScreenshot('plan-wall');
  await tapPlan(page, [34.2, 2.9]);
  await tapButton(page, 'Details');
  await saveScreenshot('plan-crack');
  await tapButton(page, 'Other');
  await tapButton(page, '9');
  await tapButton(page, 'Set');
  await saveScreenshot('plan-crack-width-error');
});
