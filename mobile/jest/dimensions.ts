import { Dimensions } from 'react-native';

interface WindowSize {
  width: number;
  height: number;
}

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };

/** `screenSize` differs from `windowSize` in split screen. */
export function setWindowSize(windowSize: WindowSize, screenSize = windowSize): void {
  const scales = { scale: 2, fontScale: 1 };
  Dimensions.set({ window: { ...windowSize, ...scales }, screen: { ...screenSize, ...scales } });
}
