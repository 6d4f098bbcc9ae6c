import { openLatestSurvey, openProject, tapButton } from '../../support/app';
import { test } from '../../support/fixtures';
import { tapPlan } from '../../support/plan';
import { typeEntry } from '../../support/readings';

test('elevations of a first survey', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openProject(page, 'Mill Street Duplex');
  await openLatestSurvey(page, 'Elevations');
  await saveScreenshot('elevations-no-reference');
  await tapPlan(page, [15, 10]);
  await tapButton(page, 'Set reference here');
  await saveScreenshot('elevations-reference-note');
  await tapButton(page, 'Start readings');
  for (const text of ['−.5', '−.5', '−.6', '.7']) await typeEntry(page, text);
  await saveScreenshot('elevations-outlier');
  await typeEntry(page, '24');
  await saveScreenshot('elevations-out-of-range');
  await tapButton(page, 'Survey setup');
  await saveScreenshot('elevations-setup');
  await tapButton(page, /^Instrument setup/);
  await saveScreenshot('elevations-instrument');
});

test('elevations of a measured house', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openProject(page);
  await openLatestSurvey(page, 'Elevations');
  await saveScreenshot('elevations-complete');
  await tapPlan(page, [15, 25]);
  await saveScreenshot('elevations-reference');
  await tapButton(page, 'Done');
  await tapPlan(page, [30, 10]);
  await tapButton(page, 'Clear');
  await saveScreenshot('elevations-keypad');
  await tapButton(page, 'No correction');
  await saveScreenshot('elevations-corrections');
  await tapButton(page, 'New correction');
  await tapButton(page, 'Wood');
  await saveScreenshot('elevations-new-correction');
  await tapButton(page, /^Measure at the threshold/);
  await saveScreenshot('elevations-threshold');
});

test('new survey and survey details', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openProject(page);
  await openLatestSurvey(page, 'Elevations');
  await tapButton(page, /^Survey details/);
  await saveScreenshot('survey-details');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await tapButton(page, 'New survey');
  await saveScreenshot('survey-new-follow-up');
  await page.getByRole('radio', { name: 'New area' }).click();
  await tapButton(page, 'Start survey');
  await saveScreenshot('survey-new-area');
  await page.getByRole('radio', { name: 'Follow-up' }).click();
  await tapButton(page, 'Start survey');
  await saveScreenshot('survey-follow-up-start');
  await tapPlan(page, [5, 45]);
  await saveScreenshot('elevations-correction-reminder');
});
