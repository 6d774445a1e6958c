import type { PermissionAdapter, PermissionStatus } from '../../src/device/types';

/** A permission that is granted on request, unless localStorage's `dev:permission:<name>` holds a refusal. */
export function createBrowserPermission(name: string): PermissionAdapter {
  const key = `dev:permission:${name}`;
  const getPermission = async () => (localStorage.getItem(key) ?? 'undetermined') as PermissionStatus;
  return {
    getPermission,
    requestPermission: async () => {
      if ((await getPermission()) === 'undetermined') localStorage.setItem(key, 'granted');
      return getPermission();
    },
  };
}
