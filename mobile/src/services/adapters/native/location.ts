import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationProvider } from '../location';

export const nativeLocation: LocationProvider = {
  requestAccess: async () => (await requestForegroundPermissionsAsync()).granted,
  getCoordinates: async () => {
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
