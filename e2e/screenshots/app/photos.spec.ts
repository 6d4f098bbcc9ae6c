import { getButton, getVisibleText, openProject, showSection, tapButton } from '../../support/app';
import { test } from '../../support/fixtures';
import { addLibraryPhoto, openPinSheet } from '../../support/photos';

test('photos and cracks', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openProject(page);
  await tapButton(page, /^Photos and cracks/);
  await saveScreenshot('photos');
  await tapButton(page, 'Photo 2 of pin 2');
  await saveScreenshot('photo-viewer');
  await tapButton(page, 'Close photo');
  await showSection(page, 'Cracks');
  await saveScreenshot('photos-cracks');
});

test('no photos', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openProject(page, 'Mill Street Duplex');
  await tapButton(page, /^Photos and cracks/);
  await saveScreenshot('photos-empty');
});

test('the pin sheet', async ({ page, context, openApp, saveScreenshot }) => {
  await openApp({ switches: { camera: 'denied' } });
  await openPinSheet(page);
  await saveScreenshot('photo-pin');
  await context.setOffline(true);
  await addLibraryPhoto(page);
  await getVisibleText(page, 'Upload pending').waitFor();
  await tapButton(page, 'Take photo');
  await saveScreenshot('photo-pin-camera-denied');
});

test('a failed upload', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openPinSheet(page);
  await page.route(/\/media\?/, (route) => route.fulfill({ status: 500 }));
  await addLibraryPhoto(page);
  await getButton(page, /Upload failed$/).waitFor({ timeout: 90_000 });
  await saveScreenshot('photo-pin-upload-failed');
  await page.unrouteAll();
  await page.getByRole('dialog').getByRole('button', { name: 'Retry' }).click();
  await getButton(page, 'Photo 2 of pin 3').waitFor();
});
