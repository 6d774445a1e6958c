import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootRoutes } from './types';

/** Navigation from outside a screen, such as a tap on a notification. Check `isReady()` first. */
export const navigationRef = createNavigationContainerRef<RootRoutes>();
