import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

// A phone on its side has no room for a canvas and a keypad.
const LANDSCAPE_MIN_HEIGHT = 600;

function subscribeToDimensions(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

// The screen decides, not the window: a tablet's window is as narrow as a phone in split screen.
function getAllowedOrientation(): 'portrait_up' | 'default' {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) < LANDSCAPE_MIN_HEIGHT ? 'portrait_up' : 'default';
}

/** Returns the navigator's `orientation` option. It changes when a foldable opens or closes. */
export function useAllowedOrientation(): 'portrait_up' | 'default' {
  return useSyncExternalStore(subscribeToDimensions, getAllowedOrientation);
}
