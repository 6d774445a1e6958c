import Constants from 'expo-constants';
import { Platform } from 'react-native';

const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? '4000';

/** The dev API runs on the machine that served the bundle. End-to-end tests set localStorage's `dev:apiUrl`. */
export function getDevApiUrl(): string {
  if (Platform.OS === 'web')
    return localStorage.getItem('dev:apiUrl') ?? `http://${location.hostname}:${apiPort}`;
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${apiPort}`;
}
