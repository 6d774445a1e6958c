import type { PermissionStatus } from '../types';

/** Maps the permission response that every Expo module returns. */
export function getPermissionStatus(response: {
  status: string;
  granted: boolean;
  canAskAgain: boolean;
}): PermissionStatus {
  if (response.granted) return 'granted';
  if (!response.canAskAgain) return 'blocked';
  return response.status === 'undetermined' ? 'undetermined' : 'denied';
}
