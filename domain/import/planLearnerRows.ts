import { AppError } from '@/domain/common/errors';
import { normalizeSearchText } from '@/domain/common/search';
import type { DocumentReader } from '@/domain/database/reader';
import { assertCanEnrol } from '@/domain/enrolments/prepareEnrolment';
import type { Enrolment } from '@/domain/enrolments/types';
import type { User, UserIdentity } from '@/domain/people/types';
import type { Cohort } from '@/domain/programmes/types';
import { mapRows } from './mapRows';
import { buildEnrolmentsByLearnerQuery, buildIdentitiesByNumberQuery } from './queries';
import type { ImportedLearner, Intake } from './schemas';
import type { NumberedRecord, PreviewRow, RowAction, RowError } from './types';

interface PlanningContext {
  intake: Intake;
  cohort: Cohort;
  /** The provider's users who have one of the rows' emails. */
  users: User[];
  /** The rows' emails that have an account at any provider. */
  usedEmails: string[];
  reader: DocumentReader;
}

interface StoredRecords {
  /** The enrolments of the users who have one of the rows' emails. */
  enrolments: Enrolment[];
  /** The provider's identities that have one of the rows' identity numbers. */
  identities: UserIdentity[];
}

/** A mistyped or shared email address must not enrol the wrong person. */
function assertSamePerson(user: User, fullName: string): void {
  const accountWords = normalizeSearchText(user.fullName).split(' ');
  if (
    !normalizeSearchText(fullName)
      .split(' ')
      .some((word) => accountWords.includes(word))
  ) {
    throw new AppError('import.email_of_other_person', `userId ${user.id} has another name`, {
      fullName: user.fullName,
    });
  }
}

function getRowAction(
  { email, fullName, identityNumber, startDate }: ImportedLearner,
  { enrolments, identities }: StoredRecords,
  { intake, cohort, users, usedEmails }: PlanningContext,
): RowAction {
  if (startDate !== null && startDate >= intake.endDate) {
    throw new AppError(
      'import.start_after_end',
      `startDate ${startDate} is not before endDate ${intake.endDate}`,
    );
  }
  const user = users.find((candidate) => candidate.email === email);
  if (!user) {
    if (usedEmails.includes(email)) {
      throw new AppError('people.email_in_use', 'the email has an account at another provider');
    }
    // A learner whose email was corrected, in the file or in the app, must not get a second account.
    if (identities.some((identity) => identity.identityNumber === identityNumber)) {
      throw new AppError(
        'import.identity_number_in_use',
        'identityNumber belongs to a user with another email',
      );
    }
    return 'create';
  }
  assertSamePerson(user, fullName);
  const userEnrolments = enrolments.filter(({ learnerId }) => learnerId === user.id);
  // Importing a file again must not bring back a learner who has since withdrawn or moved.
  if (userEnrolments.some(({ cohortIds }) => cohortIds.includes(cohort.id))) {
    return 'skip';
  }
  assertCanEnrol(user, cohort.programmeId, userEnrolments);
  return 'enrol';
}

/** Decides what an import does with up to MAX_FILTER_VALUE_COUNT rows, for preview and command. */
export async function planLearnerRows(
  rows: NumberedRecord<ImportedLearner>[],
  context: PlanningContext,
): Promise<{ rows: PreviewRow<ImportedLearner>[]; errors: RowError[] }> {
  const userIds = context.users.map(({ id }) => id);
  const enrolments =
    userIds.length > 0
      ? await context.reader.listDocuments(buildEnrolmentsByLearnerQuery(userIds))
      : [];
  const identityNumbers = rows.flatMap(({ record }) => record.identityNumber ?? []);
  const identities =
    identityNumbers.length > 0
      ? await context.reader.listDocuments(buildIdentitiesByNumberQuery(identityNumbers))
      : [];
  return mapRows(rows, (row) => ({
    ...row,
    action: getRowAction(row.record, { enrolments, identities }, context),
  }));
}
