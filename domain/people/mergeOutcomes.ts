import type { CommandOutcome } from '@/domain/commands/types';

export type Changes = Omit<CommandOutcome, 'result'>;

/** Keeps the order of the writes, so a later one may update a document that an earlier one sets. */
export function mergeOutcomes(outcomes: Changes[]): Required<Changes> {
  return {
    writes: outcomes.flatMap((outcome) => outcome.writes),
    auditEntries: outcomes.flatMap((outcome) => outcome.auditEntries),
    effects: outcomes.flatMap((outcome) => outcome.effects ?? []),
  };
}
