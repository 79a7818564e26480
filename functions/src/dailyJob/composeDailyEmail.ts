import { sumBy } from '@/domain/common/arrays';
import type { DailyEmail } from '@/domain/dailyJob/types';
import type { Email } from '../common/sendEmail';

function formatEntryCount(entryCount: number): string {
  return `${entryCount} ${entryCount === 1 ? 'entry' : 'entries'}`;
}

function composeContent(email: DailyEmail): { subject: string; paragraphs: string[] } {
  if (email.type === 'signOffDigest') {
    const totalEntryCount = sumBy(email.pendingSignOffs, ({ entryCount }) => entryCount);
    return {
      subject: `Khono: ${formatEntryCount(totalEntryCount)} waiting for your sign-off`,
      paragraphs: [
        'These apprentices are waiting for you to sign off their workplace hours:',
        email.pendingSignOffs
          .map(({ learnerName, entryCount }) => `${learnerName}: ${formatEntryCount(entryCount)}`)
          .join('\n'),
        'Their hours count only once you approve them. Open the Sign-off tab in Khono.',
      ],
    };
  }
  return {
    subject: `Khono audit checkpoint: event ${email.sequenceNumber}`,
    paragraphs: [
      'Keep this email. With it you can show later that your audit log has not been rewritten.',
      `Event number: ${email.sequenceNumber}\nFingerprint: ${email.hash}`,
      'To check it, open the Audit tab in Khono, choose "Check the log", then "Check an emailed checkpoint".',
    ],
  };
}

export function composeDailyEmail(email: DailyEmail): Email {
  const { subject, paragraphs } = composeContent(email);
  const text = [`Hello ${email.recipient.fullName},`, ...paragraphs, email.providerName].join(
    '\n\n',
  );
  return { to: email.recipient, subject, text };
}
