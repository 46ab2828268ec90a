import { createTransport } from 'nodemailer';

import type { Settings } from '../config/settings';

/** Plain text only, so nothing that a member typed can become markup. */
export interface Letter {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(letter: Letter): Promise<void>;
}

// Shorter than the app's own time-out, so that the member hears why it failed.
const SMTP_TIMEOUT_MS = 10_000;

export function openMailer({ smtpUrl, mailFrom, logLevel }: Settings): Mailer {
  if (!smtpUrl) {
    return {
      async send({ to, subject }) {
        if (logLevel !== 'silent') console.log(`Mail to ${to}: ${subject}`);
      },
    };
  }

  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text });
    },
  };
}
