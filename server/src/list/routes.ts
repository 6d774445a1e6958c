import type { Route } from '../http/route.js';

export const listRoutes: Route[] = [];
