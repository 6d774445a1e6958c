import { compactDecrypt, CompactEncrypt, importPKCS8, SignJWT } from 'jose';
import { hashWithSecret } from '../auth/hashing.js';
import type { Config } from '../config.js';
import type { AppContext } from '../context.js';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../time.js';
import { APPLE_ISSUER } from './identity-token.js';
import { TokenResponseSchema } from './schemas.js';

const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;

function getEncryptionKey(config: Config): Buffer {
  return hashWithSecret(config.APP_SECRET, 'apple-refresh-token', 'key');
}

/** Posts `fields` with a freshly signed client secret. Returns null when Apple's key is not configured. */
async function postToApple(
  { config, clock }: AppContext,
  path: string,
  fields: Record<string, string>,
): Promise<Response | null> {
  const {
    IOS_BUNDLE_ID: clientId,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY: privateKey,
  } = config;
  if (!clientId || !teamId || !keyId || !privateKey) return null;

  const now = clock.getNow();
  const clientSecret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(clientId)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt(now)
    .setExpirationTime(addMilliseconds(now, 5 * MINUTE_MS))
    // A one-line setting holds the line breaks of the PEM file as \n.
    .sign(await importPKCS8(privateKey.replaceAll('\\n', '\n'), 'ES256'));

  const response = await fetch(config.APPLE_AUTH_URL + path, {
    method: 'POST',
    body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`Apple's ${path} answered with status ${response.status}.`);
  return response;
}

/** Returns the grant's refresh token, encrypted for storage, or null when Apple's key is not configured. */
export async function exchangeAuthorizationCode(context: AppContext, code: string): Promise<string | null> {
  const response = await postToApple(context, '/auth/token', { grant_type: 'authorization_code', code });
  if (!response) return null;
  const { refresh_token: refreshToken } = TokenResponseSchema.parse(await response.json());
  return new CompactEncrypt(Buffer.from(refreshToken))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(getEncryptionKey(context.config));
}

export async function revokeGrant(context: AppContext, encryptedRefreshToken: string): Promise<void> {
  const { plaintext } = await compactDecrypt(encryptedRefreshToken, getEncryptionKey(context.config));
  await postToApple(context, '/auth/revoke', {
    token: Buffer.from(plaintext).toString(),
    token_type_hint: 'refresh_token',
  });
}
