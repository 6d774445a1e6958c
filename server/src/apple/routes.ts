import { SignInSchema } from '../auth/schemas.js';
import { consumeSignInRateLimit } from '../auth/sign-in.js';
import { defineRoute } from '../http/route.js';
import { AppleSessionRequestSchema } from './schemas.js';
import { signInWithApple } from './sign-in.js';

export const appleRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/apple-sessions',
    summary: 'Exchange an Apple identity token for a session, creating the account on first use',
    access: 'public',
    body: AppleSessionRequestSchema,
    response: SignInSchema,
    async handle({ context, body, request, now }) {
      await consumeSignInRateLimit(context, request);
      return signInWithApple(context, body, now);
    },
  }),
];
