import { drawPhoto } from '@levelmark/dev/seed/drawPhoto';
import type { Page } from '@playwright/test';

import { openProject, tapButton } from './app';

/** Starts on the Projects list and opens pin 3 of the sample house, which has one photo. */
export async function openPinSheet(page: Page): Promise<void> {
  await openProject(page);
  await tapButton(page, /^Photos and cracks/);
  await tapButton(page, 'Show pin 3 on the plan');
  await tapButton(page, 'Photos');
}

/** Starts on a pin's sheet. */
export async function addLibraryPhoto(page: Page): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'From library'),
  ]);
  await fileChooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawPhoto('brickCrack'),
  });
}
