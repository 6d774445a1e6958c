import type { Environment } from '../src/config.js';

/** Values for the required settings that only make sense outside production. */
export function createDevelopmentSettings(port = '4000'): Environment {
  return {
    PORT: port,
    PUBLIC_URL: `http://localhost:${port}`,
    APP_SECRET: 'development-secret-that-production-never-uses',
    MAIL_FROM: 'Perkade <no-reply@perkade.example>',
    OPERATOR_NAME: 'Perkade Demo',
    OPERATOR_CONTACT: 'hello@perkade.example',
    LOG_LEVEL: 'warn',
  };
}
