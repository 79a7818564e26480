import type { RandomSource } from '@/domain/common/random';
import type { AuditService } from './audit/AuditService';
import type { AuthService } from './auth/AuthService';
import type { CommandClient } from './commands/CommandClient';
import type { Database } from './database/Database';
import type { Clock } from './device/Clock';
import type { Connectivity } from './device/Connectivity';
import type { Haptics } from './device/Haptics';
import type { FileServices } from './files/FileServices';
import type { ImportService } from './import/ImportService';
import type { MediaBackendServices } from './media/MediaStore';
import type { PushService } from './push/PushService';
import type { SharingService } from './sharing/SharingService';
import type { SpeechService } from './speech/SpeechService';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { VerificationService } from './verification/VerificationService';

/** The services that reach the server. Demo mode replaces every one of them. */
export interface BackendServices extends MediaBackendServices {
  audit: AuditService;
  commands: CommandClient;
  database: Database;
  imports: ImportService;
  verification: VerificationService;
}

/** The services that keep a user's data on the phone. Demo mode replaces every one of them. */
export interface PersistentServices {
  push: PushService;
  storage: KeyValueStorage;
}

/** The phone's capabilities. Demo mode shares them, with directories of its own. */
export interface DeviceServices extends FileServices {
  clock: Clock;
  connectivity: Connectivity;
  haptics: Haptics;
  random: RandomSource;
  sharing: SharingService;
  speech: SpeechService;
}

export type Services = BackendServices & PersistentServices & DeviceServices;

/** All that the app needs from outside. An entry point creates it and hands it to AppRoot. */
export interface AppServices extends Services {
  auth: AuthService;
}
