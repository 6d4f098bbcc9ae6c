import type { SignInResponse } from '@levelmark/core';
import { isConnectionError } from '@levelmark/mobile/services/api/requestErrors';
import { selectIndexedProjects } from '@levelmark/mobile/services/store/projectSelectors';
import type { AxiosAdapter } from 'axios';
import { millisecondsInDay } from 'date-fns/constants';

import { createApiClient } from '../testing/apiClient';
import { createSampleJpeg } from '../testing/sampleFiles';
import { createDevice, type Device } from './device';
import type { EditLog } from './editLog';
import { createFaultyTransport } from './faultyTransport';
import { assertInvariants } from './invariants';
import { createRandom } from './random';
import { type ActionContext, createProject, restoreProject, runUserAction } from './userActions';

const STEP_COUNT = 70;
const MAX_STEP_DURATION_MS = 20_000;
const MAX_WRITES_BEFORE_KILL = 10;

export interface RunOptions {
  seed: number;
  apiUrl: string;
  /** The sessions of an empty company, one for each device. */
  accounts: [SignInResponse, ...SignInResponse[]];
  /** The server's clock, which the run advances. */
  clock: { nowMs: number };
  sendRequest?: AxiosAdapter;
}

export interface RunCounts {
  editCount: number;
  photoCount: number;
  conflictCount: number;
  killCount: number;
}

interface Simulation extends Omit<ActionContext, 'session'> {
  devices: Device[];
  /** The devices with a sync in progress, which interleaved work must not sync again. */
  syncingDevices: Set<Device>;
  hasFaults: boolean;
  killCount: number;
}

function getActionContext(simulation: Simulation, device: Device): ActionContext {
  return { ...simulation, session: device.process.session };
}

async function syncDevice({ syncingDevices }: Simulation, device: Device): Promise<void> {
  if (!device.isOnline || syncingDevices.has(device)) return;
  const { engine } = device.process.session;
  syncingDevices.add(device);
  try {
    await engine.syncRecords();
    await engine.uploadFiles();
    await engine.downloadFiles();
  } finally {
    syncingDevices.delete(device);
  }
}

async function runStep(simulation: Simulation, device: Device | undefined): Promise<void> {
  if (!device) return;
  const { random } = simulation;
  if (random.pickBoolean(device.isOnline ? 0.08 : 0.25)) device.isOnline = !device.isOnline;
  if (random.pickBoolean(0.1))
    device.process.killAfterWrites(random.pickIndex(MAX_WRITES_BEFORE_KILL));
  try {
    await (random.pickBoolean(0.45)
      ? syncDevice(simulation, device)
      : runUserAction(getActionContext(simulation, device)));
    await device.process.session.replica.flushWrites();
  } catch (error) {
    if (!isConnectionError(error) && !device.process.isKilled()) throw error;
  }
  if (device.process.isKilled() && !simulation.syncingDevices.has(device)) {
    simulation.killCount += 1;
    await device.relaunchApp();
  }
}

/** Ends the faults, restores the deleted projects, and syncs until every device has pulled the last change. */
async function drainQueues(simulation: Simulation): Promise<void> {
  const { devices } = simulation;
  simulation.hasFaults = false;
  for (const device of devices) {
    device.isOnline = true;
    await device.relaunchApp();
    await syncDevice(simulation, device);
  }
  for (const device of [...devices, ...devices, ...devices]) {
    await syncDevice(simulation, device);
    const context = getActionContext(simulation, device);
    const deletedProjects = selectIndexedProjects(context.session.replica.store.getState()).filter(
      ({ isDeleted }) => isDeleted,
    );
    for (const indexed of deletedProjects) await restoreProject(context, indexed);
  }
}

/** Runs one seeded history of edits and faults, and rejects when an invariant does not hold after it. */
export async function runSimulation({
  seed,
  apiUrl,
  accounts,
  clock,
  sendRequest,
}: RunOptions): Promise<RunCounts> {
  const random = createRandom(seed);
  const log: EditLog = {
    replacedNumbers: [],
    acceptedNumbers: [],
    dismissedNumbers: [],
    acceptedMediaIds: [],
  };
  const photoBytes = new Uint8Array(await createSampleJpeg());
  const devices: Device[] = [];
  const simulation: Simulation = {
    random,
    log,
    photoBytes,
    devices,
    syncingDevices: new Set(),
    hasFaults: false,
    killCount: 0,
  };
  let idCount = 0;
  const createId = (): string => `id${(idCount += 1)}`;

  for (const [index, account] of accounts.entries()) {
    const interleaveWork = (): Promise<void> =>
      runStep(simulation, random.pickBoolean(0.5) ? devices[index] : random.pickItem(devices));
    const httpAdapter = createFaultyTransport({
      random,
      sendRequest,
      interleaveWork,
      hasFaults: () => simulation.hasFaults,
    });
    const device = await createDevice(
      {
        apiUrl,
        httpAdapter,
        createId,
        getNowMs: () => clock.nowMs + (index - 1) * millisecondsInDay,
      },
      account,
    );
    devices.push(device);
    if (index === 0) await createProject(getActionContext(simulation, device));
    if (random.pickBoolean(0.8)) await syncDevice(simulation, device);
  }

  simulation.hasFaults = true;
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    clock.nowMs += random.pickIndex(MAX_STEP_DURATION_MS);
    await runStep(simulation, random.pickItem(devices));
  }
  await drainQueues(simulation);

  const { conflictCount } = await assertInvariants(
    devices,
    createApiClient(apiUrl, accounts[0]),
    log,
    photoBytes,
  );
  return {
    editCount: log.acceptedNumbers.length,
    photoCount: log.acceptedMediaIds.length,
    conflictCount,
    killCount: simulation.killCount,
  };
}
