import type pg from 'pg';
import type { PaymentProcessor } from './billing/processor.js';
import type { Config } from './config.js';
import { createPool } from './database/pool.js';
import { createLogger, type Logger } from './logger.js';
import { createSmtpMailer, type Mailer } from './mail/mailer.js';
import { cryptographicRandomSource, type RandomSource } from './random.js';
import { systemClock, type Clock } from './time.js';

/** Everything that routes, jobs and commands depend on. */
export interface AppContext {
  config: Config;
  logger: Logger;
  pool: pg.Pool;
  mailer: Mailer;
  clock: Clock;
  random: RandomSource;
  /** Null until a vendor is integrated. Invoices are then paid outside the app. */
  paymentProcessor: PaymentProcessor | null;
}

/** Builds the production dependencies. Development and tests replace some of them through `overrides`. */
export function createContext(config: Config, overrides: Partial<AppContext> = {}): AppContext {
  const logger = overrides.logger ?? createLogger(config.LOG_LEVEL);
  return {
    config,
    logger,
    pool: createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM, logger),
    clock: systemClock,
    random: cryptographicRandomSource,
    paymentProcessor: null,
    ...overrides,
  };
}
