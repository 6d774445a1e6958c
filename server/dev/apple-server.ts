import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import type { Clock } from '../src/time.js';

const ISSUER = 'https://appleid.apple.com';
const BUNDLE_ID = 'com.perkade.test';
const TEAM_ID = 'TEAM123456';

/** A loopback stand-in for Apple's key, token and revocation endpoints. It checks the client secret. */
export async function startAppleServer(clock: Clock) {
  const identityKeys = await generateKeyPair('RS256');
  const clientKeys = await generateKeyPair('ES256', { extractable: true });
  const publicKey = { ...(await exportJWK(identityKeys.publicKey)), kid: 'identity', alg: 'RS256' };
  const revokedTokens: string[] = [];

  const app = express();
  app.get('/auth/keys', (_request, response) => void response.json({ keys: [publicKey] }));
  app.use(express.urlencoded(), async (request, _response, next) => {
    const expectedClaims = { issuer: TEAM_ID, subject: BUNDLE_ID, audience: ISSUER };
    await jwtVerify(request.body.client_secret, clientKeys.publicKey, {
      ...expectedClaims,
      currentDate: clock.getNow(),
    });
    next();
  });
  app.post('/auth/token', ({ body }, response) => {
    if (body.code === 'expired') response.status(400).json({ error: 'invalid_grant' });
    else response.json({ refresh_token: `refresh-${body.code}` });
  });
  app.post('/auth/revoke', ({ body }, response) => {
    revokedTokens.push(body.token);
    response.end();
  });
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  /** The body that the app sends after Apple's sheet, with `claims` replacing valid ones. */
  async function createCredential(claims = {}, signingKey = identityKeys.privateKey) {
    const nonce = randomUUID();
    const issuedAt = Math.floor(clock.getNow().getTime() / 1000);
    const identityToken = await new SignJWT({
      iss: ISSUER,
      aud: BUNDLE_ID,
      sub: randomUUID(),
      iat: issuedAt,
      exp: issuedAt + 600,
      email: `${randomUUID()}@privaterelay.example`,
      email_verified: 'true',
      nonce: createHash('sha256').update(nonce).digest('hex'),
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: 'identity' })
      .sign(signingKey);
    return { identityToken, nonce, authorizationCode: randomUUID() };
  }

  const settings = {
    APPLE_AUTH_URL: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    IOS_BUNDLE_ID: BUNDLE_ID,
    APPLE_TEAM_ID: TEAM_ID,
    APPLE_KEY_ID: 'KEY1234567',
    APPLE_PRIVATE_KEY: (await exportPKCS8(clientKeys.privateKey)).replaceAll('\n', '\\n'),
  };
  return { settings, revokedTokens, createCredential, stop: () => httpServer.close().closeAllConnections() };
}
