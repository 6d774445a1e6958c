import { nativeDevice } from '../src/device/native';
import type { Device } from '../src/device/types';

/** The real adapters, with fakes in place of those that need a vendor. */
export const phoneDevice: Device = {
  ...nativeDevice,
};
