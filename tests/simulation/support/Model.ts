import { AppError } from '@/domain/common/errors';
import type { User } from '@/domain/people/types';
import type { SimulatedPhone } from './SimulatedPhone';

interface WorkDefinition {
  user: User;
  /** Absent for a staff decision, which is sent at once and never queued. */
  phone?: SimulatedPhone;
  /** Absent for a draft and a staff decision. */
  entityKey?: string;
  /** Whether the server's records hold the work's content, right after it is accepted. */
  isStored?(): Promise<boolean>;
}

/** One thing that a user did. Its id travels with the request, independently of the commandId. */
export interface Work extends WorkDefinition {
  id: string;
  /** The app told the user that the work was saved. */
  isAcknowledged?: boolean;
  isDiscarded?: boolean;
  isRefused?: boolean;
}

/** What the users did and what the server answered, recorded outside the code under test. */
export class Model {
  readonly workById = new Map<string, Work>();
  /** In the order of the server's first acceptance. */
  readonly acceptedWork: Work[] = [];
  readonly violations: string[] = [];

  addWork(definition: WorkDefinition): Work {
    const work = { ...definition, id: `work-${this.workById.size}` };
    this.workById.set(work.id, work);
    return work;
  }

  listWork(phone: SimulatedPhone, user: User) {
    return [...this.workById.values()].filter((work) => work.phone === phone && work.user === user);
  }

  /** The screens show an AppError to the user. Any other rejection is a defect. */
  observeTask(task: unknown) {
    Promise.resolve(task).catch((error) => {
      if (!(error instanceof AppError) || error.code === 'common.invalid_input') {
        this.violations.push(`unexpected rejection: ${error.stack}`);
      }
    });
  }
}
