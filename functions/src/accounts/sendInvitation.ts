import type { Provider, User } from '@/domain/people/types';
import { auth } from '../common/firebase';
import { sendEmail } from '../common/sendEmail';

export async function sendInvitation(user: User, provider: Provider): Promise<void> {
  const passwordLink = await auth.generatePasswordResetLink(user.email);
  const codeNotice =
    user.role === 'learner' ? '' : ' We will email you a code each time you sign in.';
  await sendEmail({
    to: user,
    subject: `${provider.name} has invited you to Khono`,
    text: [
      `Hello ${user.fullName}`,
      `${provider.name} has given you an account in Khono, its training app. Open this link to choose your password:`,
      passwordLink,
      `Then open Khono on your phone and sign in as ${user.email}.${codeNotice}`,
      'If the link has expired, tap "Forgot password?" in the app to get a new one.',
    ].join('\n\n'),
  });
}
