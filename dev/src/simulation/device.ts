import type { SignInResponse } from '@levelmark/core';
import {
  createMemberSession,
  type MemberSession,
  type SessionEnvironment,
} from '@levelmark/mobile/services/session/memberSession';
import { openReplica } from '@levelmark/mobile/services/storage/replica';
import type { AxiosAdapter } from 'axios';

import { createMemoryAdapters, type MemoryAdapters } from '../fakes/createMemoryAdapters';

/** One launch of the app. Once it is killed, none of its writes or requests has an effect. */
interface AppProcess {
  session: MemberSession;
  isKilled: () => boolean;
  killAfterWrites: (writeCount: number) => void;
}

export interface Device {
  adapters: MemoryAdapters;
  process: AppProcess;
  isOnline: boolean;
  relaunchApp: () => Promise<void>;
}

type DeviceEnvironment = Omit<SessionEnvironment, 'adapters'> & { httpAdapter: AxiosAdapter };

async function launchApp(
  environment: DeviceEnvironment,
  hardware: MemoryAdapters,
  { token, member, company }: SignInResponse,
): Promise<AppProcess> {
  let remainingWriteCount = Infinity;
  const isKilled = (): boolean => remainingWriteCount < 0;

  function guardEffect<Parameters extends unknown[], Result>(
    effect: (...parameters: Parameters) => Promise<Result>,
    writeCount = 1,
  ): typeof effect {
    return (...parameters) => {
      remainingWriteCount -= writeCount;
      return isKilled()
        ? Promise.reject(new Error('The process was killed'))
        : effect(...parameters);
    };
  }

  const { keyValueStore, fileSystem, crashReporter } = hardware;
  const adapters = {
    ...hardware,
    keyValueStore: {
      ...keyValueStore,
      setItem: guardEffect(keyValueStore.setItem),
      removeItem: guardEffect(keyValueStore.removeItem),
    },
    fileSystem: {
      ...fileSystem,
      importFile: guardEffect(fileSystem.importFile),
      writeFile: guardEffect(fileSystem.writeFile),
      deleteFile: guardEffect(fileSystem.deleteFile),
    },
    crashReporter: {
      ...crashReporter,
      recordError: (error: Error) => {
        if (!isKilled()) crashReporter.recordError(error);
      },
    },
  };
  const replica = await openReplica(adapters, member.id, {
    member,
    companyData: { company, members: [], symbols: [], equipment: [] },
    companyVersion: 0,
  });
  if (!replica) throw new Error('openReplica returned no replica for an initial account');
  const session = createMemberSession(
    { ...environment, adapters, httpAdapter: guardEffect(environment.httpAdapter, 0) },
    token,
    replica,
    (reason) => crashReporter.recordError(new Error(`The session ended: ${reason}`)),
  );
  return {
    session,
    isKilled,
    killAfterWrites: (writeCount) => {
      remainingWriteCount = Math.min(remainingWriteCount, writeCount);
    },
  };
}

export async function createDevice(
  environment: DeviceEnvironment,
  account: SignInResponse,
): Promise<Device> {
  const adapters = createMemoryAdapters();
  const device: Device = {
    adapters,
    process: await launchApp(environment, adapters, account),
    isOnline: true,
    async relaunchApp() {
      device.process.killAfterWrites(0);
      device.process = await launchApp(environment, adapters, account);
    },
  };
  return device;
}
