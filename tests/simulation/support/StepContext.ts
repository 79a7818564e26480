import type { User } from '@/domain/people/types';
import type { UserSession } from '@/services/session/UserSession';
import type { RequestFault } from './FaultyConnection';
import type { Model } from './Model';
import type { ObservedServer } from './ObservedServer';
import type { SimulatedPhone } from './SimulatedPhone';

export interface StepContext {
  model: Model;
  server: ObservedServer;
  phone: SimulatedPhone;
  requestFaults: RequestFault[];
  /** Selects by the step's generated numbers. Returns undefined when options is empty. */
  pickOption<Option>(options: readonly Option[]): Option;
}

export interface SignedInContext extends StepContext {
  user: User;
  session: UserSession;
}
