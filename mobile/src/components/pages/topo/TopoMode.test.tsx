import { listSurveyRecords, type SurveyContent } from '@levelmark/core';
import { buildSampleHouse } from '@levelmark/dev/seed/sampleHouse';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { pressButton, renderSignedInApp, selectTab } from '../../../../jest/renderApp';

const { content, earlier, later } = buildSampleHouse();

async function openTopo(...surveys: SurveyContent[]) {
  await renderSignedInApp([content.project, ...surveys.flatMap(listSurveyRecords)]);
  await pressButton(/Sample Residence/);
  await pressButton(/^Open survey/);
  await selectTab('Topo');
}

async function tapCanvas(x: number, y: number) {
  const tap = createGestureController('canvas-tap');
  await act(async () => {
    tap.begin({ x, y });
    tap.activate({ x, y });
    tap.end({ x, y });
  });
}

it('acceptance 5: asks for 4 readings at 3, and draws the heat map after the 4th', async () => {
  // The reference is the third reading.
  await openTopo({ ...later, readings: later.readings.slice(0, 2) });
  expect(await screen.findByText('Add at least 4 readings')).toBeOnTheScreen();

  await pressButton('Enter readings');
  await pressButton(/^(Continue|Start) readings/);
  await pressButton('1');
  await pressButton('Next');
  await selectTab('Topo');

  expect(await screen.findByLabelText(/^Heat map legend/)).toBeOnTheScreen();
});

it('shows the largest drop since the earlier survey', async () => {
  await openTopo(earlier, later);
  await pressButton('Compare with an earlier survey');
  expect(await screen.findByLabelText('Largest drop: −0.5 in')).toBeOnTheScreen();
});

it('shows the figures of the earlier survey in the Earlier view', async () => {
  await openTopo(earlier, later);
  await pressButton('Compare with an earlier survey');
  await selectTab('Earlier');
  expect(await screen.findByLabelText('Low: −1.3 in')).toBeOnTheScreen();
});

it('offers no survey of another series for comparison', async () => {
  await openTopo({ ...earlier, survey: { ...earlier.survey, seriesId: 'basement' } }, later);
  await screen.findByLabelText(/^Heat map legend/);
  expect(screen.queryByRole('button', { name: 'Compare with an earlier survey' })).toBeNull();
});

it('leads from a first survey to its report', async () => {
  await openTopo(later);
  await pressButton('Make the report');
  expect(await screen.findByRole('button', { name: 'Generate PDF' })).toBeOnTheScreen();
});

it('keeps the chosen layers after a visit to another mode', async () => {
  await openTopo(later);
  await pressButton('Layers');
  await fireEvent.press(screen.getByRole('switch', { name: 'Cracks' }));
  await pressButton('Close');

  await selectTab('Plan');
  await selectTab('Topo');
  await pressButton('Layers');

  expect(screen.getByRole('switch', { name: 'Cracks' })).toBeChecked();
});

it('cuts a section between the measured points nearest to two taps', async () => {
  await openTopo(later);
  await pressButton('Section');
  await tapCanvas(-5000, 5000);
  await tapCanvas(5000, -5000);
  expect(await screen.findByLabelText('Height, A to B: −2.5 in')).toBeOnTheScreen();
});
