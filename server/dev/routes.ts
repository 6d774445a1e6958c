import express, { type Router } from 'express';
import { z } from 'zod';
import { signInVerifiedUser } from '../src/auth/sign-in.js';
import type { AppContext } from '../src/context.js';
import { executeStatement } from '../src/database/query.js';
import { EmailSchema, LocaleSchema } from '../src/http/schemas.js';
import type { Inbox } from './inbox.js';
import { DEMO_ACCOUNTS } from './seed/accounts.js';

const SessionRequestSchema = z.object({
  email: EmailSchema,
  locale: LocaleSchema.default('en'),
  country: z.string().nullable().default(null),
});

/** Routes for demo logins and end-to-end tests. They bypass authentication and exist only in development. */
export function createDevelopmentRouter(context: AppContext, inbox: Inbox): Router {
  const router = express.Router().use(express.json());
  router.get('/demo-accounts', (_request, response) => {
    response.json(Object.entries(DEMO_ACCOUNTS).map(([role, email]) => ({ role, email })));
  });
  router.post('/sessions', async (request, response) => {
    response.json(
      await signInVerifiedUser(context, SessionRequestSchema.parse(request.body), context.clock.getNow()),
    );
  });
  router.get('/inbox', (request, response) => {
    response.json(inbox.listMails(EmailSchema.parse(request.query.email)));
  });
  router.post('/coupons/:couponId/expire', async (request, response) => {
    await executeStatement(
      context.pool,
      "UPDATE coupons SET expires_at = now() - interval '1 minute' WHERE id = $1",
      [request.params.couponId],
    );
    response.status(204).end();
  });
  router.post('/brands/:brandId/backdate-charges', async (request, response) => {
    await executeStatement(
      context.pool,
      "UPDATE charges SET created_at = created_at - $2 * interval '24 hours' WHERE brand_id = $1",
      [request.params.brandId, request.body.dayCount],
    );
    response.status(204).end();
  });
  return router;
}
