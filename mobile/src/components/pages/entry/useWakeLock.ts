import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAdapters } from '../../../services/adapters/AdaptersContext';

/** Keeps the screen on while the calling component is mounted on the focused screen. */
export function useWakeLock(): void {
  const { wakeLock } = useAdapters();
  useFocusEffect(useCallback(() => wakeLock.acquireLock(), [wakeLock]));
}
