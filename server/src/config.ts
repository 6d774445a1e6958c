import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { FeeOverridesSchema } from './billing/fees.js';
import { ocrDataDirectorySchema } from './menu-extraction/settings.js';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

function isSecureUrl(value: string): boolean {
  const url = URL.parse(value);
  return url !== null && (url.protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(url.hostname));
}

const HttpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const DatabaseUrlSchema = z.url({
  protocol: /^postgres(ql)?$/,
  error: 'must be set, in the environment or in server/.env, to postgres://USER:PASSWORD@HOST:5432/DATABASE',
});

const ConfigSchema = z.object({
  DATABASE_URL: DatabaseUrlSchema,
  PORT: z.coerce.number().int().min(0).max(65_535),
  PUBLIC_URL: HttpUrlSchema.refine(isSecureUrl, 'must use https unless its host is a loopback address'),
  APP_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  MEDIA_DIRECTORY: z.string().transform((directory) => resolve(directory)),

  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(16),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),

  OPERATOR_NAME: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),
  REDEMPTION_FEES: FeeOverridesSchema.default({}),
  PAYMENT_INSTRUCTIONS: z.string().optional(),

  OCR_DATA_DIRECTORY: ocrDataDirectorySchema,
  LANGUAGE_MODEL_URL: HttpUrlSchema.optional(),
  LANGUAGE_MODEL_NAME: z.string().optional(),
  LANGUAGE_MODEL_TIMEOUT_MS: z.coerce.number().int().min(1).max(55_000).default(45_000),

  IOS_BUNDLE_ID: z.string().optional(),
  APPLE_AUTH_URL: HttpUrlSchema.refine(isSecureUrl).default('https://appleid.apple.com'),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z.string().optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINT: z.string().optional(),
});

export type Config = z.output<typeof ConfigSchema>;

export type Environment = Record<string, string | undefined>;

/** A failure that the operator must correct. Entry points print its message without a stack trace. */
export class SetupError extends Error {}

/** Returns the process environment, completed from `server/.env` when that file exists. */
export function loadEnvironment(): Environment {
  const filePath = resolve(import.meta.dirname, '../.env');
  if (existsSync(filePath)) process.loadEnvFile(filePath);
  return process.env;
}

function parseSettings<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const nonEmptySettings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(nonEmptySettings, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  throw new SetupError(
    result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'),
  );
}

export function parseConfig(environment: Environment): Config {
  return parseSettings(ConfigSchema, environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseSettings(ConfigSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
