import { hash, randomBytes } from 'node:crypto';
import type { Request } from 'express';
import type { Database } from '../database/query.js';
import { ApiError } from '../http/api-error.js';
import { DAY_MS, HOUR_MS } from '../time.js';
import {
  deleteSession,
  findSession,
  insertSession,
  updateSessionLastUse,
  type SessionRow,
} from './queries.js';

export const SESSION_LIFETIME_MS = 180 * DAY_MS;
/** The last use is written at most this often, so that most requests only read. */
const LAST_USE_RESOLUTION_MS = HOUR_MS;

export type SessionUser = Omit<SessionRow, 'lastUsedAt'>;

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

function readTokenHash(request: Request): Buffer {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new ApiError('unauthenticated', 'The Authorization header holds no bearer token.');
  return hashToken(token);
}

/** Returns the token, of which only a hash is stored. */
export async function createSession(database: Database, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(database, hashToken(token), userId, now);
  return token;
}

export async function authenticateRequest(
  database: Database,
  request: Request,
  now: Date,
): Promise<SessionUser> {
  const tokenHash = readTokenHash(request);
  const session = await findSession(database, tokenHash);
  const idleMs = session ? now.getTime() - session.lastUsedAt.getTime() : Infinity;
  if (!session || idleMs > SESSION_LIFETIME_MS) {
    throw new ApiError('unauthenticated', 'The bearer token is unknown or has expired.');
  }
  if (idleMs > LAST_USE_RESOLUTION_MS) await updateSessionLastUse(database, tokenHash, now);
  return session;
}

export function endSession(database: Database, request: Request): Promise<void> {
  return deleteSession(database, readTokenHash(request));
}
