import type { ScannedPlan } from '@levelmark/core';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useAdapters } from '../../../services/adapters/AdaptersContext';
import {
  getScanErrorCode,
  type ScanErrorCode,
  type ScanEvent,
} from '../../../services/adapters/depthScanner';
import { reportError } from '../../../services/reportError';

export type CaptureState =
  | { status: 'capturing'; wallCount: number; instruction?: string }
  | { status: 'processing' | 'betweenRooms' };

type ScanState =
  | CaptureState
  | { status: 'idle' }
  | { status: 'cameraDenied' }
  | { status: 'failed'; code: ScanErrorCode }
  | { status: 'review'; scannedPlan: ScannedPlan };

export interface ScanSession {
  state: ScanState;
  finishedRoomCount: number;
  startRoom: () => void;
  finishRoom: () => void;
  /** Ends the room being captured, if any, and merges the finished rooms. */
  finishScan: () => void;
  resetScan: () => void;
}

function applyScanEvent(state: ScanState, event: ScanEvent): ScanState {
  if (state.status !== 'capturing') return state;
  switch (event.type) {
    case 'progress':
      return { ...state, wallCount: event.wallCount };
    case 'instruction':
      return { ...state, instruction: event.instruction };
    case 'error':
      return { status: 'failed', code: event.code };
  }
}

/** Drives the depth scanner, keeps the screen on, and discards the scan on unmount. */
export function useScanSession(): ScanSession {
  const { cameraPermission, crashReporter, depthScanner, haptics, wakeLock } = useAdapters();
  const [state, setState] = useState<ScanState>({ status: 'idle' });
  const [finishedRoomCount, setFinishedRoomCount] = useState(0);

  const handleError = useLatestCallback((error: unknown) => {
    const code = getScanErrorCode(error);
    if (code === 'internalError') reportError(crashReporter, 'scanRoom', error);
    setState({ status: 'failed', code });
  });

  useEffect(() => wakeLock.acquireLock(), [wakeLock]);
  useEffect(() => {
    const unsubscribe = depthScanner.subscribe((event) =>
      setState((current) => applyScanEvent(current, event)),
    );
    return () => {
      unsubscribe();
      depthScanner.cancel().catch(handleError);
    };
  }, [depthScanner, handleError]);

  const startRoom = async (): Promise<void> => {
    if (!(await cameraPermission.requestAccess())) {
      setState({ status: 'cameraDenied' });
      return;
    }
    setState({ status: 'capturing', wallCount: 0 });
    await depthScanner.start();
  };

  const keepCapturedRoom = async (): Promise<void> => {
    await depthScanner.finishRoom();
    setFinishedRoomCount((count) => count + 1);
    haptics.signalSuccess();
  };

  const finishRoom = async (): Promise<void> => {
    setState({ status: 'processing' });
    await keepCapturedRoom();
    setState({ status: 'betweenRooms' });
  };

  const finishScan = async (): Promise<void> => {
    setState({ status: 'processing' });
    if (state.status === 'capturing') await keepCapturedRoom();
    setState({ status: 'review', scannedPlan: await depthScanner.finish() });
  };

  const resetScan = async (): Promise<void> => {
    await depthScanner.cancel();
    setFinishedRoomCount(0);
    setState({ status: 'idle' });
  };

  return {
    state,
    finishedRoomCount,
    startRoom: () => void startRoom().catch(handleError),
    finishRoom: () => void finishRoom().catch(handleError),
    finishScan: () => void finishScan().catch(handleError),
    resetScan: () => void resetScan().catch(handleError),
  };
}
