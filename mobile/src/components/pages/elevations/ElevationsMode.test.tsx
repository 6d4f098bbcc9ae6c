import { createMemoryAdapters } from '@levelmark/dev/fakes/createMemoryAdapters';
import { buildSampleHouse } from '@levelmark/dev/seed/sampleHouse';
import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderSignedInApp } from '../../../../jest/renderApp';

const NODE_CAPTION_PATTERN = /^(Point|Corner) /;

async function selectOption(role: 'tab' | 'radio', name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

/** Presses keys of the topmost keypad: a sheet's keypad covers the panel's. */
async function pressKeys(...labels: string[]) {
  for (const label of labels) {
    const [topmostKey] = screen.getAllByLabelText(label).reverse();
    if (topmostKey) await fireEvent.press(topmostKey);
  }
}

async function startFollowUpReadings() {
  for (const name of [/Sample Residence/, 'New survey', 'Start survey', 'Start readings'])
    await pressButton(name);
}

function getNodeCaption(): string {
  return screen.getByText(NODE_CAPTION_PATTERN).props.children;
}

let wakeLockCount = 0;

function acquireLock() {
  wakeLockCount++;
  return () => void wakeLockCount--;
}

beforeEach(() =>
  renderSignedInApp(buildSampleHouse().records, {
    ...createMemoryAdapters(),
    wakeLock: { acquireLock },
  }),
);

it('acceptance 7: rejects a reading of 600 mm with the range', async () => {
  await fireEvent.press(screen.getByText('Settings'));
  await pressButton(/Units/);
  await selectOption('radio', /Metric/);
  await fireEvent.press(screen.getByText('Projects'));
  await startFollowUpReadings();

  await pressKeys('6', '0', '0', 'Next');

  expect(screen.getByText('Enter a reading between −500 and +500 mm')).toBeOnTheScreen();
  expect(screen.getByText('1 of 96 points')).toBeOnTheScreen();
});

describe('while taking readings', () => {
  beforeEach(startFollowUpReadings);

  it('keeps the screen awake until the mode is left', async () => {
    expect(wakeLockCount).toBe(1);
    await selectOption('tab', 'Plan');
    expect(wakeLockCount).toBe(0);
  });

  it('skips to another node without recording', async () => {
    const firstCaption = getNodeCaption();

    await pressKeys('Skip');

    expect(getNodeCaption()).not.toBe(firstCaption);
    expect(screen.getByText('1 of 96 points')).toBeOnTheScreen();
  });

  it('returns to the node of an undone reading', async () => {
    const firstCaption = getNodeCaption();

    await pressKeys('Record +0.1', 'Undo');

    expect(getNodeCaption()).toBe(firstCaption);
    expect(screen.getByText('1 of 96 points')).toBeOnTheScreen();
  });

  it('applies a typed correction for a step down', async () => {
    for (const name of ['No correction', 'New correction', 'Step', /Type the difference/])
      await pressButton(name);
    await selectOption('tab', 'Lower');
    await pressKeys('7', 'Save');

    await pressKeys('Record −7.1');

    expect(screen.getByText('2 of 96 · −0.1 to 0.0 in')).toBeOnTheScreen();
  });

  it('derives a correction from a reading on each side of a threshold', async () => {
    for (const name of ['No correction', 'New correction', 'Wood', /Measure at the threshold/])
      await pressButton(name);

    await pressKeys('1', 'Next', '3', 'Save');

    await pressButton('Wood');
    expect(screen.getByText('2 in higher · 0 readings')).toBeOnTheScreen();
  });

  it('keeps a correction selected after a visit to another mode', async () => {
    await pressButton('No correction');
    await selectOption('radio', /Carpet/);

    await selectOption('tab', 'Plan');
    await selectOption('tab', 'Elevations');
    await pressButton('Start readings');

    expect(screen.getByRole('button', { name: 'Carpet' })).toBeOnTheScreen();
  });

  it('keeps a reading when the grid spacing changes', async () => {
    for (const name of ['Record +0.1', 'Survey setup', /Grid spacing/]) await pressButton(name);

    await pressKeys('8', 'Set');

    expect(screen.getByText(/^2 of (?!96)\d+ · 0.0 to \+0.1 in$/)).toBeOnTheScreen();
  });
});
