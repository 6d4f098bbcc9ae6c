import type { SignInResponse } from '@levelmark/core';
import { isConnectionError } from '@levelmark/mobile/services/api/requestErrors';
import type { MemberSession } from '@levelmark/mobile/services/session/memberSession';
import { selectIndexedProjects } from '@levelmark/mobile/services/store/projectSelectors';
import type { AxiosAdapter } from 'axios';
import { millisecondsInDay } from 'date-fns/constants';
import { difference } from 'es-toolkit';

import { type ApiClient, createApiClient } from '../testing/apiClient';
import { createSampleJpeg } from '../testing/sampleFiles';
import type { RestoreBackup } from './companyBackup';
import { createDevice, type Device } from './device';
import { createEditLog, listLostEdits } from './editLog';
import { createFaultyTransport } from './faultyTransport';
import { assertDeletionsHideNoWork, assertInvariants } from './invariants';
import type { ActionContext } from './loggedEdits';
import { createRandom } from './random';
import { listConflictCopies, readAllStoredEntries, readServerRecords } from './storedRecords';
import { createProject, restoreProject, runUserAction } from './userActions';

/** A run has three phases: before the backup, before a possible restore, and after it. */
const STEPS_PER_PHASE = 25;
const SERVER_RESTORE_PROBABILITY = 0.25;
const MAX_STEP_DURATION_MS = 20_000;
const MAX_WRITES_BEFORE_KILL = 10;

export interface RunOptions {
  seed: number;
  apiUrl: string;
  /** The sessions of an empty company, one for each device. */
  accounts: [SignInResponse, ...SignInResponse[]];
  /** The server's clock, which the run advances. */
  clock: { nowMs: number };
  createBackup: () => Promise<RestoreBackup>;
  sendRequest?: AxiosAdapter;
}

export interface RunCounts {
  editCount: number;
  photoCount: number;
  conflictCount: number;
  killCount: number;
  deletionCount: number;
  evictionCount: number;
  serverRestoreCount: number;
}

interface Simulation extends Omit<ActionContext, 'session'> {
  client: ApiClient;
  devices: Device[];
  /** The devices with a sync in progress, which interleaved work must not sync again. */
  syncingDevices: Set<Device>;
  hasFaults: boolean;
  killCount: number;
  evictionCount: number;
}

function getActionContext(simulation: Simulation, device: Device): ActionContext {
  return { ...simulation, session: device.process.session };
}

function listDownloadedProjectIds({ replica }: MemberSession): string[] {
  return Object.keys(replica.store.getState().checkpoint.downloads);
}

async function syncDevice(simulation: Simulation, device: Device): Promise<void> {
  const { syncingDevices } = simulation;
  if (!device.isOnline || syncingDevices.has(device)) return;
  const { session } = device.process;
  const downloadedIds = listDownloadedProjectIds(session);
  syncingDevices.add(device);
  try {
    await session.engine.syncRecords();
    simulation.evictionCount += difference(downloadedIds, listDownloadedProjectIds(session)).length;
    await session.engine.uploadFiles();
    await session.engine.downloadFiles();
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

async function runPhase(simulation: Simulation, clock: RunOptions['clock']): Promise<void> {
  const { random, devices } = simulation;
  for (let stepIndex = 0; stepIndex < STEPS_PER_PHASE; stepIndex += 1) {
    clock.nowMs += random.pickIndex(MAX_STEP_DURATION_MS);
    await runStep(simulation, random.pickItem(devices));
  }
}

async function restoreServer(
  { devices, client, log }: Simulation,
  restoreBackup: RestoreBackup,
): Promise<void> {
  await restoreBackup();
  const entries = await readAllStoredEntries(devices);
  log.unrecoverableNumbers = listLostEdits(log, [
    ...(await readServerRecords(client)),
    ...entries.map(({ record }) => record),
    ...listConflictCopies(entries),
  ]);
}

/** Ends the faults, and syncs until every device has pulled the last change. */
async function drainQueues(simulation: Simulation): Promise<void> {
  const { devices } = simulation;
  simulation.hasFaults = false;
  for (const device of devices) {
    device.isOnline = true;
    await device.relaunchApp();
  }
  for (const device of [...devices, ...devices, ...devices]) await syncDevice(simulation, device);
}

/** Lets the edits sync that the server rejected while their project was deleted. */
async function restoreDeletedProjects(simulation: Simulation): Promise<void> {
  const { devices } = simulation;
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
  createBackup,
  sendRequest,
}: RunOptions): Promise<RunCounts> {
  const random = createRandom(seed);
  const log = createEditLog();
  const photoBytes = new Uint8Array(await createSampleJpeg());
  const devices: Device[] = [];
  const simulation: Simulation = {
    random,
    log,
    photoBytes,
    client: createApiClient(apiUrl, accounts[0]),
    devices,
    syncingDevices: new Set(),
    hasFaults: false,
    killCount: 0,
    evictionCount: 0,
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
  const hasServerRestore = random.pickBoolean(SERVER_RESTORE_PROBABILITY);
  await runPhase(simulation, clock);
  const restoreBackup = await createBackup();
  await runPhase(simulation, clock);
  if (hasServerRestore) await restoreServer(simulation, restoreBackup);
  await runPhase(simulation, clock);

  await drainQueues(simulation);
  await assertDeletionsHideNoWork(simulation);
  await restoreDeletedProjects(simulation);
  await assertDeletionsHideNoWork(simulation);
  const { conflictCount } = await assertInvariants(simulation);
  return {
    editCount: log.acceptedNumbers.length,
    photoCount: log.acceptedMediaIds.length,
    conflictCount,
    killCount: simulation.killCount,
    deletionCount: log.deletions.length,
    evictionCount: simulation.evictionCount,
    serverRestoreCount: Number(hasServerRestore),
  };
}
