import { getVisibleText, openProject, selectTab, tapButton } from '../../support/app';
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
  await selectTab(page, 'Cracks');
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
