import { createTransport } from 'nodemailer';
import { MAIL_FROM, SMTP_URL } from './settings';

const SMTP_TIMEOUT_MS = 10_000;

export interface Email {
  to: { fullName: string; email: string };
  subject: string;
  text: string;
}

/** Sends a plain-text email. The function must list SMTP_URL in `secrets`. */
export async function sendEmail({ to, subject, text }: Email): Promise<void> {
  const transport = createTransport({
    url: SMTP_URL.value(),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({
    from: MAIL_FROM.value(),
    // An address object is encoded, not parsed, so a name cannot add a recipient or a header.
    to: { name: to.fullName, address: to.email },
    subject,
    text,
  });
}
