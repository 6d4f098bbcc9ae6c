import type { ScannedPlan } from '@levelmark/core';
import type { ComponentType } from 'react';
import { z } from 'zod';

import type { Unsubscribe } from './monitors';

const SCAN_ERROR_CODES = [
  'deviceNotSupported',
  'deviceTooHot',
  'exceedSceneSizeLimit',
  'insufficientInput',
  'internalError',
  'invalidARConfiguration',
  'invalidInput',
  'invalidRoomLocation',
  'worldTrackingFailure',
] as const;
export type ScanErrorCode = (typeof SCAN_ERROR_CODES)[number];

const scanErrorSchema = z.object({ code: z.enum(SCAN_ERROR_CODES) });

export type ScanEvent =
  | { type: 'progress'; wallCount: number }
  /** `instruction` is a case of RoomPlan's `RoomCaptureSession.Instruction`. */
  | { type: 'instruction'; instruction: string }
  /** The capture of the current room has ended. Finished rooms are kept. */
  | { type: 'error'; code: ScanErrorCode };

/** A method that fails rejects with an error whose `code` is a `ScanErrorCode`. */
export interface DepthScanner {
  isSupported: () => boolean;
  /** Starts to capture the first or the next room. */
  start: () => Promise<void>;
  /** Ends the capture of the current room and keeps it. */
  finishRoom: () => Promise<void>;
  /** Merges the finished rooms. They are kept until `cancel`, so that more can be added. */
  finish: () => Promise<ScannedPlan>;
  /** Discards all rooms and releases the camera. */
  cancel: () => Promise<void>;
  subscribe: (listener: (event: ScanEvent) => void) => Unsubscribe;
  /** Fills its parent with the live capture. */
  CaptureView: ComponentType;
}

export function getScanErrorCode(error: unknown): ScanErrorCode {
  return scanErrorSchema.safeParse(error).data?.code ?? 'internalError';
}
