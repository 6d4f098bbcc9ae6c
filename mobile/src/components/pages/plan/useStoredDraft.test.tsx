import {
  createMemoryAdapters,
  type MemoryAdapters,
} from '@levelmark/dev/fakes/createMemoryAdapters';
import { act, screen } from '@testing-library/react-native';

import {
  getScreenPoint,
  openEmptyPlan,
  openSamplePlan,
  runFrame,
  tapPlan,
} from '../../../../jest/planCanvas';
import { pressButton, selectTab } from '../../../../jest/renderApp';

let adapters: MemoryAdapters;

beforeEach(() => {
  adapters = createMemoryAdapters();
});

function listStoredDrafts() {
  return [...adapters.keyValueStore.values].filter(([key]) => key.includes('planDraft'));
}

async function drawRoomDraft() {
  await openSamplePlan(adapters);
  await pressButton('Room');
  await tapPlan(5, 5);
  await tapPlan(15, 5);
}

async function reopenPlan() {
  await selectTab('Topo');
  await selectTab('Plan');
}

/** Returns a function that completes the read of the stored draft. */
async function reopenPlanWithPendingRead() {
  const json = listStoredDrafts()[0]?.[1] ?? null;
  const read = Promise.withResolvers<string | null>();
  jest.spyOn(adapters.keyValueStore, 'getItem').mockReturnValueOnce(read.promise);
  await reopenPlan();
  return () => act(async () => read.resolve(json));
}

it.each(['Discard', 'Close shape'])('erases the stored draft on %s', async (buttonName) => {
  await openEmptyPlan(adapters);
  await tapPlan(0, 0);
  await tapPlan(40, 0);
  await tapPlan(40, 30);
  expect(listStoredDrafts()).toHaveLength(1);

  await pressButton(buttonName);

  expect(listStoredDrafts()).toEqual([]);
});

it('restores the draft when the plan opens again', async () => {
  await drawRoomDraft();

  await reopenPlan();

  expect(screen.getByText(/2 corners/)).toBeOnTheScreen();
});

it('erases a draft of a plan that has since been replaced', async () => {
  await drawRoomDraft();
  for (const [key, json] of listStoredDrafts())
    await adapters.keyValueStore.setItem(
      key,
      JSON.stringify({ ...JSON.parse(json), framingKey: 'other' }),
    );

  await reopenPlan();

  expect(listStoredDrafts()).toEqual([]);
});

describe('when the plan is opened to show a pin', () => {
  beforeEach(async () => {
    await drawRoomDraft();
    for (const name of ['Back', /Photos and cracks/, 'Show pin 3 on the plan'])
      await pressButton(name);
  });

  it('keeps the pin selected', () => {
    expect(screen.getByRole('button', { name: 'Photos' })).toBeOnTheScreen();
  });

  it('restores the draft when its tool is selected', async () => {
    await pressButton('Done');
    await pressButton('Room');
    expect(await screen.findByText(/2 corners/)).toBeOnTheScreen();
  });

  it('restores the draft the next time', async () => {
    await reopenPlan();
    expect(screen.getByText(/2 corners/)).toBeOnTheScreen();
  });
});

describe('when the read resolves late', () => {
  it('keeps a draft that was started meanwhile', async () => {
    await drawRoomDraft();
    const completeRead = await reopenPlanWithPendingRead();
    await pressButton('Room');
    await tapPlan(20, 20);

    await completeRead();

    expect(screen.getByText(/1 corner/)).toBeOnTheScreen();
  });

  it('keeps the viewport of the mode that was opened meanwhile', async () => {
    await drawRoomDraft();
    const completeRead = await reopenPlanWithPendingRead();
    await selectTab('Topo');
    await pressButton('Zoom in');
    await runFrame();
    const zoomedOrigin = getScreenPoint(0, 0);

    await completeRead();
    await runFrame();

    expect(getScreenPoint(0, 0)).toEqual(zoomedOrigin);
  });
});
