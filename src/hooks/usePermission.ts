import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../context/DeviceContext';
import type { PermissionAdapter, PermissionStatus } from '../device/types';

export interface Permission {
  /** Undefined until the first check returns. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt, or opens Settings when the system no longer shows it. */
  request: () => Promise<PermissionStatus>;
}

/** Tracks the permission of `adapter`, and checks again when the user returns from Settings. */
export function usePermission(adapter: PermissionAdapter): Permission {
  const { openSettings } = useDevice();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    void adapter.getPermission().then(setStatus);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void adapter.getPermission().then(setStatus);
    });
    return () => subscription.remove();
  }, [adapter]);

  const request = useCallback(async () => {
    if (status === 'blocked') {
      await openSettings();
      return status;
    }
    const nextStatus = await adapter.requestPermission();
    setStatus(nextStatus);
    return nextStatus;
  }, [adapter, openSettings, status]);

  return { status, request };
}
