import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export interface Mailbox {
  /** For SMTP_URL. */
  url: string;
  letters: { to: string; raw: string }[];
  /** While true, the server turns every letter down. */
  refusing: boolean;
  close(): Promise<void>;
}

/** A real SMTP server on loopback. */
export async function openMailbox(): Promise<Mailbox> {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const raw = await text(stream);
      if (mailbox.refusing) return done(new Error('Mailbox unavailable'));
      mailbox.letters.push(...envelope.rcptTo.map(({ address }) => ({ to: address, raw })));
      done();
    },
  });
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  const mailbox: Mailbox = {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    letters: [],
    refusing: false,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return mailbox;
}
