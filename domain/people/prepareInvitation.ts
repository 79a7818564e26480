import { createId, type RandomSource } from '@/domain/common/random';
import { deleteDocument, setDocument, type Write } from '@/domain/database/writes';
import { createUserAuditEntry } from './auditEntries';
import { createUser } from './createUser';
import type { Changes } from './mergeOutcomes';
import type { User } from './types';

interface Invitee extends Pick<User, 'providerId' | 'role' | 'fullName' | 'email'> {
  identityNumber?: string | null;
  registrationNumber?: string | null;
}

/** Deletes the stored number when identityNumber is empty. */
export function createIdentityWrite({ id, providerId }: User, identityNumber: string): Write {
  return identityNumber
    ? setDocument('userIdentities', { id, providerId, identityNumber })
    : deleteDocument('userIdentities', id);
}

/**
 * The caller checks that the email is not in use. The id is generated here and never accepted from
 * a client, because it becomes the Auth uid and could otherwise name an existing Auth account.
 */
export function prepareInvitation(
  { providerId, role, fullName, email, identityNumber, registrationNumber }: Invitee,
  random: RandomSource,
): Required<Changes> & { user: User } {
  const user: User = {
    ...createUser({ id: createId(random), providerId, role, fullName, email }),
    registrationNumber: registrationNumber || null,
    accountStatus: 'invitation_pending',
  };
  const identityWrites = identityNumber ? [createIdentityWrite(user, identityNumber)] : [];
  return {
    user,
    writes: [setDocument('users', user), ...identityWrites],
    auditEntries: [createUserAuditEntry('people.invited', user, { role, email })],
    effects: [{ userId: user.id }],
  };
}
