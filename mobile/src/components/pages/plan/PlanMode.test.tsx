import { STARTER_SYMBOLS } from '@levelmark/core';
import { createMemoryAdapters } from '@levelmark/dev/fakes/createMemoryAdapters';
import { createFakeDepthScanner } from '@levelmark/dev/fakes/depthScanner';
import { screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { Path, Text } from 'react-native-svg';

import {
  getScreenPoint,
  openEmptyPlan,
  openSamplePlan,
  runFrame,
  tapPlan,
} from '../../../../jest/planCanvas';
import { pressButton } from '../../../../jest/renderApp';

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
