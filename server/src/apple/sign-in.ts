import type { SignIn } from '../auth/schemas.js';
import { signInVerifiedUser } from '../auth/sign-in.js';
import type { AppContext } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { updateProfile } from '../users/queries.js';
import { exchangeAuthorizationCode } from './grants.js';
import { consumeIdentityToken } from './identity-token.js';
import { findLinkedEmail, upsertIdentity } from './queries.js';
import type { AppleSessionRequest } from './schemas.js';

/** Finds the account by Apple's subject, else by the verified email address, else creates it. */
export async function signInWithApple(
  context: AppContext,
  request: AppleSessionRequest,
  now: Date,
): Promise<SignIn> {
  const { pool, logger } = context;
  const { displayName, locale, country = null } = request;
  const identity = await consumeIdentityToken(context, request.identityToken, request.nonce, now);
  const email = (await findLinkedEmail(pool, identity.subject)) ?? identity.email;
  if (!email) throw new ApiError('apple_token_invalid', 'identityToken has no verified email address.');

  const signIn = await signInVerifiedUser(context, { email, locale, country }, now);
  // The identity is already proven, so a failed exchange does not fail the sign-in. The next one repeats it.
  const encryptedRefreshToken = await exchangeAuthorizationCode(context, request.authorizationCode).catch(
    (error: unknown) => {
      logger.warn({ err: error }, 'Exchanging the Apple authorization code failed');
      return null;
    },
  );
  await upsertIdentity(pool, identity.subject, signIn.user.id, encryptedRefreshToken);

  if (!signIn.isNewUser || !displayName) return signIn;
  return { ...signIn, user: await updateProfile(pool, signIn.user.id, { displayName }) };
}
