import { listPolygonEdges } from '@levelmark/core';
import { createMemoryAdapters } from '@levelmark/dev/fakes/createMemoryAdapters';
import { createFakeDepthScanner } from '@levelmark/dev/fakes/depthScanner';
import { buildRectangle, buildRoomScan } from '@levelmark/dev/fakes/roomScan';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderSignedInApp } from '../../../../jest/renderApp';

const FLOOR = buildRectangle(0, 0, 6, 4);

async function startScan(layout = { floor: FLOOR }) {
  const depthScanner = createFakeDepthScanner(undefined, buildRoomScan(layout));
  await renderSignedInApp([], { ...createMemoryAdapters(), depthScanner });
  await pressButton('New project');
  await fireEvent.changeText(screen.getByLabelText('Client name'), 'Cedar Ridge House');
  for (const name of ['Save', /^Open survey/, 'Scan', 'Start scan']) await pressButton(name);
  return depthScanner;
}

it('shows the coaching of the scanner', async () => {
  const depthScanner = await startScan();
  await act(() => depthScanner.emitEvent({ type: 'instruction', instruction: 'slowDown' }));
  expect(screen.getByText('Slow down')).toBeOnTheScreen();
});

it('keeps the finished rooms after a capture error', async () => {
  const depthScanner = await startScan();
  await pressButton('Next room');
  await pressButton('Scan room');
  await act(() => depthScanner.emitEvent({ type: 'error', code: 'deviceTooHot' }));
  await screen.findByText('The device is too hot');
  await pressButton('Finish with 1 room');
  expect(await screen.findByText('258 sq ft')).toBeOnTheScreen();
});

it('asks before it uses an incomplete scan', async () => {
  await startScan({ floor: FLOOR, walls: listPolygonEdges(FLOOR).slice(0, 2) });
  await pressButton('Finish');
  await pressButton('Use this outline');
  expect(await screen.findByText('Use an incomplete scan?')).toBeOnTheScreen();
});
