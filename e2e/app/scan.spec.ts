import {
  createProject,
  getButton,
  getVisibleText,
  openLatestSurvey,
  openProject,
  tapButton,
} from '../support/app';
import { expect, test } from '../support/fixtures';

const SWITCHES = { scanner: 'supported' };

async function startScan(page) {
  await createProject(page, 'Cedar Ridge House');
  await openLatestSurvey(page);
  await tapButton(page, 'Scan');
  await tapButton(page, 'Start scan');
}

test('adds a reviewed scan to the plan as one undo step', async ({ page, openApp }) => {
  await openApp({ switches: SWITCHES });
  await startScan(page);
  await tapButton(page, 'Finish');
  await tapButton(page, 'Use this outline');
  await expect(getButton(page, /1,200 sq ft/)).toBeVisible();
  await tapButton(page, 'Undo');
  await expect(getButton(page, /1,200 sq ft/)).toBeHidden();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('discards the scanned rooms on Cancel', async ({ page, openApp }) => {
  await openApp({ switches: SWITCHES });
  await startScan(page);
  await tapButton(page, 'Next room');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Discard scan');
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('offers settings and hand drawing when camera access is denied', async ({ page, openApp }) => {
  await openApp({ switches: { ...SWITCHES, camera: 'denied' } });
  await startScan(page);
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await expect(getButton(page, 'Draw by hand')).toBeVisible();
});

test('refuses to replace an outline that has readings', async ({ page, openApp }) => {
  await openApp({ switches: SWITCHES });
  await openProject(page);
  await openLatestSurvey(page);
  await tapButton(page, 'Scan');
  await expect(getVisibleText(page, 'This outline has readings')).toBeVisible();
});
