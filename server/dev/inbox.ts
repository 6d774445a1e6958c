import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Inbox {
  smtpUrl: string;
  /** Newest first. */
  listMails(email: string): ReceivedMail[];
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps every mail in memory. */
export async function startInbox({
  port = 0,
  onMail,
}: { port?: number; onMail?: (mail: ReceivedMail) => void } = {}): Promise<Inbox> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, acknowledge) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const mail = { to: session.envelope.rcptTo[0]?.address ?? '', subject, text, html: html || '' };
        mails.unshift(mail);
        onMail?.(mail);
        acknowledge();
      }, acknowledge);
    },
  });
  const socketServer = smtpServer.listen(port, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    listMails: (email) => mails.filter(({ to }) => to === email),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
