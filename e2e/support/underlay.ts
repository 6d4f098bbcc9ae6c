import type { Page } from '@playwright/test';

import { createProject, getVisibleText, openLatestSurvey, tapButton } from './app';

export async function openUnderlayImport(page: Page): Promise<void> {
  await createProject(page, 'Cedar Ridge House');
  await openLatestSurvey(page);
  await tapButton(page, 'Underlay');
}

export async function chooseFile(page: Page, kind: 'photo' | 'PDF', buffer: Buffer): Promise<void> {
  const pendingChooser = page.waitForEvent('filechooser');
  await tapButton(page, new RegExp(`^Choose a ${kind}`));
  const file =
    kind === 'PDF'
      ? { name: 'plans.pdf', mimeType: 'application/pdf' }
      : { name: 'plan.jpg', mimeType: 'image/jpeg' };
  await (await pendingChooser).setFiles({ ...file, buffer });
}

export async function tapCalibrationPoints(page: Page, distancePx: number): Promise<void> {
  const canvas = page.getByRole('img', { name: 'Drawing' });
  await getVisibleText(page, 'Tap one end').waitFor();
  await canvas.click({ position: { x: 80, y: 200 } });
  await getVisibleText(page, 'Tap the other end').waitFor();
  await canvas.click({ position: { x: 80 + distancePx, y: 200 } });
}

export async function enterDistance(page: Page, digits: string): Promise<void> {
  await tapButton(page, 'Enter the distance');
  for (const digit of digits) await tapButton(page, digit);
  await tapButton(page, 'Set');
  await getVisibleText(page, 'Scale set').waitFor();
}

export async function traceUnscaledRectangle(page: Page): Promise<void> {
  await tapButton(page, 'Trace without a scale');
  await getVisibleText(page, 'Tap the first corner').waitFor();
  const canvas = page.getByRole('img', { name: 'Drawing' });
  await canvas.click({ position: { x: 80, y: 100 } });
  await getVisibleText(page, '1 corner').waitFor();
  await canvas.click({ position: { x: 280, y: 100 } });
  await getVisibleText(page, '2 corners').waitFor();
  await canvas.click({ position: { x: 280, y: 220 } });
  await tapButton(page, 'Close shape');
}
