import { defineCommand } from '@/domain/commands/defineCommand';
import { requireDocument } from '@/domain/database/reader';
import { prepareEnrolment, resolveEnrolmentTerms } from './prepareEnrolment';
import { enrolLearnerSchema } from './schemas';

export const enrolLearner = defineCommand({
  roles: ['admin'],
  inputSchema: enrolLearnerSchema,
  async execute(input, context) {
    const learner = await requireDocument(context.reader, 'users', input.learnerId);
    const terms = await resolveEnrolmentTerms(context.reader, input.enrolment);
    const { enrolment, ...changes } = await prepareEnrolment(learner, terms, context);
    return { ...changes, result: { enrolmentId: enrolment.id } };
  },
});
