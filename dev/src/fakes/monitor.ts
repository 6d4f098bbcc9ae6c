import type { NetworkMonitor } from '@levelmark/mobile/services/adapters/monitors';

export interface FakeMonitor extends NetworkMonitor {
  setState: (state: boolean) => void;
}

/** A network or foreground monitor whose state starts as true. */
export function createFakeMonitor(): FakeMonitor {
  const listeners = new Set<(state: boolean) => void>();
  let currentState = true;
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      listener(currentState);
      return () => listeners.delete(listener);
    },
    setState: (state) => {
      currentState = state;
      for (const listener of listeners) listener(state);
    },
  };
}
