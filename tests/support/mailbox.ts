import type { ReceivedEmail } from '@/dev/emulators/mailServer';
import { getAddress } from '@/dev/ports';

/** Returns the emails that the local SMTP server has received for `recipient`, oldest first. */
export async function readEmails(recipient: string): Promise<ReceivedEmail[]> {
  const url = `http://${getAddress('mailbox')}/?to=${encodeURIComponent(recipient)}`;
  return (await fetch(url)).json();
}

export async function readLatestEmail(recipient: string): Promise<ReceivedEmail> {
  const email = (await readEmails(recipient)).at(-1);
  if (!email) throw new Error(`No email was sent to ${recipient}`);
  return email;
}

export async function readOneTimeCode(recipient: string): Promise<string> {
  const { text } = await readLatestEmail(recipient);
  const code = /\b\d{6}\b/.exec(text)?.[0];
  if (!code) throw new Error(`The latest email to ${recipient} has no 6-digit code: ${text}`);
  return code;
}
