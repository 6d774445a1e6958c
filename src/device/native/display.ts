import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { createTaskQueue } from '../../utils/taskQueue';
import type { DisplayAdapter } from '../types';

const KEEP_AWAKE_TAG = 'coupon';

// Out of order, a second `maximize` would record full brightness as the value to restore.
const enqueueTask = createTaskQueue();
let previousBrightness: number | null = null;

export const display: DisplayAdapter = {
  maximizeBrightness: () =>
    enqueueTask(async () => {
      previousBrightness ??= await Brightness.getBrightnessAsync();
      await Promise.all([Brightness.setBrightnessAsync(1), activateKeepAwakeAsync(KEEP_AWAKE_TAG)]);
    }),
  restoreBrightness: () =>
    enqueueTask(async () => {
      if (previousBrightness === null) return;
      // Android overrides the brightness of the app's window; iOS changes the system's own value.
      if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
      else await Brightness.setBrightnessAsync(previousBrightness);
      previousBrightness = null;
      await deactivateKeepAwake(KEEP_AWAKE_TAG);
    }),
};
