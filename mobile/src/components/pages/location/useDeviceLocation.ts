import type { Coordinates } from '@levelmark/core';
import { TimeoutError, withTimeout } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useAdapters } from '../../../services/adapters/AdaptersContext';
import type { LocationProvider } from '../../../services/adapters/location';

const LOCATION_TIMEOUT_MS = 20_000;

export type LocationFailure = 'denied' | 'timeout' | 'unavailable';

interface DeviceLocation {
  status: 'idle' | 'locating' | LocationFailure;
  requestLocation: () => Promise<void>;
  /** Clears a failure, and discards the result of a request in progress. */
  resetRequest: () => void;
}

async function readLocation(location: LocationProvider): Promise<Coordinates | LocationFailure> {
  try {
    if (!(await location.requestAccess())) return 'denied';
    return await withTimeout(location.getCoordinates, LOCATION_TIMEOUT_MS);
  } catch (error) {
    return error instanceof TimeoutError ? 'timeout' : 'unavailable';
  }
}

export function useDeviceLocation(onLocate: (coordinates: Coordinates) => void): DeviceLocation {
  const { location } = useAdapters();
  const [status, setStatus] = useState<DeviceLocation['status']>('idle');
  const controllerRef = useRef<AbortController>(null);
  const handleLocate = useLatestCallback(onLocate);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const requestLocation = async (): Promise<void> => {
    const controller = new AbortController();
    controllerRef.current = controller;
    setStatus('locating');
    const result = await readLocation(location);
    if (controller.signal.aborted) return;
    if (typeof result === 'string') {
      setStatus(result);
      return;
    }
    setStatus('idle');
    handleLocate(result);
  };

  const resetRequest = (): void => {
    controllerRef.current?.abort();
    setStatus('idle');
  };

  return { status, requestLocation, resetRequest };
}
