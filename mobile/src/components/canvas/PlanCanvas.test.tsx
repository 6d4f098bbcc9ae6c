import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { PlanCanvas } from './PlanCanvas';
import { useCanvasController } from './useCanvasController';

const BOUNDS = { minX: 0, minY: 0, maxX: 10, maxY: 10 };
const FRAME_DURATION_MS = 17;

function TestCanvas() {
  return (
    <PlanCanvas controller={useCanvasController(BOUNDS)} bounds={BOUNDS} hasDotGrid>
      {null}
    </PlanCanvas>
  );
}

async function runFrame(emitEvent: () => void) {
  await act(async () => {
    emitEvent();
    await jest.advanceTimersByTimeAsync(FRAME_DURATION_MS);
  });
}

function getLiveStyle() {
  return getAnimatedStyle(screen.getByTestId('canvas-transform'));
}

beforeEach(() => jest.useFakeTimers());

describe.each([
  {
    name: 'pan',
    createEvent: (frame: number) => ({
      x: frame * 5,
      y: 100,
      translationX: frame * 5,
      translationY: 0,
    }),
  },
  {
    name: 'pinch',
    createEvent: (frame: number) => ({ focalX: 100, focalY: 100, scale: 1 + frame / 20 }),
  },
])('a $name', ({ name, createEvent }) => {
  async function startGesture() {
    const onRender = jest.fn();
    await render(
      <GestureHandlerRootView>
        <Profiler id="canvas" onRender={onRender}>
          <TestCanvas />
        </Profiler>
      </GestureHandlerRootView>,
    );
    const gesture = createGestureController(`canvas-${name}`);
    const initialStyle = structuredClone(getLiveStyle());
    onRender.mockClear();
    await runFrame(() => gesture.begin(createEvent(0)));
    await runFrame(() => gesture.activate(createEvent(0)));
    for (let frame = 1; frame <= 20; frame += 1)
      await runFrame(() => gesture.update(createEvent(frame)));
    return { gesture, onRender, initialStyle };
  }

  it('moves the canvas without a React render', async () => {
    const { onRender, initialStyle } = await startGesture();
    expect(getLiveStyle()).not.toEqual(initialStyle);
    expect(onRender).not.toHaveBeenCalled();
  });

  it('renders once when it ends', async () => {
    const { gesture, onRender } = await startGesture();
    await runFrame(() => gesture.end(createEvent(20)));
    expect(onRender).toHaveBeenCalledTimes(1);
  });
});
