import { createTransport } from 'nodemailer';
import { ApiError } from '../http/api-error.js';
import type { Logger } from '../logger.js';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects with the `mail_unavailable` error when the SMTP server does not accept the mail. */
  sendMail(mail: Mail): Promise<void>;
}

const SMTP_TIMEOUT_MS = 5000;

export function createSmtpMailer(smtpUrl: string, from: string, logger: Logger): Mailer {
  const url = new URL(smtpUrl);
  // Nodemailer ignores the other options when it is given a URL, so the timeouts are query parameters.
  for (const name of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href, { from });

  return {
    async sendMail(mail) {
      await transport.sendMail(mail).catch((error: NodeJS.ErrnoException) => {
        // The message of an SMTP error can quote the recipient's address, so only its code is logged.
        logger.error({ errorCode: error.code }, 'SMTP delivery failed');
        throw new ApiError('mail_unavailable', 'The SMTP server did not accept the mail.');
      });
    },
  };
}
