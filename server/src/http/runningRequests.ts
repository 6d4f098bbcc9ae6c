import { ApiError } from '@levelmark/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { delay } from 'es-toolkit';

import type { App } from './app';

const DRAIN_TIMEOUT_MS = millisecondsInMinute;
const DRAIN_POLL_INTERVAL_MS = 20;

/**
 * Tracks each request of `app` until it has a response, and returns a function that waits for all.
 * `app.close` waits for connections only, but a handler keeps running after its client disconnects.
 */
export function trackRunningRequests(app: App): () => Promise<void> {
  const requestIds = new Set<string>();
  app.addHook('onRequest', ({ id }, _reply, done) => {
    requestIds.add(id);
    done();
  });
  // The body parser would wait forever for a request that was aborted during an earlier hook.
  app.addHook('preParsing', ({ raw }, _reply, _payload, done) => {
    done(raw.destroyed ? new ApiError('invalid_request', 'This request was canceled.') : null);
  });
  app.addHook('onSend', ({ id }, _reply, _payload, done) => {
    requestIds.delete(id);
    done();
  });

  return async () => {
    const deadlineMs = performance.now() + DRAIN_TIMEOUT_MS;
    while (requestIds.size > 0 && performance.now() < deadlineMs) {
      await delay(DRAIN_POLL_INTERVAL_MS);
    }
    if (requestIds.size > 0) {
      app.log.warn({ requestCount: requestIds.size }, 'Closing with requests still running');
    }
  };
}
