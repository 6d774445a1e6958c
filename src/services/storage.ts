import AsyncStorage from '@react-native-async-storage/async-storage';

/** A `device:` value outlives the session. An `account:` value is removed on sign-out. */
export type StorageKey = `device:${string}` | `account:${string}`;

const storedValues = new Map<string, unknown>();

/** Reads every value into memory before the first screen, so that reads are synchronous and nothing flickers. */
export async function loadStoredValues(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => /^(device|account):/.test(key));
  const rows = await AsyncStorage.multiGet(keys);
  storedValues.clear();
  for (const [key, json] of rows) if (json) storedValues.set(key, JSON.parse(json));
}

export function getStoredValue<Value>(key: StorageKey): Value | undefined {
  return storedValues.get(key) as Value | undefined;
}

/** The value is readable at once; the promise resolves when it is on disk. */
export async function setStoredValue(key: StorageKey, value: unknown): Promise<void> {
  storedValues.set(key, value);
  await AsyncStorage.setItem(key, JSON.stringify(value));
}

export async function clearAccountValues(): Promise<void> {
  const keys = [...storedValues.keys()].filter((key) => key.startsWith('account:'));
  for (const key of keys) storedValues.delete(key);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
