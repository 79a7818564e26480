import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleModules } from '@/demo/sampleData/modules';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { isTransientError } from '@/domain/common/errors';
import { OUTCOMES } from '@/domain/results/types';
import { FaultyConnection } from './FaultyConnection';
import { LEARNERS } from './fixtures';
import type { StepContext } from './StepContext';

const { admin, assessor, mentor } = sampleUserByRole;
const COMMENT = 'Checked in the workshop';

/** Acts like a user who presses Retry after each transient error, which keeps the commandId. */
async function sendDecision({ model, requestFaults, server }: StepContext, user, name, input) {
  const { id: workId } = model.addWork({ user });
  const request = { commandId: workId, name, input: { ...input, workId } };
  const connection = new FaultyConnection();
  connection.pendingFaults = [...requestFaults];
  const sendWithRetry = () =>
    connection
      .sendRequest(() => server.getEndpoints(user.id).execute(request))
      .catch((error) => (isTransientError(error) ? sendWithRetry() : Promise.reject(error)));
  await sendWithRetry();
}

async function signLogEntries(context: StepContext) {
  const { pickOption, server } = context;
  const entries = await server.listDocuments('logEntries', ['status', '==', 'pending']);
  if (entries.length > 0) {
    const name = pickOption(['approveLogEntries', 'rejectLogEntries']);
    const entryIds = [pickOption(entries).id, pickOption(entries).id];
    await sendDecision(context, mentor, name, { entryIds, reason: COMMENT });
  }
}

async function assessEvidence(context: StepContext) {
  const { pickOption, server } = context;
  const evidence = pickOption(
    await server.listDocuments('evidence', ['status', '==', 'submitted']),
  );
  if (evidence) {
    const input = { evidenceId: evidence.id, outcome: pickOption(OUTCOMES), comment: COMMENT };
    await sendDecision(context, assessor, 'assessEvidence', input);
  }
}

async function reviewDocument(context: StepContext) {
  const { pickOption, server } = context;
  const document = pickOption(
    await server.listDocuments('learnerDocuments', ['status', '==', 'uploaded']),
  );
  if (document) {
    const input = { documentId: document.id, expiresOn: '2027-06-30', note: COMMENT };
    await sendDecision(context, admin, pickOption(['verifyDocument', 'rejectDocument']), input);
  }
}

async function recordResult(context: StepContext) {
  const { pickOption, server } = context;
  const enrolmentId = getSampleEnrolmentId(pickOption(LEARNERS));
  const moduleId = pickOption([sampleModules.brakeSystems.id, sampleModules.tools.id]);
  const attempts = await server.listDocuments(
    'moduleResults',
    ['enrolmentId', '==', enrolmentId],
    ['moduleId', '==', moduleId],
  );
  await sendDecision(context, assessor, 'recordModuleResult', {
    enrolmentId,
    moduleId,
    attemptNumber: attempts.length + 1,
    outcome: pickOption(OUTCOMES),
    comment: COMMENT,
  });
}

/** The staff commands that need a connection. */
export const DECISIONS = { signLogEntries, assessEvidence, reviewDocument, recordResult };
