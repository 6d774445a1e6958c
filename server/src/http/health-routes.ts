import { z } from 'zod';
import { executeStatement } from '../database/query.js';
import { defineRoute } from './route.js';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Answer 200 when the database answers',
    access: 'public',
    response: z.object({ isHealthy: z.boolean() }),
    async handle({ context }) {
      await executeStatement(context.pool, 'SELECT');
      return { isHealthy: true };
    },
  }),
];
