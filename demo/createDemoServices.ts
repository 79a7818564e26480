import type { Clock } from '@/services/device/Clock';
import type { BackendServices, PersistentServices } from '@/services/Services';
import { createDemoDatabase } from './backend/createDemoDatabase';
import type { MemoryServer } from './backend/MemoryServer';
import { createDemoVerificationService } from './createDemoVerificationService';
import { MemoryPushService } from './MemoryPushService';
import { MemoryStorage } from './MemoryStorage';

/** Returns the backend as the user whose id getActorId returns sees it. It makes no network request. */
export function createDemoBackendServices(
  server: MemoryServer,
  clock: Clock,
  getActorId: () => string,
): BackendServices {
  return {
    commands: {
      execute: (request) => server.executeCommand(getActorId(), request, clock.getNow()),
    },
    database: createDemoDatabase(server, clock),
    verification: createDemoVerificationService(server.database),
  };
}

export function createDemoPersistentServices(): PersistentServices {
  return { push: new MemoryPushService(), storage: new MemoryStorage() };
}
