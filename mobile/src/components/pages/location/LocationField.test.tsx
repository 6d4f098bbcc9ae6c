import { createMemoryAdapters } from '@levelmark/dev/fakes/createMemoryAdapters';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AdaptersContext } from '../../../services/adapters/AdaptersContext';
import { LocationField } from './LocationField';

const SITE = { lat: 32.7767, lng: -96.797 };
const PENDING_FIX = { getCoordinates: () => new Promise(() => undefined) };

async function requestLocation(location) {
  const adapters = createMemoryAdapters();
  const onChange = jest.fn();
  await render(
    <AdaptersContext value={{ ...adapters, location: { ...adapters.location, ...location } }}>
      <LocationField onChange={onChange} />
    </AdaptersContext>,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Use my location' }));
  return { adapters, onChange };
}

beforeEach(() => jest.useFakeTimers());

it('fills in the coordinates of the device', async () => {
  const { onChange } = await requestLocation({ getCoordinates: async () => SITE });
  expect(onChange).toHaveBeenCalledWith(SITE);
});

it('shows that it is waiting for a fix', async () => {
  await requestLocation(PENDING_FIX);
  expect(screen.getByRole('button', { name: 'Finding you…' })).toBeBusy();
});

it('times out after 20 seconds', async () => {
  await requestLocation(PENDING_FIX);
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  expect(screen.getByText(/Couldn’t find your location in time/)).toBeOnTheScreen();
});

it('says when location services are off', async () => {
  await requestLocation({ getCoordinates: () => Promise.reject(new Error('Services disabled')) });
  expect(screen.getByText(/Turn on the device’s location services/)).toBeOnTheScreen();
});

it('links to the system settings when access is denied', async () => {
  const { adapters } = await requestLocation({ requestAccess: async () => false });
  await fireEvent.press(screen.getByText('Settings'));
  expect(adapters.sharedItems).toEqual(['app-settings:']);
});
