import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { findOptionalChromiumPath } from '../prerequisites';
import type { TestStorage } from './testStorage';

const MAIN_PATH = fileURLToPath(import.meta.resolve('@levelmark/server/main'));

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Sends `signal`, and resolves with the exit code. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

export function getServerEnvironment({
  databaseUrl,
  mediaDirectory,
}: TestStorage): NodeJS.ProcessEnv {
  return {
    ...process.env,
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    PUBLIC_URL: 'http://127.0.0.1',
    HOST: '127.0.0.1',
    PORT: '0',
    SMTP_URL: '',
    LOG_LEVEL: 'info',
    CHROMIUM_PATH: findOptionalChromiumPath(),
  };
}

/** Starts the production entry point in a process of its own, on a free port. */
export async function startServerProcess(storage: TestStorage): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN_PATH], {
    env: getServerEnvironment(storage),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.once('exit', (code) => reject(new Error(`The server exited with code ${String(code)}`)));
    createInterface(child.stdout).on('line', (line) => {
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
  });
  return {
    url,
    child,
    async stop(signal) {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
