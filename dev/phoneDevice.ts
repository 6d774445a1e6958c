import { nativeDevice } from '../src/device/native';
import type { Device } from '../src/device/types';
import { fakeCardTokenizer } from '../test/support/fakeCardTokenizer';
import { scriptedPush } from './scriptedPush';

/** The real adapters, with fakes in place of those that need a vendor. */
export const phoneDevice: Device = {
  ...nativeDevice,
  push: scriptedPush,
  cardTokenizer: fakeCardTokenizer,
};
