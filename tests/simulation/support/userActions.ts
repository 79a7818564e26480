import { createHash } from 'node:crypto';
import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleModules } from '@/demo/sampleData/modules';
import { ATTENDANCE_STATUSES } from '@/domain/attendance/types';
import { createId } from '@/domain/common/random';
import { createLessonProgressWrite } from '@/domain/learning/createLessonProgressWrite';
import { buildLogEntriesQuery } from '@/domain/logbook/queries';
import { CHUNK_BYTES } from '@/domain/media/limits';
import { createPagedOptions } from '@/services/cache/queryOptions';
import { buildLogEntry } from '@/tests/support/builders/logbook';
import { DATES, LEARNERS, SESSION_IDS } from './fixtures';
import type { SignedInContext } from './StepContext';

const START_HOURS = [10, 11, 13, 15, 17, 19];
// Hashing dominates the run time, so few files span two chunks.
const FILE_SIZES = [...Array.from({ length: 30 }, (_, index) => 100 + index), CHUNK_BYTES + 1];

function getEnrolment({ user }: SignedInContext) {
  return { id: getSampleEnrolmentId(user), providerId: user.providerId, learnerId: user.id };
}

function listFailedItems({ session }: SignedInContext) {
  return session.syncQueue.getValue().filter((item) => item.status === 'failed');
}

/** The server's schemas drop the workId that this adds to operation. */
async function enqueueWork(
  context: SignedInContext,
  { entityKind, entityId, operation, isStored },
) {
  const { model, phone, session, user } = context;
  const work = model.addWork({ user, phone, entityKey: `${entityKind}/${entityId}`, isStored });
  const field = operation.type === 'ownerWrite' ? 'write' : 'input';
  await session.syncQueue.enqueue({
    entityKind,
    entityId,
    label: work.id,
    operation: { ...operation, [field]: { ...operation[field], workId: work.id } },
  });
  work.isAcknowledged = true;
}

async function importFile({ phone, pickOption, session }: SignedInContext, name: string) {
  const { filePicker, fileSystem } = phone.device;
  const pickedFile = filePicker.createPickedFile({ name, sizeBytes: pickOption(FILE_SIZES) });
  const bytes = await fileSystem.readUri(pickedFile.uri);
  return {
    file: await session.media.localFiles.importFile(pickedFile),
    sha256: createHash('sha256').update(bytes).digest('hex'),
  };
}

function submitLogEntry(context: SignedInContext, id = createId(context.server.random)) {
  const { pickOption, server } = context;
  const startHour = pickOption(START_HOURS);
  const input = buildLogEntry({
    id,
    enrolmentId: getEnrolment(context).id,
    date: pickOption(DATES),
    startTime: `${startHour}:00`,
    endTime: `${startHour + 2}:00`,
    breakMinutes: pickOption([0, 15, 40]),
    moduleId: pickOption([null, sampleModules.routineServices.id]),
    task: createId(server.random),
  });
  return enqueueWork(context, {
    entityKind: 'logEntry',
    entityId: id,
    operation: { type: 'command', name: 'submitLogEntry', input },
    isStored: async () =>
      (await server.database.getDocument('logEntries', id))?.task === input.task,
  });
}

async function correctLogEntry(context: SignedInContext) {
  const rejectedEntries = await context.server.listDocuments(
    'logEntries',
    ['learnerId', '==', context.user.id],
    ['status', '==', 'rejected'],
  );
  const failedItems = listFailedItems(context).filter((item) => item.entityKind === 'logEntry');
  const entryIds = [
    ...rejectedEntries.map((entry) => entry.id),
    ...failedItems.map((item) => item.entityId),
  ];
  return submitLogEntry(context, context.pickOption(entryIds));
}

function completeLesson(context: SignedInContext) {
  const lessonId = context.pickOption(['lesson-1', 'lesson-2', 'lesson-3']);
  const write = createLessonProgressWrite(getEnrolment(context), lessonId, new Date());
  return enqueueWork(context, {
    entityKind: 'lessonProgress',
    entityId: write.id,
    operation: { type: 'ownerWrite', write },
    isStored: async () =>
      (await context.server.database.getDocument('lessonProgress', write.id)) !== null,
  });
}

/** Resubmits a returned item when there is one. */
async function submitEvidence(context: SignedInContext) {
  const { pickOption, server, user } = context;
  const { file, sha256 } = await importFile(context, 'clip.mp4');
  const returnedVersions = await server.listDocuments(
    'evidence',
    ['learnerId', '==', user.id],
    ['status', '==', 'not_yet_competent'],
    ['isLatestVersion', '==', true],
  );
  const id = createId(server.random);
  const input = {
    id,
    itemId: pickOption(returnedVersions)?.itemId ?? id,
    enrolmentId: getEnrolment(context).id,
    moduleId: sampleModules.brakeSystems.id,
    task: pickOption(sampleModules.brakeSystems.tasks),
    title: 'Front brakes',
    description: 'Serviced the front brakes.',
    ownWorkDeclared: true,
  };
  return enqueueWork(context, {
    entityKind: 'evidence',
    entityId: id,
    operation: { type: 'upload', name: 'submitEvidence', input, files: [file], uploadsByPath: {} },
    isStored: async () =>
      (await server.database.getDocument('evidence', id))?.media[0].sha256 === sha256,
  });
}

async function uploadDocument(context: SignedInContext) {
  const { pickOption, server } = context;
  const { file, sha256 } = await importFile(context, 'scan.pdf');
  const id = createId(server.random);
  const input = {
    id,
    enrolmentId: getEnrolment(context).id,
    typeId: pickOption(['identity', 'medical']),
  };
  return enqueueWork(context, {
    entityKind: 'document',
    entityId: input.typeId,
    operation: { type: 'upload', name: 'uploadDocument', input, files: [file], uploadsByPath: {} },
    isStored: async () =>
      (await server.database.getDocument('learnerDocuments', id))?.file.sha256 === sha256,
  });
}

async function saveDraft(context: SignedInContext) {
  const { model, phone, session, user } = context;
  const { file } = await importFile(context, 'scan.pdf');
  const work = model.addWork({ user, phone });
  await session.drafts.saveDraft('evidence', { id: work.id, file });
  work.isAcknowledged = true;
}

function openLogbook(context: SignedInContext) {
  const { queryClient, reader } = context.session;
  const query = buildLogEntriesQuery(getEnrolment(context));
  return queryClient.prefetchInfiniteQuery(createPagedOptions(reader, query));
}

/** A register is stored when its marks stand, or when the audit log holds it as a conflict. */
async function sendRegister(context: SignedInContext, name: string) {
  const { pickOption, server } = context;
  const sessionId = pickOption(SESSION_IDS);
  const readStatuses = async () => {
    const records = await server.listDocuments('attendanceRecords', ['sessionId', '==', sessionId]);
    return new Map(records.map((record) => [record.enrolmentId, record.status]));
  };
  const previousStatuses = await readStatuses();
  const marks = LEARNERS.map(getSampleEnrolmentId).map((enrolmentId) => ({
    enrolmentId,
    status: pickOption(ATTENDANCE_STATUSES),
    previousStatus: previousStatuses.get(enrolmentId) ?? null,
  }));
  return enqueueWork(context, {
    entityKind: 'register',
    entityId: sessionId,
    operation: { type: 'command', name, input: { sessionId, marks, reason: 'Marked in error' } },
    async isStored() {
      const statuses = await readStatuses();
      const conflicts = await server.listDocuments(
        'pendingAuditEvents',
        ['action', '==', 'attendance.register_conflict'],
        ['entityId', '==', sessionId],
        ['at', '==', new Date().toISOString()],
      );
      return (
        conflicts.length > 0 ||
        marks.every((mark) => statuses.get(mark.enrolmentId) === mark.status)
      );
    },
  });
}

function retryFailedItem(context: SignedInContext) {
  const item = context.pickOption(listFailedItems(context));
  return item && context.session.syncQueue.retryFailedItem(item.id);
}

async function discardItem({ model, pickOption, session }: SignedInContext) {
  const item = pickOption(session.syncQueue.getValue());
  if (item) {
    model.workById.get(item.label).isDiscarded = true;
    await session.syncQueue.discardItem(item.id);
  }
}

/** What a signed-in user can do, online or offline. */
export const ACTIONS_BY_ROLE = {
  learner: {
    submitLogEntry,
    correctLogEntry,
    completeLesson,
    submitEvidence,
    uploadDocument,
    saveDraft,
    openLogbook,
    retryFailedItem,
    discardItem,
  },
  facilitator: {
    submitRegister: (context) => sendRegister(context, 'submitRegister'),
    editRegister: (context) => sendRegister(context, 'editRegister'),
    retryFailedItem,
    discardItem,
  },
};
