import { delay } from 'es-toolkit';

// Several times the duration of an Argon2id hash.
const MINIMUM_DURATION_MS = 200;

/** Delays the outcome of `operation`, so that its duration does not reveal how many accounts it found. */
export function withMinimumDuration<Result>(operation: () => Promise<Result>): Promise<Result> {
  const timer = delay(MINIMUM_DURATION_MS);
  return operation().finally(() => timer);
}
