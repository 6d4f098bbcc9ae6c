import type { Page } from '@playwright/test';

import { fillField, getButton, getVisibleText, tapButton } from './app';
import { addLibraryPhoto } from './photos';
import { dragOnPlan, tapPlan, typeWalls } from './plan';
import { typeEntry } from './readings';

/** Starts on an empty plan. Draws a 30 × 20 ft house with a bedroom, a garage and two doors. */
export async function drawSlabHouse(page: Page): Promise<void> {
  await typeWalls(page, [
    ['30', 'right'],
    ['20', 'down'],
    ['30', 'left'],
  ]);
  await tapButton(page, 'Close shape');

  await tapButton(page, 'Room');
  await dragOnPlan(page, [18, 0], [30, 8]);
  await tapButton(page, 'Bedroom');
  await dragOnPlan(page, [0, 12], [12, 20]);
  await tapButton(page, 'Garage');
  await page.getByRole('switch', { name: 'Leave out of the topo' }).click();
  await tapButton(page, 'Done');

  await tapButton(page, 'Door');
  await tapPlan(page, [21, 8]);
  await tapPlan(page, [18, 20]);
  await tapButton(page, 'Done');
}

export async function markCrackAndPhoto(page: Page): Promise<void> {
  await tapButton(page, 'Crack');
  await dragOnPlan(page, [30, 12], [27, 13], [24, 12]);
  await tapButton(page, 'Floor');
  await tapButton(page, '1/16 in');
  await tapButton(page, 'Close');

  await tapButton(page, 'Photo pin');
  await tapPlan(page, [27, 16]);
  await addLibraryPhoto(page);
  await fillField(page, 'Caption', 'Crack at the east wall');
  await getButton(page, /^Photo 1 of pin 1/).waitFor();
  await tapButton(page, 'Done');
}

/** Starts on the keypad. */
export async function addCarpetCorrection(page: Page): Promise<void> {
  await tapButton(page, 'No correction');
  await tapButton(page, 'New correction');
  await tapButton(page, 'Carpet');
  await tapButton(page, /^Type the difference/);
  await typeEntry(page, '.5', 'Save');
}

/** Starts on the keypad and measures every remaining point, following the correction reminders. */
export async function measureSlabHouse(page: Page, bedroomEntry: string): Promise<void> {
  const location = getVisibleText(page, /^(Point|Corner) \w+( · .+)?$/);
  const reminderAction = getButton(page, /^(Switch|Turn off)$/);
  while (await location.isVisible()) {
    const locationText = await location.innerText();
    const isBedroom = locationText.endsWith('Bedroom');
    if (await reminderAction.isVisible()) await reminderAction.click();
    const hardFloorEntry = locationText.endsWith('Garage') ? '−4' : '0';
    await typeEntry(page, isBedroom ? bedroomEntry : hardFloorEntry);
    await page.getByText(locationText, { exact: true }).waitFor({ state: 'hidden' });
  }
}
