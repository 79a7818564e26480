import { defineCommand } from '@/domain/commands/defineCommand';
import type { CommandContext, CommandOutcome } from '@/domain/commands/types';
import {
  prepareEnrolment,
  requireEnrollableCohort,
  type EnrolmentTerms,
} from '@/domain/enrolments/prepareEnrolment';
import { mergeOutcomes, type Changes } from '@/domain/people/mergeOutcomes';
import { prepareInvitation } from '@/domain/people/prepareInvitation';
import { planLearnerRows } from './planLearnerRows';
import { buildUsersByEmailQuery } from './queries';
import { learnerBatchSchema, type ImportedLearner } from './schemas';
import type { BatchResult } from './types';

async function listUsedEmails(emails: string[], context: CommandContext): Promise<string[]> {
  const usedFlags = await Promise.all(emails.map((email) => context.isEmailInUse(email)));
  return emails.filter((_, index) => usedFlags[index]);
}

async function prepareNewLearner(
  learner: ImportedLearner,
  terms: EnrolmentTerms,
  context: CommandContext,
): Promise<Changes> {
  const { providerId } = context.actor;
  const invitation = prepareInvitation({ ...learner, providerId, role: 'learner' }, context.random);
  return mergeOutcomes([invitation, await prepareEnrolment(invitation.user, terms, context)]);
}

/** Invites and enrols one batch of a list. A row that cannot be imported does not stop the others. */
export const importLearners = defineCommand({
  roles: ['admin'],
  inputSchema: learnerBatchSchema,
  async execute({ intake, rows }, context): Promise<CommandOutcome<BatchResult>> {
    const { reader } = context;
    const emails = rows.map(({ record }) => record.email);
    const [cohort, users, usedEmails] = await Promise.all([
      requireEnrollableCohort(reader, intake.cohortId),
      reader.listDocuments(buildUsersByEmailQuery(emails)),
      listUsedEmails(emails, context),
    ]);
    const plan = await planLearnerRows(rows, { intake, cohort, users, usedEmails, reader });
    const changes = await Promise.all(
      plan.rows
        .filter(({ action }) => action !== 'skip')
        .map(({ record }) => {
          const startDate = record.startDate ?? intake.startDate;
          const terms = { cohort, startDate, endDate: intake.endDate, workplace: '', mentors: [] };
          const user = users.find(({ email }) => email === record.email);
          return user
            ? prepareEnrolment(user, terms, context)
            : prepareNewLearner(record, terms, context);
        }),
    );
    return {
      ...mergeOutcomes(changes),
      result: {
        importedCount: changes.length,
        skippedCount: plan.rows.length - changes.length,
        errors: plan.errors,
      },
    };
  },
});
