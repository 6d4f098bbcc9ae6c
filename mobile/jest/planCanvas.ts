import { METERS_PER_FOOT, type Point } from '@levelmark/core';
import { createMemoryAdapters } from '@levelmark/dev/fakes/createMemoryAdapters';
import { buildSampleHouse } from '@levelmark/dev/seed/sampleHouse';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { BASE_PX_PER_M } from '../src/components/canvas/canvasTransform';
import { pressButton, renderSignedInApp, selectTab } from './renderApp';

const FRAME_DURATION_MS = 17;

export function getScreenPoint(xFt: number, yFt: number): Point {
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

export async function runFrame(emitEvent?: () => void): Promise<void> {
  await act(async () => {
    emitEvent?.();
    await delay(FRAME_DURATION_MS);
  });
}

export async function tapPlan(xFt: number, yFt: number): Promise<void> {
  await runFrame();
  const tap = createGestureController('canvas-tap');
  const point = getScreenPoint(xFt, yFt);
  await runFrame(() => {
    tap.begin(point);
    tap.activate(point);
    tap.end(point);
  });
}

export async function openEmptyPlan(adapters = createMemoryAdapters()): Promise<void> {
  await renderSignedInApp([], adapters);
  await pressButton('New project');
  await fireEvent.changeText(screen.getByLabelText('Client name'), 'New House');
  await pressButton('Save');
  await pressButton(/^Open survey/);
  await screen.findByRole('button', { name: 'Outline' });
}

export async function openSamplePlan(adapters = createMemoryAdapters()): Promise<void> {
  await renderSignedInApp(buildSampleHouse().records, adapters);
  await pressButton(/Sample Residence/);
  await pressButton(/^Open survey/);
  await selectTab('Plan');
  await runFrame();
}
