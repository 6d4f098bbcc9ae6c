import { compact } from 'es-toolkit';
import Constants from 'expo-constants';
import { modelName, osName, osVersion } from 'expo-device';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createId } from '../../createId';
import type { DeviceInfo, Haptics, WakeLock } from '../device';

export const nativeHaptics: Haptics = {
  signalSnap: () => void selectionAsync(),
  signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  signalError: () => void notificationAsync(NotificationFeedbackType.Error),
};

export const nativeWakeLock: WakeLock = {
  acquireLock: () => {
    const tag = createId();
    const activation = activateKeepAwakeAsync(tag);
    return () => void activation.then(() => deactivateKeepAwake(tag));
  },
};

export const nativeDeviceInfo: DeviceInfo = {
  appVersion: Constants.expoConfig?.version ?? '',
  description: compact([modelName, osName, osVersion]).join(' '),
};
