import { METERS_PER_FOOT, type Point, STARTER_SYMBOLS } from '@levelmark/core';
import { createMemoryAdapters } from '@levelmark/dev/fakes/createMemoryAdapters';
import { createFakeDepthScanner } from '@levelmark/dev/fakes/depthScanner';
import { buildSampleHouse } from '@levelmark/dev/seed/sampleHouse';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Path, Text } from 'react-native-svg';

import { pressButton, renderSignedInApp } from '../../../../jest/renderApp';
import { BASE_PX_PER_M } from '../../canvas/canvasTransform';

const FRAME_DURATION_MS = 17;

function getScreenPoint(xFt: number, yFt: number): Point {
  const { transform } = getAnimatedStyle(screen.getByTestId('canvas-transform')) as {
    transform: object[];
  };
  const { translateX, translateY, scaleX } = Object.assign({}, ...transform);
  const pxPerFoot = METERS_PER_FOOT * BASE_PX_PER_M * scaleX;
  return {
    x: translateX + xFt * pxPerFoot,
    y: translateY + yFt * pxPerFoot,
  };
}

async function runFrame(emitEvent?: () => void) {
  await act(async () => {
    emitEvent?.();
    await delay(FRAME_DURATION_MS);
  });
}

async function tapPlan(xFt: number, yFt: number) {
  await runFrame();
  const tap = createGestureController('canvas-tap');
  const point = getScreenPoint(xFt, yFt);
  await runFrame(() => {
    tap.begin(point);
    tap.activate(point);
    tap.end(point);
  });
}

async function openEmptyPlan(adapters = createMemoryAdapters()) {
  await renderSignedInApp([], adapters);
  await pressButton('New project');
  await fireEvent.changeText(screen.getByLabelText('Client name'), 'New House');
  await pressButton('Save');
  await pressButton(/^Open survey/);
  await screen.findByRole('button', { name: 'Outline' });
}

async function openSamplePlan() {
  await renderSignedInApp(buildSampleHouse().records);
  await pressButton(/Sample Residence/);
  await pressButton(/^Open survey/);
  await fireEvent.press(await screen.findByRole('tab', { name: 'Plan' }));
  await runFrame();
}

afterEach(() => jest.restoreAllMocks());

it('acceptance 3: without a depth sensor, Scan is absent and a hand outline works', async () => {
  await openEmptyPlan();
  expect(screen.queryByRole('button', { name: 'Scan' })).toBeNull();

  await tapPlan(0, 0);
  await tapPlan(40, 0);
  await tapPlan(40, 30);
  await pressButton('Close shape');

  expect(await screen.findByText(/1,200 sq ft/)).toBeOnTheScreen();
});

it('offers Scan with a depth sensor', async () => {
  await openEmptyPlan({ ...createMemoryAdapters(), depthScanner: createFakeDepthScanner() });
  expect(screen.getByRole('button', { name: 'Scan' })).toBeOnTheScreen();
});

it.each(['Discard', 'Close shape'])('erases the stored draft on %s', async (buttonName) => {
  const adapters = createMemoryAdapters();
  const listDraftKeys = async () =>
    (await adapters.keyValueStore.getAllKeys()).filter((key) => key.includes('planDraft'));
  await openEmptyPlan(adapters);
  await tapPlan(0, 0);
  await tapPlan(40, 0);
  await tapPlan(40, 30);
  expect(await listDraftKeys()).toHaveLength(1);

  await pressButton(buttonName);

  expect(await listDraftKeys()).toEqual([]);
});

it('renders no other item while one is dragged', async () => {
  await openSamplePlan();
  const pan = createGestureController('canvas-pan');
  const createEvent = (yFt: number) => ({ ...getScreenPoint(39, yFt), numberOfPointers: 1 });
  const pathRenderSpy = jest.spyOn(Path.prototype, 'render');
  const textRenderSpy = jest.spyOn(Text.prototype, 'render');

  await runFrame(() => pan.begin(createEvent(41)));
  await runFrame(() => pan.activate(createEvent(41)));
  for (const yFt of [42, 44, 46]) await runFrame(() => pan.update(createEvent(yFt)));

  const treePath = STARTER_SYMBOLS.find(({ name }) => name === 'Tree')?.svgPath;
  expect(pathRenderSpy.mock.contexts.map((path) => path.props.d)).toEqual([
    treePath,
    treePath,
    treePath,
  ]);
  expect(textRenderSpy).not.toHaveBeenCalled();
});
