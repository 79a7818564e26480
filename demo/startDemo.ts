import { appendPendingEvents } from '@/domain/audit/appendPendingEvents';
import { requireDocument } from '@/domain/database/reader';
import type { Role, User } from '@/domain/people/types';
import type { DeviceServices, Services } from '@/services/Services';
import { UserSession } from '@/services/session/UserSession';
import type { MemoryDatabase } from './backend/MemoryDatabase';
import { createDemoDirectories } from './createDemoDirectories';
import { createDemoBackendServices, createDemoPersistentServices } from './createDemoServices';
import { replaySampleHistory } from './sampleData/createSampleServer';
import { SAMPLE_PROVIDER_ID } from './sampleData/provider';
import { sampleUserByRole } from './sampleData/users';

export interface DemoSession {
  user: User;
  services: Services;
  session: UserSession;
}

export interface Demo {
  /** All roles share one sample provider, so each sees what the others did. */
  openSession(role: Role): Promise<DemoSession>;
}

/** Chains the pending audit events, and each later one as the server's trigger does. */
async function startAuditChain(database: MemoryDatabase): Promise<void> {
  database.onCommit((writes) => {
    if (
      writes.some(({ type, collection }) => type === 'set' && collection === 'pendingAuditEvents')
    ) {
      void appendPendingEvents(database, SAMPLE_PROVIDER_ID);
    }
  });
  await appendPendingEvents(database, SAMPLE_PROVIDER_ID);
}

/** A demo's records are in memory: dropping the returned object and calling deleteDemoFiles resets it. */
export async function startDemo(deviceServices: DeviceServices): Promise<Demo> {
  const { clock, random } = deviceServices;
  const server = await replaySampleHistory(clock.getNow(), random);
  let auditChainStart: Promise<void> | undefined;
  const persistentServices = createDemoPersistentServices();
  const directories = await createDemoDirectories(deviceServices);
  return {
    async openSession(role) {
      // Hashing the chain takes longer than the rest of the start, and only an admin can read it.
      if (role === 'admin') {
        auditChainStart ??= startAuditChain(server.database);
        await auditChainStart;
      }
      const user = await requireDocument(server.database, 'users', sampleUserByRole[role].id);
      const services: Services = {
        ...deviceServices,
        ...directories,
        ...persistentServices,
        ...createDemoBackendServices(server, clock, () => user.id),
      };
      // A demo has no sign-in that an error could end.
      return { user, services, session: await UserSession.open(services, user, () => {}) };
    },
  };
}
