import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { PHONE_SIZE, setWindowSize, TABLET_SIZE } from '../../../jest/dimensions';
import { openSamplePlan } from '../../../jest/planCanvas';
import { pressButton } from '../../../jest/renderApp';

const NOTE = 'Runs under the tile';

beforeEach(async () => {
  setWindowSize(TABLET_SIZE);
  await openSamplePlan();
  await pressButton(/Crack C1/);
  await fireEvent.changeText(await screen.findByLabelText('Note'), NOTE);
});

it('saves typed text when the backdrop dismisses the sheet', async () => {
  await pressButton('Dismiss');
  expect(screen.queryByDisplayValue(NOTE)).toBeNull();

  await pressButton(/Crack C1/);

  expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
});

it('keeps typed text when the window narrows and the sheet moves to the bottom', async () => {
  await act(async () => setWindowSize(PHONE_SIZE, TABLET_SIZE));

  expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('closes only the sheet on the back button', async () => {
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByDisplayValue(NOTE)).toBeNull();
    expect(screen.getByText('On this plan')).toBeOnTheScreen();
  });
}
