import { defineRoute } from '../http/route.js';
import { consumeEmailCode, sendEmailCode } from './email-codes.js';
import { EmailCodeRequestSchema, SessionRequestSchema, SignInSchema } from './schemas.js';
import { endSession } from './sessions.js';
import { consumeSignInRateLimit, signInVerifiedUser } from './sign-in.js';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/email-codes',
    summary: 'Mail a sign-in code',
    access: 'public',
    body: EmailCodeRequestSchema,
    async handle({ context, body, request, now }) {
      await consumeSignInRateLimit(context, request);
      await sendEmailCode(context, body.email, body.locale, now);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sessions',
    summary: 'Exchange a mailed code for a session, creating the account on first use',
    access: 'public',
    body: SessionRequestSchema,
    response: SignInSchema,
    async handle({ context, body, request, now }) {
      await consumeSignInRateLimit(context, request);
      const locale = await consumeEmailCode(context, body.email, body.code, now);
      return signInVerifiedUser(context, { email: body.email, locale, country: body.country ?? null }, now);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/auth/sessions/current',
    summary: 'Sign out',
    access: 'user',
    handle: ({ context, request }) => endSession(context.pool, request),
  }),
];
