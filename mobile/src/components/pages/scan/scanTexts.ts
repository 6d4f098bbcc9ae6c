import type { ScanErrorCode } from '../../../services/adapters/depthScanner';

const INSTRUCTION_TEXTS = new Map([
  ['moveCloseToWall', 'Move closer to the wall'],
  ['moveAwayFromWall', 'Step back from the wall'],
  ['slowDown', 'Slow down'],
  ['turnOnLight', 'Turn on more light'],
  ['lowTexture', 'Aim at a corner or the edge of the floor'],
]);

export function getInstructionText(instruction: string | undefined): string {
  return INSTRUCTION_TEXTS.get(instruction ?? '') ?? 'Walk the room and aim at each wall';
}

export const SCAN_ERROR_TEXTS: Record<ScanErrorCode, { title: string; message: string }> = {
  deviceNotSupported: {
    title: 'This device can’t scan',
    message: 'Scanning needs a LiDAR sensor and iOS 17 or later.',
  },
  deviceTooHot: {
    title: 'The device is too hot',
    message: 'Let it cool in the shade for a few minutes, then scan this room again.',
  },
  exceedSceneSizeLimit: {
    title: 'The scan is too large',
    message: 'Scan one room at a time, and tap Next room at each doorway.',
  },
  insufficientInput: {
    title: 'Not enough was captured',
    message: 'Aim at every wall of the room, from floor to ceiling, before you finish.',
  },
  internalError: {
    title: 'The scan stopped',
    message: 'The scanner ran into a problem. Scan this room again.',
  },
  invalidARConfiguration: {
    title: 'The camera couldn’t start',
    message: 'Close other apps that use the camera, then try again.',
  },
  invalidInput: {
    title: 'The scan couldn’t be read',
    message: 'Scan the room again, moving slowly. Mirrors and glass can confuse the sensor.',
  },
  invalidRoomLocation: {
    title: 'The rooms don’t line up',
    message: 'Start over, and keep the camera up as you walk from one room to the next.',
  },
  worldTrackingFailure: {
    title: 'The scanner lost its position',
    message: 'Turn on the lights, go back to where this room’s scan began, and move slowly.',
  },
};
