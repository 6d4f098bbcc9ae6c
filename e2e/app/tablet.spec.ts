import {
  fillField,
  getButton,
  getVisibleText,
  openLatestSurvey,
  openProject,
  selectTab,
  tapButton,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import { typeEntry } from '../support/readings';
import { openReportBuilder } from '../support/report';

// A small tablet, which has the wide layout only in landscape.
const LANDSCAPE = { width: 1133, height: 744 };
const PORTRAIT = { width: 744, height: 1133 };

test.use({ viewport: LANDSCAPE });
test.beforeEach(({ openApp }) => openApp());

test('keeps the project open when the tablet is turned', async ({ page }) => {
  await openProject(page);

  await page.setViewportSize(PORTRAIT);

  await expect(getButton(page, 'Back')).toBeVisible();
  await expect(getButton(page, /^Open survey/)).toBeVisible();
});

test('keeps a sheet and its text when the tablet is turned', async ({ page }) => {
  await openReportBuilder(page);
  await tapButton(page, /^Message to the homeowner/);
  await fillField(page, 'Message', 'Thank you');

  await page.setViewportSize(PORTRAIT);

  await expect(page.getByRole('img', { name: 'Heat map of the floor' })).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Thank you');
});

test('shows photos and cracks side by side', async ({ page }) => {
  await openProject(page);

  await tapButton(page, /^Photos and cracks/);

  await expect(getButton(page, 'Photo 2 of pin 1')).toBeInViewport();
  await expect(getVisibleText(page, '3/16 in')).toBeInViewport();
});

test('keeps the selected station of a long wall in view', async ({ page }) => {
  await openProject(page);
  await openLatestSurvey(page, 'Elevations');
  await tapButton(page, 'Survey setup');
  await tapButton(page, /^Grid spacing/);
  await typeEntry(page, '2', 'Set');
  await selectTab(page, 'Walls');
  for (const name of ['Change wall', /^Wall F/, /^Level profile/]) await tapButton(page, name);

  for (let skipCount = 0; skipCount < 20; skipCount++) await tapButton(page, 'Skip');

  await expect(getButton(page, /^Station 40 ft/)).toBeInViewport();
});
