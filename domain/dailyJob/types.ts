import type { DocumentReader } from '@/domain/database/reader';
import type { ServerDatabase } from '@/domain/database/ServerDatabase';
import type { Provider, User } from '@/domain/people/types';

interface PendingSignOff {
  learnerName: string;
  entryCount: number;
}

export type DailyEmailContent =
  | { type: 'signOffDigest'; pendingSignOffs: PendingSignOff[] }
  | { type: 'auditCheckpoint'; sequenceNumber: number; hash: string };

export type DailyEmail = DailyEmailContent & { recipient: User; providerName: string };

export interface DailyJobEnvironment {
  database: ServerDatabase;
  now: Date;
  sendEmail: (email: DailyEmail) => Promise<void>;
}

export interface ProviderTaskContext extends Omit<DailyJobEnvironment, 'sendEmail'> {
  provider: Provider;
  /** Reads only the documents of provider. */
  reader: DocumentReader;
  /** Records a failure that must not stop the remaining work. */
  reportError: (error: unknown) => void;
}

export type EmailTaskContext = ProviderTaskContext & DailyJobEnvironment;
