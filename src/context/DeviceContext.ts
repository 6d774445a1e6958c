import type { Device } from '../device/types';
import { createRequiredContext } from './createRequiredContext';

export const [DeviceContext, useDevice] = createRequiredContext<Device>('DeviceContext');
