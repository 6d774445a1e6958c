import { hashEmail } from '../auth/hashing.js';
import type { AppContext } from '../context.js';
import type { RandomSource } from '../random.js';
import { findUserByEmail, insertUser } from './queries.js';
import { MAX_DISPLAY_NAME_LENGTH, type User } from './schemas.js';

export type NewUser = Pick<User, 'email' | 'locale' | 'country'>;

const MAX_HANDLE_SUFFIX_LENGTH = 9;

function createHandle(random: RandomSource, localPart: string, suffixLength: number): string {
  const stem = localPart.match(/[a-z]{3,11}/)?.[0] ?? 'player';
  return stem + random.nextInteger(10 ** suffixLength);
}

export async function findOrCreateUser(
  { pool, config, random }: AppContext,
  newUser: NewUser,
  now: Date,
): Promise<{ user: User; isNewUser: boolean }> {
  const [localPart = ''] = newUser.email.split('@');
  // A failed insert means a taken handle or a concurrent sign-up, so each round looks the address up again.
  for (let suffixLength = 3; suffixLength <= MAX_HANDLE_SUFFIX_LENGTH; suffixLength++) {
    const existingUser = await findUserByEmail(pool, newUser.email);
    if (existingUser) return { user: existingUser, isNewUser: false };

    const createdUser = await insertUser(pool, {
      ...newUser,
      emailHash: hashEmail(config.APP_SECRET, newUser.email),
      displayName: localPart.slice(0, MAX_DISPLAY_NAME_LENGTH),
      handle: createHandle(random, localPart, suffixLength),
      createdAt: now,
    });
    if (createdUser) return { user: createdUser, isNewUser: true };
  }
  throw new Error(`No unused handle with a suffix of up to ${MAX_HANDLE_SUFFIX_LENGTH} digits was found.`);
}
