import { createMemoryAdapters } from '@levelmark/dev/fakes/createMemoryAdapters';
import { buildSampleHouse } from '@levelmark/dev/seed/sampleHouse';
import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderSignedInApp } from '../../../jest/renderApp';

const BANNER_TITLE = 'Your latest changes aren’t saved';

/** Starts a follow-up offline, and takes its first reading when the disk is full. */
async function takeReadingOnFullDisk() {
  const adapters = createMemoryAdapters();
  const signalError = jest.spyOn(adapters.haptics, 'signalError');
  const { content, earlier } = buildSampleHouse();
  const records = [content.project, earlier.survey, earlier.plan, ...earlier.readings];
  await renderSignedInApp(records, adapters);
  await pressButton(/Sample Residence/);
  await pressButton('New survey');
  await act(async () => adapters.networkMonitor.setState(false));
  await pressButton('Start survey');
  await pressButton('Start readings');
  const setItem = jest
    .spyOn(adapters.keyValueStore, 'setItem')
    .mockRejectedValue(new Error('The disk is full'));
  await pressButton('0');
  await pressButton('Next');
  await screen.findByText(BANNER_TITLE);
  return { adapters, signalError, freeStorage: () => setItem.mockRestore() };
}

it('vibrates when a reading cannot be stored', async () => {
  const { signalError } = await takeReadingOnFullDisk();

  expect(signalError).toHaveBeenCalledTimes(1);
});

it('keeps the banner while a retry fails', async () => {
  await takeReadingOnFullDisk();

  await pressButton('Retry');

  expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
});

it('removes the banner when a retry succeeds', async () => {
  const { freeStorage } = await takeReadingOnFullDisk();
  freeStorage();

  await pressButton('Retry');

  await waitFor(() => expect(screen.queryByText(BANNER_TITLE)).toBeNull());
});

it('writes again when the app returns to the foreground', async () => {
  const { adapters, freeStorage } = await takeReadingOnFullDisk();
  await act(async () => adapters.foregroundMonitor.setState(false));
  freeStorage();

  await act(async () => adapters.foregroundMonitor.setState(true));

  await waitFor(() => expect(screen.queryByText(BANNER_TITLE)).toBeNull());
});
