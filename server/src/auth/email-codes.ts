import { timingSafeEqual } from 'node:crypto';
import type { AppContext } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../http/rate-limit.js';
import { drawSixDigitCode } from '../random.js';
import type { Locale } from '../text/locales.js';
import { addMilliseconds, MINUTE_MS } from '../time.js';
import { findUserByEmail } from '../users/queries.js';
import { composeCodeMail } from './code-mail.js';
import { hashEmail, hashWithSecret } from './hashing.js';
import { countEmailCodeAttempt, deleteEmailCode, replaceEmailCode } from './queries.js';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;
const CODES_PER_ADDRESS: RateLimit = { name: 'codes_per_address', maxCount: 5, windowSec: 3600 };

function hashCode(secret: string, email: string, code: string): Buffer {
  return hashWithSecret(secret, 'email-code', `${email}:${code}`);
}

export async function sendEmailCode(
  context: AppContext,
  email: string,
  locale: Locale,
  now: Date,
): Promise<void> {
  await consumeRateLimit(context, CODES_PER_ADDRESS, email);
  const secret = context.config.APP_SECRET;
  const code = drawSixDigitCode(context.random);
  const user = await findUserByEmail(context.pool, email);
  try {
    await context.mailer.sendMail(composeCodeMail(email, user?.locale ?? locale, code));
  } catch (error) {
    // An SMTP outage must not use up the address's codes.
    await refundRateLimit(context, CODES_PER_ADDRESS, email);
    throw error;
  }
  // Stored only once it is mailed: a failed mail keeps the previous code valid and grants no new attempts.
  await replaceEmailCode(context.pool, {
    emailHash: hashEmail(secret, email),
    codeHash: hashCode(secret, email, code),
    locale,
    expiresAt: addMilliseconds(now, CODE_LIFETIME_MS),
  });
}

/** Uses up the code and returns the locale in which it was requested. */
export async function consumeEmailCode(
  context: AppContext,
  email: string,
  code: string,
  now: Date,
): Promise<Locale> {
  const emailHash = hashEmail(context.config.APP_SECRET, email);
  const codeHash = hashCode(context.config.APP_SECRET, email, code);
  const attempt = await countEmailCodeAttempt(context.pool, emailHash, MAX_ATTEMPT_COUNT, now);
  if (attempt && !timingSafeEqual(attempt.codeHash, codeHash)) {
    throw new ApiError('email_code_wrong', 'The code does not match the latest code for this address.', {
      remainingAttemptCount: MAX_ATTEMPT_COUNT - attempt.attemptCount,
    });
  }
  const consumedCode = attempt && (await deleteEmailCode(context.pool, emailHash, codeHash));
  if (!consumedCode)
    throw new ApiError('email_code_expired', 'This address has no unexpired code with attempts left.');
  return consumedCode.locale;
}
