import { listSurveyRecords, PHOTO_LIMIT_MESSAGE } from '@levelmark/core';
import {
  createMemoryAdapters,
  type MemoryAdapters,
} from '@levelmark/dev/fakes/createMemoryAdapters';
import { buildSampleHouse } from '@levelmark/dev/seed/sampleHouse';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { pressButton, renderSignedInApp } from '../../../../jest/renderApp';

const { content, later } = buildSampleHouse();
let adapters: MemoryAdapters;

beforeEach(() => {
  adapters = createMemoryAdapters();
});

async function openPinSheet(mediaIds: string[] = []) {
  const photoPins = later.photoPins.slice(0, 1).map((pin) => ({ ...pin, id: 'pin', mediaIds }));
  await renderSignedInApp(
    [content.project, ...listSurveyRecords({ ...later, photoPins })],
    adapters,
  );
  for (const name of [/Sample Residence/, /Photos and cracks/, 'Show pin 1 on the plan', 'Photos'])
    await pressButton(name);
}

async function createPhotoFiles() {
  return [await adapters.fileSystem.writeTemporaryFile('photo.jpg', 'photo')];
}

const findFirstPhoto = () => screen.findByRole('button', { name: /^Photo 1 of pin 1/ });

it('links to the system settings when camera access is denied', async () => {
  adapters = createMemoryAdapters({ isCameraDenied: true });
  await openPinSheet();
  await pressButton('Take photo');
  await pressButton('Open Settings');
  expect(adapters.sharedItems).toEqual(['app-settings:']);
});

it('keeps the other photos when one cannot be read', async () => {
  adapters.imagePicker.pickPhotos = async () => [
    'file:///missing.jpg',
    ...(await createPhotoFiles()),
  ];
  await openPinSheet();
  await pressButton('From library');
  expect(await screen.findByText(/^Couldn’t add 1 photo/)).toBeOnTheScreen();
  expect(await findFirstPhoto()).toBeOnTheScreen();
});

it('keeps a photo and typed text when the sheet is closed during an import', async () => {
  const camera = Promise.withResolvers<string[]>();
  adapters.imagePicker.takePhoto = () => camera.promise;
  await openPinSheet();
  await pressButton('Take photo');
  await fireEvent.changeText(screen.getByLabelText('Caption'), 'Gap at the baseboard');
  await fireEvent.changeText(screen.getByLabelText('Tags'), 'Trim');

  await pressButton('Close');
  await act(async () => camera.resolve(await createPhotoFiles()));
  await pressButton('Back');

  expect(await findFirstPhoto()).toBeOnTheScreen();
  expect(screen.getByText('Gap at the baseboard')).toBeOnTheScreen();
  expect(screen.getByText('Trim')).toBeOnTheScreen();
});

it('restores a removed photo on undo', async () => {
  adapters.imagePicker.takePhoto = createPhotoFiles;
  await openPinSheet();
  for (const name of ['Take photo', /^Photo 1 of pin 1/, 'Remove photo']) await pressButton(name);
  expect(screen.queryByRole('button', { name: /^Photo 1 of pin 1/ })).toBeNull();

  for (const name of ['Close', 'Undo', 'Photos']) await pressButton(name);
  expect(await findFirstPhoto()).toBeOnTheScreen();
});

it('rejects the 301st photo of a survey', async () => {
  await openPinSheet(range(300).map((index) => `media${index}`));
  await pressButton('Take photo');
  expect(await screen.findByText(PHOTO_LIMIT_MESSAGE)).toBeOnTheScreen();
});
