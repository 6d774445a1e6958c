import type { AppContext } from '../context.js';
import { runInTransaction } from '../database/query.js';
import { ApiError } from '../http/api-error.js';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit.js';
import { createValidationError } from '../http/validation.js';
import { findUserByEmail, getUser } from '../users/queries.js';
import { composeInvitationMail } from './invitation-mail.js';
import { lockStoreNames, upsertStaffMember } from './queries.js';

const MAX_STAFF_COUNT = 50;
const OWNER_LIMIT: RateLimit = { name: 'invitations_per_owner', maxCount: 60, windowSec: 3600 };
const RECIPIENT_LIMIT: RateLimit = { name: 'invitations_per_address', maxCount: 10, windowSec: 3600 };

interface Invitation {
  ownerId: string;
  storeId: string;
  email: string;
}

/** Grants access at once and sends the mail. Inviting an address again only repeats the mail. */
export async function inviteStaff(context: AppContext, { ownerId, storeId, email }: Invitation, now: Date) {
  const { pool, mailer } = context;
  const [owner, invitee] = await Promise.all([getUser(pool, ownerId), findUserByEmail(pool, email)]);
  if (email === owner.email) throw createValidationError([{ field: 'email', code: 'duplicate' }]);
  await consumeRateLimit(context, OWNER_LIMIT, ownerId);
  await consumeRateLimit(context, RECIPIENT_LIMIT, `${ownerId} ${email}`);

  const { names, member } = await runInTransaction(pool, async (transaction) => ({
    names: await lockStoreNames(transaction, storeId),
    member: await upsertStaffMember(transaction, { storeId, email, maxCount: MAX_STAFF_COUNT }, now),
  }));
  if (!member) {
    throw new ApiError('staff_limit_reached', `A store has at most ${MAX_STAFF_COUNT} staff members.`, {
      limit: MAX_STAFF_COUNT,
    });
  }

  // The mailer logs a failed delivery.
  const isMailSent = await mailer
    .sendMail(composeInvitationMail(email, (invitee ?? owner).locale, names))
    .then(
      () => true,
      () => false,
    );
  return { ...member, isMailSent };
}
