import { execFileSync } from 'node:child_process';

/** Runs the Expo command line on the app, without network access. */
export function runExpo(commandArguments: string[], variables: Record<string, string>): void {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...variables };
  execFileSync('expo', commandArguments, { cwd: 'mobile', env, stdio: 'inherit' });
}
