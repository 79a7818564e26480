import { once } from 'node:events';
import { createServer } from 'node:http';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { getPort, LOOPBACK_HOST } from '@/dev/ports';

export interface ReceivedEmail {
  to: string[];
  subject: string;
  text: string;
  html: string;
}

/**
 * Starts an SMTP server that delivers nothing, and an HTTP mailbox that lists what it received:
 * `GET /?to=ADDRESS` returns that recipient's emails, oldest first. Returns a stop function.
 */
export async function startMailServer(
  onEmail?: (email: ReceivedEmail) => void,
): Promise<() => void> {
  const emails: ReceivedEmail[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback): void {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const to = session.envelope.rcptTo.map(({ address }) => address);
        const email = { to, subject, text, html: html || '' };
        emails.push(email);
        onEmail?.(email);
        callback();
      }, callback);
    },
  });

  const mailboxServer = createServer((request, response) => {
    const recipient = new URL(request.url ?? '', 'http://mailbox').searchParams.get('to');
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify(emails.filter(({ to }) => !recipient || to.includes(recipient))));
  });

  await once(mailboxServer.listen(getPort('mailbox'), LOOPBACK_HOST), 'listening');
  await once(smtpServer.listen(getPort('smtp'), LOOPBACK_HOST), 'listening');

  return () => {
    smtpServer.close();
    mailboxServer.close();
  };
}
