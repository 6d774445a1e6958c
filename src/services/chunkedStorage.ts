import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

/** Android cannot read back a row over about 2 MB, and one UTF-16 code unit takes up to 3 bytes. */
const MAX_CHUNK_LENGTH = 500_000;
const CHUNK_SUFFIX = /#chunk:[\w-]+:\d+$/;

/** The row at an entry's key: the value itself, or the keys of the rows that hold its JSON. */
type HeadRow<Value> = Value | { chunkKeys: string[] };

const getEntryKey = (rowKey: string) => rowKey.replace(CHUNK_SUFFIX, '');

async function removeRows(shouldRemove: (rowKey: string) => boolean): Promise<void> {
  const rowKeys = (await AsyncStorage.getAllKeys()).filter(shouldRemove);
  if (rowKeys.length > 0) await AsyncStorage.multiRemove(rowKeys);
}

/** Escapes surrogates first: half of a pair does not survive the native UTF-8 encoding. */
function splitJson(json: string): string[] {
  const text = json.replace(/[\ud800-\udfff]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16)}`);
  return Array.from({ length: Math.ceil(text.length / MAX_CHUNK_LENGTH) }, (_, index) =>
    text.slice(index * MAX_CHUNK_LENGTH, (index + 1) * MAX_CHUNK_LENGTH),
  );
}

/** Stores `value` of any size. The head row changes last, so an interrupted write keeps the previous value. */
export async function writeEntry(key: string, value: object): Promise<void> {
  const json = JSON.stringify(value);
  const chunkKeys: string[] = [];
  if (json.length > MAX_CHUNK_LENGTH) {
    const writeId = randomUUID();
    for (const [index, chunk] of splitJson(json).entries()) {
      const chunkKey = `${key}#chunk:${writeId}:${index}`;
      await AsyncStorage.setItem(chunkKey, chunk);
      chunkKeys.push(chunkKey);
    }
  }
  await AsyncStorage.setItem(key, chunkKeys.length > 0 ? JSON.stringify({ chunkKeys }) : json);
  await removeRows((rowKey) => rowKey !== key && getEntryKey(rowKey) === key && !chunkKeys.includes(rowKey));
}

/** Returns `[key, value]` for every entry whose key starts with `keyPrefix`. */
export async function readEntries<Value extends object>(keyPrefix: string): Promise<[string, Value][]> {
  const rowKeys = (await AsyncStorage.getAllKeys()).filter((rowKey) => rowKey.startsWith(keyPrefix));
  const rows = new Map(await AsyncStorage.multiGet(rowKeys));
  return [...rows].flatMap(([key, json]): [string, Value][] => {
    if (!json || CHUNK_SUFFIX.test(key)) return [];
    const head = JSON.parse(json) as HeadRow<Value>;
    if (!('chunkKeys' in head)) return [[key, head]];
    const chunks = head.chunkKeys.map((chunkKey) => rows.get(chunkKey));
    // An interrupted removal can leave a head row without its chunks.
    return chunks.every(Boolean) ? [[key, JSON.parse(chunks.join('')) as Value]] : [];
  });
}

export function removeEntries(shouldRemove: (key: string) => boolean): Promise<void> {
  return removeRows((rowKey) => shouldRemove(getEntryKey(rowKey)));
}
