import { z } from 'zod';
import type { FieldError } from '../http/problem-schema.js';
import { createTextSchema } from '../http/schemas.js';
import { findRequiredViolations } from '../http/violations.js';
import { normalizeIdentifier } from '../text/normalize.js';
import type { FormatRules } from './rules.js';

export const MAX_CODE_ATTEMPT_COUNT = 3;

export const SocialConfigSchema = z
  .object({
    secretCode: createTextSchema(40).default(''),
    hint: createTextSchema(200).default(''),
    linkUrl: createTextSchema(300).default(''),
  })
  .meta({ id: 'SocialConfig' });

export const SocialChallengeSchema = z
  .object({ format: z.literal('social'), hint: z.string(), linkUrl: z.string().nullable() })
  .meta({ id: 'SocialChallenge' });

/** Accepts a link as people type it, without its scheme. Returns null for anything but a web address. */
function parseLink(text: string): string | null {
  const url = URL.parse(text) ?? URL.parse(`https://${text}`);
  return url && /^https?:$/.test(url.protocol) && url.hostname.includes('.') ? url.href : null;
}

function findLinkViolations(linkUrl: string): FieldError[] {
  return linkUrl && !parseLink(linkUrl) ? [{ field: 'config.linkUrl', code: 'invalid' }] : [];
}

export const socialRules: FormatRules<
  z.output<typeof SocialConfigSchema>,
  z.output<typeof SocialChallengeSchema>
> = {
  odds: 'optional',
  findViolations: ({ secretCode, linkUrl }) => [
    ...findRequiredViolations('config.secretCode', secretCode),
    ...findLinkViolations(linkUrl),
  ],
  createChallenge: ({ hint, linkUrl }) => ({ format: 'social', hint, linkUrl: parseLink(linkUrl) }),
  findLossReason({ config, answers: { code = '' } }) {
    if (normalizeIdentifier(code) === '') return 'incomplete';
    return normalizeIdentifier(code) === normalizeIdentifier(config.secretCode) ? null : 'wrong_code';
  },
};
