import type { Request } from 'express';
import type { AppContext } from '../context.js';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit.js';
import { findOrCreateUser, type NewUser } from '../users/registration.js';
import type { SignIn } from './schemas.js';
import { createSession } from './sessions.js';

/** A mobile carrier puts many people behind one address. A sign-in is two or more requests. */
const REQUESTS_PER_IP: RateLimit = { name: 'sign_in_requests_per_ip', maxCount: 600, windowSec: 600 };

export function consumeSignInRateLimit(context: AppContext, request: Request): Promise<void> {
  return consumeRateLimit(context, REQUESTS_PER_IP, request.ip ?? '');
}

/** Opens a session for a verified email address, and creates the account on first use. */
export async function signInVerifiedUser(context: AppContext, newUser: NewUser, now: Date): Promise<SignIn> {
  const { user, isNewUser } = await findOrCreateUser(context, newUser, now);
  return { token: await createSession(context.pool, user.id, now), user, isNewUser };
}
