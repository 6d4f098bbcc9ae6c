import { ACCOUNTS } from '@levelmark/dev/accounts';
import { createMemoryApi } from '@levelmark/dev/api/createMemoryApi';
import { buildPhotoPin, buildProject } from '@levelmark/dev/testing/syncRecords';
import { createTestDevice } from '@levelmark/dev/testing/testDevice';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from './App';
import { pickPinPhotos } from './services/media/photoRecovery';

let api, device, project, survey;

beforeEach(async () => {
  api = createMemoryApi();
  device = await createTestDevice({ ...api.connection, account: ACCOUNTS.field });
  ({ project, survey } = buildProject());
  await device.saveRecords([project, survey]);
  await device.syncAll();
});

function findText(text) {
  return screen.findByText(text, {}, { timeout: 30_000 });
}

function launchApp() {
  return render(<App adapters={device.adapters} {...api.connection} />);
}

test('opens its storage once when the root is remounted', async () => {
  const getAllKeys = jest.spyOn(device.adapters.keyValueStore, 'getAllKeys');
  await launchApp();
  await findText(project.clientName);

  await screen.unmount();
  await launchApp();
  await findText(project.clientName);

  expect(getAllKeys).toHaveBeenCalledTimes(1);
});

test('opens the conflicts of a project from its Conflict badge', async () => {
  const officeDevice = await createTestDevice({ ...api.connection, account: ACCOUNTS.office });
  await officeDevice.syncAll();
  await officeDevice.saveRecords([{ ...project, notes: 'Office note', updatedAt: 0 }]);
  await device.saveRecords([{ ...project, notes: 'Field note' }]);
  await officeDevice.syncAll();
  await device.syncAll();
  await launchApp();

  await fireEvent.press(await findText('Conflict'));

  expect(await findText('Restore this version')).toBeOnTheScreen();
});

test('adds a photo to its pin at launch when Android ended the app during the capture', async () => {
  const pin = buildPhotoPin(survey, 'pin', []);
  const { fileSystem, imagePicker, keyValueStore } = device.adapters;
  await device.saveRecords([pin]);
  void pickPinPhotos(keyValueStore, pin, () => new Promise(() => undefined));
  imagePicker.recoverPhotos = async () => [
    await fileSystem.writeTemporaryFile('photo.jpg', Uint8Array.of(1)),
  ];

  await launchApp();
  await fireEvent.press(await findText('Photos'));

  expect(await screen.findByLabelText(/^Photo 1 of pin 1/)).toBeOnTheScreen();
});
