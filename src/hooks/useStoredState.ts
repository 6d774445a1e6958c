import { useCallback, useState } from 'react';
import { getStoredValue, setStoredValue, type StorageKey } from '../services/storage';

/** `useState` that survives a restart. Mount it once per `key`; share the value through a context. */
export function useStoredState<Value>(key: StorageKey, defaultValue: Value): [Value, (value: Value) => void] {
  const [value, setValue] = useState(() => getStoredValue<Value>(key) ?? defaultValue);
  const storeValue = useCallback(
    (nextValue: Value) => {
      setValue(nextValue);
      void setStoredValue(key, nextValue);
    },
    [key],
  );
  return [value, storeValue];
}
