import type { MemoryServer } from '@/demo/backend/MemoryServer';
import type { CommandInput, CommandName } from '@/domain/commands/registry';
import { createId } from '@/domain/common/random';
import {
  addCalendarDays,
  createTimestamp,
  getCalendarDate,
  type CalendarDate,
  type ClockTime,
  type Timestamp,
} from '@/domain/common/time';
import type { OwnerWrite } from '@/domain/database/ownerWrites';
import type { Write } from '@/domain/database/writes';
import type { User } from '@/domain/people/types';

/** One event in the sample provider's history. */
export interface SampleStep {
  at: Timestamp;
  apply(server: MemoryServer): Promise<unknown>;
}

export function getDateBefore(now: Date, dayCount: number): CalendarDate {
  return addCalendarDays(getCalendarDate(now), -dayCount);
}

export function getTimestampBefore(now: Date, dayCount: number, time: ClockTime): Timestamp {
  return createTimestamp(getDateBefore(now, dayCount), time);
}

export function createCommandStep<Name extends CommandName>(
  at: Timestamp,
  actor: User,
  name: Name,
  input: CommandInput<Name>,
): SampleStep {
  return {
    at,
    apply: (server) =>
      server.executeCommand(
        actor.id,
        { commandId: createId(server.random), name, input },
        new Date(at),
      ),
  };
}

export function createOwnerWriteStep(at: Timestamp, write: OwnerWrite): SampleStep {
  return { at, apply: (server) => server.applyOwnerWrite(write, new Date(at)) };
}

/** For set-up data from which no summary, notification or audit event derives. */
export function createWriteStep(at: Timestamp, writes: Write[]): SampleStep {
  return { at, apply: (server) => server.database.commitWrites(writes) };
}
