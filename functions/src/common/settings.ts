import { defineSecret, defineString } from 'firebase-functions/params';

/** The provider's mail server, as `smtps://user:password@host:465`. */
export const SMTP_URL = defineSecret('SMTP_URL');

/** The key of every keyed hash: sign-in codes and media URLs. */
export const SIGNING_KEY = defineSecret('SIGNING_KEY');

export const MAIL_FROM = defineString('MAIL_FROM', {
  description: 'Sender of all email, such as Khono <no-reply@example.org>',
});

export const PUBLIC_BASE_URL = defineString('PUBLIC_BASE_URL', {
  description: 'URL under which the HTTP functions are reachable, without a trailing slash',
});
