import { createMemoryAdapters } from '@levelmark/dev/fakes/createMemoryAdapters';
import { buildSampleHouse } from '@levelmark/dev/seed/sampleHouse';
import { fireEvent, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { pressButton, renderSignedInApp } from '../../../../jest/renderApp';
import type { DatePickerProps } from '../../../services/adapters/pickers';

function DatePicker({ onChange }: DatePickerProps) {
  return <Button title="Pick date" onPress={() => onChange(new Date(2027, 0, 5, 23, 30))} />;
}

beforeEach(async () => {
  await renderSignedInApp(buildSampleHouse().records, { ...createMemoryAdapters(), DatePicker });
  for (const name of [/Sample Residence/, /^Open survey/, /^Survey details/])
    await pressButton(name);
});

it('saves the calendar day of a picked date', async () => {
  await pressButton(/Date/);
  await pressButton(/Pick date/i);

  expect(screen.getByText('Jan 5, 2027')).toBeOnTheScreen();
});

it('records the calibration date of the chosen instrument', async () => {
  for (const name of [/Not recorded/, /Digital altimeter/]) {
    await pressButton(/Instrument/);
    await fireEvent.press(screen.getByRole('radio', { name }));
  }

  expect(screen.getByText(/Calibrated Nov 3, 2026/)).toBeOnTheScreen();
});

it('marks a draft complete', async () => {
  await fireEvent.press(screen.getByRole('switch', { checked: false }));

  expect(screen.getByRole('switch')).toBeChecked();
});

it('returns to the project, which shows its earlier survey, after a deletion', async () => {
  await pressButton(/Delete survey/);
  await fireEvent.press(screen.getByLabelText('Delete survey'));

  expect(
    await screen.findByRole('button', { name: /^Open survey.*Mar 12, 2026/ }),
  ).toBeOnTheScreen();
});
