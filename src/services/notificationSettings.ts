import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../context/DeviceContext';
import { usePermission, type Permission } from '../hooks/usePermission';
import { getStoredValue, setStoredValue } from './storage';

// Both values are in the query cache because the screens that change them and the background work share them.
const settingsKey = ['notificationSettings'] as const;
const permissionKey = ['notificationPermission'] as const;

const STORAGE_KEY = 'account:notificationSettings';
const DEFAULT_SETTINGS = { reminders: true, gifts: true, redemptions: true };

export type NotificationSettings = typeof DEFAULT_SETTINGS;

function readSettings(): NotificationSettings {
  return getStoredValue<NotificationSettings>(STORAGE_KEY) ?? DEFAULT_SETTINGS;
}

/** The switches of this account on this phone. */
export function useNotificationSettings() {
  const queryClient = useQueryClient();
  const { data: settings } = useQuery({
    queryKey: settingsKey,
    queryFn: readSettings,
    initialData: readSettings,
  });

  function setSetting(name: keyof NotificationSettings, isEnabled: boolean): void {
    const nextSettings = { ...readSettings(), [name]: isEnabled };
    void setStoredValue(STORAGE_KEY, nextSettings);
    queryClient.setQueryData(settingsKey, nextSettings);
  }

  return { settings, setSetting };
}

export function useNotificationPermission(): Permission {
  const { notifications } = useDevice();
  const { request } = usePermission(notifications);
  const { data: status, refetch } = useQuery({
    queryKey: permissionKey,
    queryFn: notifications.getPermission,
    staleTime: 0,
  });
  return { status, request: () => request().finally(refetch) };
}
