import type { LocationAdapter, Position } from '../../src/device/types';
import { DEMO_POSITION } from '../demoPosition';
import { createBrowserPermission } from './permissions';

/** Reports the demo city, or the position in localStorage's `dev:position`. */
export const location: LocationAdapter = {
  ...createBrowserPermission('location'),
  getPosition: async () => {
    const json = localStorage.getItem('dev:position');
    return json ? (JSON.parse(json) as Position) : DEMO_POSITION;
  },
};
