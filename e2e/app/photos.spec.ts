import { fillField, getButton, getVisibleText, openProject, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { addLibraryPhoto, openPinSheet } from '../support/photos';

test('a photo, caption and tag reach a second device', async ({ page, openApp, createPage }) => {
  await openApp();
  await openPinSheet(page);
  await fillField(page, 'Caption', 'Gap in the brick');
  await fillField(page, 'Tags', 'East wall');
  await tapButton(page, 'Add tag');
  await addLibraryPhoto(page);
  // The name has no status once the photo is uploaded.
  await getButton(page, 'Photo 2 of pin 3').waitFor();

  const officePage = await createPage();
  await openApp({ account: 'office', page: officePage });
  await openProject(officePage);
  await tapButton(officePage, /^Photos and cracks/);
  await tapButton(officePage, 'East wall · 2');

  await expect(getVisibleText(officePage, 'Gap in the brick')).toBeVisible();
  await expect(getButton(officePage, 'Photo 2 of pin 3').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
});

test.describe('the viewer', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await openProject(page);
    await tapButton(page, /^Photos and cracks/);
    await tapButton(page, 'Photo 2 of pin 1');
    await getVisibleText(page, '2 of 7').waitFor();
  });

  test('shows the next photo after a swipe', async ({ page }) => {
    await page.mouse.move(370, 420);
    await page.mouse.down();
    await page.mouse.move(20, 420, { steps: 12 });
    await page.mouse.up();

    await expect(getVisibleText(page, '3 of 7')).toBeVisible();
  });

  test('zooms on a pinch', async ({ page, context }) => {
    const session = await context.newCDPSession(page);
    for (const offsetPx of [30, 45, 60, 80, 100, 130, 160]) {
      const touchPoints = [-offsetPx, offsetPx].map((offset, id) => ({
        id,
        x: 195 + offset,
        y: 420,
      }));
      await session.send('Input.dispatchTouchEvent', {
        type: offsetPx === 30 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    const photo = page.getByRole('dialog', { name: 'Photo viewer' }).locator('img').nth(1);
    await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(600);
  });
});

test('the pin sheet keeps its typed text while the viewer is open', async ({ page, openApp }) => {
  await openApp();
  await openPinSheet(page);
  await fillField(page, 'Tags', 'Gutter');
  await tapButton(page, 'Photo 1 of pin 3');
  await tapButton(page, 'Close photo');

  await expect(page.getByRole('textbox', { name: 'Tags' })).toHaveValue('Gutter');
});
