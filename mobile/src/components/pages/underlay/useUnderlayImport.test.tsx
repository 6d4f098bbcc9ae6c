import { createMemoryAdapters } from '@levelmark/dev/fakes/createMemoryAdapters';
import { buildProject } from '@levelmark/dev/testing/syncRecords';
import { act, render, screen } from '@testing-library/react-native';

import { pressButton, renderSignedInApp } from '../../../../jest/renderApp';
import { App } from '../../../App';

const { project, survey } = buildProject();

async function openUnderlayPage() {
  await pressButton(new RegExp(project.clientName));
  await pressButton(/^Open survey/);
  await pressButton('Underlay');
}

/** Opens the camera for an underlay, and unmounts the app before the photo is delivered. */
async function interruptCapture() {
  const adapters = createMemoryAdapters();
  const photoUri = await adapters.fileSystem.writeTemporaryFile('plan.jpg', Uint8Array.of(1));
  const capture = Promise.withResolvers<string[]>();
  adapters.imagePicker.takePhoto = () => capture.promise;
  const { connection } = await renderSignedInApp([project, survey], adapters);
  await openUnderlayPage();
  await pressButton(/Take a photo/);
  await screen.unmount();
  return { adapters, connection, photoUri, capture };
}

/** A new `adapters` object gets new services, as a new process does. */
function relaunchApp({ adapters, connection }: Awaited<ReturnType<typeof interruptCapture>>) {
  return render(<App adapters={{ ...adapters }} {...connection} />);
}

describe('after Android ended the app during the capture', () => {
  it('opens the photo for calibration', async () => {
    const device = await interruptCapture();
    device.adapters.imagePicker.recoverPhotos = async () => [device.photoUri];

    await relaunchApp(device);

    expect(await screen.findByText('Trace without a scale')).toBeOnTheScreen();
  });

  it('continues from the photo to the plan', async () => {
    const device = await interruptCapture();
    device.adapters.imagePicker.recoverPhotos = async () => [device.photoUri];
    await relaunchApp(device);

    await pressButton('Trace without a scale');

    expect(await screen.findByRole('tab', { name: 'Plan' })).toBeSelected();
  });

  it('stays on the projects when no photo was taken', async () => {
    await relaunchApp(await interruptCapture());

    expect(await screen.findByRole('button', { name: 'New project' })).toBeOnTheScreen();
  });
});

it('keeps the photo when Android recreated the activity during the capture', async () => {
  const { adapters, connection, photoUri, capture } = await interruptCapture();
  await render(<App adapters={adapters} {...connection} />);

  await act(async () => capture.resolve([photoUri]));

  await openUnderlayPage();
  expect(await screen.findByText('Trace without a scale')).toBeOnTheScreen();
});
