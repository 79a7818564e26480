import * as z from 'zod/mini';
import { createPendingEventWrite } from '@/domain/audit/pendingEvents';
import { AppError } from '@/domain/common/errors';
import { createId, type RandomSource } from '@/domain/common/random';
import { emailSchema, nameSchema } from '@/domain/common/schemas';
import type { PersonReference } from '@/domain/common/types';
import {
  requireDocument,
  restrictReaderToProvider,
  type DocumentReader,
} from '@/domain/database/reader';
import { setDocument } from '@/domain/database/writes';
import { runAccountEffects, type AccountEnvironment } from './accountEffects';
import { createProviderAuditEntry } from './auditEntries';
import type { Changes } from './mergeOutcomes';
import { prepareInvitation } from './prepareInvitation';
import { buildPeopleQuery, buildUserByEmailQuery } from './queries';
import { prepareMfaReset } from './resetMfa';
import { providerDetailsSchema } from './schemas';
import type { Provider, User } from './types';
import { prepareEmailChange } from './updateUser';

/** The audit actor for whoever runs the first-run command with the project's credentials. */
const OPERATOR: PersonReference = { id: 'operator', fullName: 'Khono operator' };

export const firstRunSchema = z.object({
  ...providerDetailsSchema.shape,
  adminName: nameSchema,
  adminEmail: emailSchema,
});
type FirstRunInput = z.infer<typeof firstRunSchema>;

export interface OperatorEnvironment extends AccountEnvironment {
  random: RandomSource;
}

interface AdminChanges extends Changes {
  admin: User;
}

/** Commits the changes with their audit events, completes the admin's account and returns the admin. */
async function applyAdminChanges(
  environment: OperatorEnvironment,
  prepareChanges: (reader: DocumentReader) => Promise<AdminChanges>,
): Promise<User> {
  const { database, now, random } = environment;
  const userId = await database.runTransaction(async (reader) => {
    const { admin, writes, auditEntries } = await prepareChanges(reader);
    const actor = { ...OPERATOR, providerId: admin.providerId };
    const auditWrites = auditEntries.map((entry) =>
      createPendingEventWrite(createId(random), entry, actor, now),
    );
    return { writes: [...writes, ...auditWrites], result: admin.id };
  });
  await runAccountEffects([{ userId }], environment);
  return requireDocument(database, 'users', userId);
}

function prepareProvider(
  { name, accreditationNo, adminName, adminEmail }: FirstRunInput,
  random: RandomSource,
): AdminChanges {
  const providerId = createId(random);
  const provider: Provider = {
    id: providerId,
    providerId,
    name,
    accreditationNo,
    requiredDocumentTypes: [],
  };
  const invitation = prepareInvitation(
    { providerId, role: 'admin', fullName: adminName, email: adminEmail },
    random,
  );
  return {
    admin: invitation.user,
    writes: [setDocument('providers', provider), ...invitation.writes],
    auditEntries: [
      createProviderAuditEntry('people.provider_created', provider),
      ...invitation.auditEntries,
    ],
  };
}

async function prepareEmailCorrection(
  reader: DocumentReader,
  email: string,
  now: Date,
): Promise<AdminChanges> {
  const [admin, otherUser] = await reader.listDocuments({ ...buildPeopleQuery({}), limit: 2 });
  if (!admin || otherUser || admin.mfaEnrolled) {
    throw new AppError(
      'common.conflict',
      'accreditationNo belongs to a provider that is in use; its admins invite others in the app',
    );
  }
  return { admin, ...prepareEmailChange(admin, email, now) };
}

/**
 * Creates a provider and invites its first admin. accreditationNo identifies the provider, so a
 * repeat only completes a failed invitation or, until the admin has signed in, corrects adminEmail.
 */
export function setUpProvider(
  input: FirstRunInput,
  environment: OperatorEnvironment,
): Promise<User> {
  return applyAdminChanges(environment, async (reader) => {
    const [[provider], [user]] = await Promise.all([
      reader.listDocuments({
        collection: 'providers',
        filters: [['accreditationNo', '==', input.accreditationNo]],
      }),
      reader.listDocuments(buildUserByEmailQuery(input.adminEmail)),
    ]);
    if (user?.role === 'admin' && user.providerId === provider?.id) {
      return { admin: user, writes: [], auditEntries: [] };
    }
    if (user) {
      throw new AppError(
        'people.email_in_use',
        `adminEmail ${input.adminEmail} belongs to another user`,
      );
    }
    return provider
      ? prepareEmailCorrection(
          restrictReaderToProvider(reader, provider.id),
          input.adminEmail,
          environment.now,
        )
      : prepareProvider(input, environment.random);
  });
}

/** For a sole admin, or one whose fellow admins cannot sign in either. */
export function resetAdminMfa(adminEmail: string, environment: OperatorEnvironment): Promise<User> {
  return applyAdminChanges(environment, async (reader) => {
    const [admin] = await reader.listDocuments(buildUserByEmailQuery(adminEmail));
    if (!admin?.active || admin.role !== 'admin') {
      throw new AppError('common.not_found', `adminEmail ${adminEmail} is not an active admin`);
    }
    return { admin, ...prepareMfaReset(admin, environment.now) };
  });
}
