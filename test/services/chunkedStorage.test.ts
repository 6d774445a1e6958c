import AsyncStorage from '@react-native-async-storage/async-storage';
import { readEntries, removeEntries, writeEntry } from '../../src/services/chunkedStorage';

const KEY = 'entry:wallet';
const LARGE_VALUE = { text: '咖啡🎁'.repeat(400_000) };

test('a value over 2 MB is restored from rows under 2 MB', async () => {
  await writeEntry(KEY, LARGE_VALUE);

  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Math.max(...rows.map(([, json]) => Buffer.byteLength(json ?? '')))).toBeLessThan(2_000_000);
  expect(await readEntries('entry:')).toEqual([[KEY, LARGE_VALUE]]);
});

test('an interrupted write keeps the previous value', async () => {
  await writeEntry(KEY, LARGE_VALUE);
  const setItem = jest.mocked(AsyncStorage.setItem);
  setItem.mockImplementationOnce((key, json) => AsyncStorage.multiSet([[key, json]]));
  setItem.mockRejectedValueOnce(new Error('The disk is full.'));

  await expect(writeEntry(KEY, { text: 'x'.repeat(2_000_000) })).rejects.toThrow('The disk is full.');

  expect(await readEntries('entry:')).toEqual([[KEY, LARGE_VALUE]]);
});

test('a smaller value leaves no chunk behind', async () => {
  await writeEntry(KEY, LARGE_VALUE);
  await writeEntry(KEY, { text: 'tea' });

  expect(await AsyncStorage.getAllKeys()).toEqual([KEY]);
});

test('removing an entry removes its chunks', async () => {
  await writeEntry(KEY, LARGE_VALUE);
  await removeEntries((key) => key === KEY);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
