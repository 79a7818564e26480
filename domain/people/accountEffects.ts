/** Idempotent work on Firebase Auth or SMTP that follows a command's transaction. */
export interface AccountEffect {
  type: 'syncAuthAccount' | 'sendInvitation';
  userId: string;
}
