import { verifyChainSegment } from '@/domain/audit/verifyChainSegment';
import { requireDocument } from '@/domain/database/reader';
import type { User } from '@/domain/people/types';
import type { Clock } from '@/services/device/Clock';
import type { BackendServices, PersistentServices } from '@/services/Services';
import { createDemoDatabase } from './backend/createDemoDatabase';
import { createDemoMediaServices } from './backend/createDemoMediaServices';
import type { MemoryServer } from './backend/MemoryServer';
import { createDemoImportService } from './createDemoImportService';
import { createDemoVerificationService } from './createDemoVerificationService';
import { MemoryPushService } from './MemoryPushService';
import { MemoryStorage } from './MemoryStorage';

/** Returns the backend as the user whose id getActorId returns sees it. It makes no network request. */
export function createDemoBackendServices(
  server: MemoryServer,
  clock: Clock,
  getActorId: () => string,
): BackendServices {
  const getActor = (): Promise<User> => requireDocument(server.database, 'users', getActorId());
  return {
    ...createDemoMediaServices(server, clock, getActorId),
    audit: {
      verifyChainSegment: async (request) =>
        verifyChainSegment(server.database, await getActor(), request),
    },
    commands: {
      execute: (request) => server.executeCommand(getActorId(), request, clock.getNow()),
    },
    database: createDemoDatabase(server, clock),
    imports: createDemoImportService(server.database),
    verification: createDemoVerificationService(server.database),
  };
}

export function createDemoPersistentServices(): PersistentServices {
  return { push: new MemoryPushService(), storage: new MemoryStorage() };
}
