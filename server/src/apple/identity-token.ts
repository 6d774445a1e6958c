import { createHash } from 'node:crypto';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import type { AppContext } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit.js';
import { IdentityClaimsSchema } from './schemas.js';

export const APPLE_ISSUER = 'https://appleid.apple.com';

const MAX_TOKEN_AGE_SEC = 600;
const CLOCK_TOLERANCE_SEC = 30;
/** A limit of one makes a token single-use across processes. The window outlasts the token. */
const USES_PER_NONCE: RateLimit = {
  name: 'apple_nonce_uses',
  maxCount: 1,
  windowSec: 2 * MAX_TOKEN_AGE_SEC,
  errorCode: 'apple_token_invalid',
};

/** jose caches the keys inside each key set, and refetches them when a token names an unknown key. */
const keySetsByUrl = new Map<string, JWTVerifyGetKey>();

function createKeyResolver(appleUrl: string): JWTVerifyGetKey {
  const keySet = keySetsByUrl.get(appleUrl) ?? createRemoteJWKSet(new URL(`${appleUrl}/auth/keys`));
  keySetsByUrl.set(appleUrl, keySet);
  return async (header, token) => {
    try {
      return await keySet(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys)
        throw error;
      throw new ApiError('apple_unavailable', "Fetching Apple's public keys failed.");
    }
  };
}

/** Checks signature, issuer, audience, expiry and nonce, and uses the token up. `email` is null unless verified. */
export async function consumeIdentityToken(
  context: AppContext,
  identityToken: string,
  nonce: string,
  now: Date,
) {
  const { IOS_BUNDLE_ID: audience, APPLE_AUTH_URL: appleUrl } = context.config;
  if (!audience) throw new ApiError('apple_unavailable', 'IOS_BUNDLE_ID is not configured.');

  const { payload } = await jwtVerify(identityToken, createKeyResolver(appleUrl), {
    algorithms: ['RS256'],
    issuer: APPLE_ISSUER,
    audience,
    requiredClaims: ['exp'],
    maxTokenAge: MAX_TOKEN_AGE_SEC,
    clockTolerance: CLOCK_TOLERANCE_SEC,
    currentDate: now,
  }).catch((error: unknown) => {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw new ApiError('apple_token_invalid', `identityToken failed verification with ${error.code}.`);
  });

  const claims = IdentityClaimsSchema.safeParse(payload).data;
  if (claims?.nonce !== createHash('sha256').update(nonce).digest('hex')) {
    throw new ApiError(
      'apple_token_invalid',
      'identityToken lacks a claim or does not carry the digest of nonce.',
    );
  }
  await consumeRateLimit(context, USES_PER_NONCE, nonce);
  return { subject: claims.sub, email: (claims.email_verified && claims.email) || null };
}
