import * as Location from 'expo-location';
import type { LocationAdapter } from '../types';
import { getPermissionStatus } from './permissions';

const MAX_FIX_AGE_MS = 2 * 60_000;
const FIX_TIMEOUT_MS = 8000;

/** `getCurrentPositionAsync` has no timeout and can wait indefinitely indoors. */
function requestFix(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No location fix within ${FIX_TIMEOUT_MS} ms.`)),
      FIX_TIMEOUT_MS,
    );
    // Android's settings dialog would reappear on every return to the foreground.
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const location: LocationAdapter = {
  getPermission: async () => getPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => getPermissionStatus(await Location.requestForegroundPermissionsAsync()),
  getPosition: async () => {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS })) ?? (await requestFix());
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
