import { sampleDocumentTypes } from '@/demo/sampleData/documents';
import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleCohort, sampleProgramme } from '@/demo/sampleData/provider';
import { sampleUserByRole, secondSampleMentor } from '@/demo/sampleData/users';
import { commands } from '@/domain/commands/registry';
import { uploadTestDocument } from '@/tests/support/builders/documents';
import { buildNewEnrolment } from '@/tests/support/builders/enrolments';
import { buildModuleInput, saveLesson } from '@/tests/support/builders/learning';
import { submitTestEntry } from '@/tests/support/builders/logbook';
import { buildUserUpdate, inviteTestUser } from '@/tests/support/builders/people';
import { submitEvidence } from '@/tests/support/builders/portfolio';
import { addTestCohort, buildProgrammeInput } from '@/tests/support/builders/programmes';
import { issueTestStatement, recordTestResult } from '@/tests/support/builders/results';
import {
  buildSessionDetails,
  scheduleSession,
  SESSION_ID,
  submitMarks,
} from '@/tests/support/builders/schedule';

const { assessor, learner, mentor } = sampleUserByRole;
/** The id of each record that a step creates. */
const id = 'example';
const date = '2027-01-08';
const reason = 'Entered by mistake';
const enrolmentId = getSampleEnrolmentId(learner);
const programmeId = sampleProgramme.id;
const sessionId = SESSION_ID;
const typeId = sampleDocumentTypes.medicalCertificate.id;
const userId = assessor.id;
const importedLearner = {
  fullName: 'Zanele Dube',
  email: 'zanele@example.org',
  identityNumber: null,
  startDate: null,
};

/** Returns a step that sends a command as the sample user of its last role. */
function createStep(name, input) {
  return (server) => server.runCommand(sampleUserByRole[commands[name].roles.at(-1)], name, input);
}

const addCohort = (server) => addTestCohort(server, { id });
const addDocument = (server) => uploadTestDocument(server, { id });
const addDocumentType = createStep('saveDocumentType', sampleDocumentTypes.medicalCertificate);
const addEntry = (server) => submitTestEntry(server, { id });
const addEvidence = (server) => submitEvidence(server, { id });
const addLesson = (server) => saveLesson(server, { id });
const addModule = createStep('saveModule', buildModuleInput({ id }));
const addProgramme = createStep('saveProgramme', buildProgrammeInput({ id }));
const addStatement = (server) => issueTestStatement(server, { id });
const completeEnrolment = createStep('changeEnrolmentStatus', {
  enrolmentId,
  date,
  reason,
  status: 'completed',
});
const deactivateAssessor = createStep('deactivateUser', { userId, reason });

/** Steps that take the test server. The last step sends the named command, which succeeds. */
export const STEPS_BY_COMMAND_NAME = {
  approveLogEntries: [addEntry, createStep('approveLogEntries', { entryIds: [id] })],
  assessEvidence: [
    addEvidence,
    createStep('assessEvidence', { evidenceId: id, outcome: 'competent', comment: '' }),
  ],
  cancelSession: [
    scheduleSession,
    createStep('cancelSession', { sessionId, scope: 'single', reason }),
  ],
  changeEnrolmentCohort: [
    addCohort,
    createStep('changeEnrolmentCohort', { enrolmentId, date, reason, cohortId: id }),
  ],
  changeEnrolmentStatus: [completeEnrolment],
  createSessions: [scheduleSession],
  deactivateUser: [deactivateAssessor],
  deleteCohort: [addCohort, createStep('deleteCohort', { cohortId: id })],
  deleteDocumentType: [addDocumentType, createStep('deleteDocumentType', { typeId })],
  deleteLesson: [addLesson, createStep('deleteLesson', { lessonId: id })],
  deleteLogEntry: [
    addEntry,
    createStep('rejectLogEntries', { entryIds: [id], reason }),
    createStep('deleteLogEntry', { entryId: id }),
  ],
  deleteModule: [addModule, createStep('deleteModule', { moduleId: id })],
  deleteProgramme: [addProgramme, createStep('deleteProgramme', { programmeId: id })],
  dismissRegisterConflict: [scheduleSession, createStep('dismissRegisterConflict', { sessionId })],
  editRegister: [
    scheduleSession,
    submitMarks,
    createStep('editRegister', {
      sessionId,
      marks: [{ enrolmentId, status: 'late', previousStatus: 'present' }],
      reason,
    }),
  ],
  enrolLearner: [
    completeEnrolment,
    createStep('enrolLearner', { learnerId: learner.id, enrolment: buildNewEnrolment() }),
  ],
  importLearners: [
    createStep('importLearners', {
      intake: { cohortId: sampleCohort.id, startDate: date, endDate: '2029-12-14' },
      rows: [{ rowNumber: 2, record: importedLearner }],
    }),
  ],
  importModules: [
    createStep('importModules', {
      programmeId,
      rows: [{ rowNumber: 2, record: buildModuleInput() }],
    }),
  ],
  inviteUser: [inviteTestUser],
  issueStatement: [recordTestResult, addStatement],
  moveLesson: [saveLesson, addLesson, createStep('moveLesson', { lessonId: id, direction: 'up' })],
  moveModule: [addModule, createStep('moveModule', { moduleId: id, direction: 'up' })],
  publishDraftModules: [addModule, createStep('publishDraftModules', { programmeId })],
  reactivateUser: [deactivateAssessor, createStep('reactivateUser', { userId })],
  reassignMentor: [
    addEntry,
    createStep('reassignMentor', {
      mentorId: mentor.id,
      newMentorId: secondSampleMentor.id,
      enrolmentIds: [enrolmentId],
    }),
  ],
  recordModuleResult: [recordTestResult],
  reissueStatement: [
    recordTestResult,
    addStatement,
    createStep('reissueStatement', {
      id: 'reissued',
      previewedAttemptCount: 1,
      replacedStatementId: id,
    }),
  ],
  rejectDocument: [
    addDocumentType,
    addDocument,
    createStep('rejectDocument', { documentId: id, note: reason }),
  ],
  rejectLogEntries: [addEntry, createStep('rejectLogEntries', { entryIds: [id], reason })],
  resendInvitation: [createStep('resendInvitation', { userId: learner.id })],
  resetMfa: [createStep('resetMfa', { userId })],
  retryAccountSetup: [
    (server) => server.updateDocument('users', userId, { accountStatus: 'sync_pending' }),
    createStep('retryAccountSetup', { userIds: [userId] }),
  ],
  revokeStatement: [
    recordTestResult,
    addStatement,
    createStep('revokeStatement', { statementId: id, reason }),
  ],
  saveCohort: [addCohort],
  saveDocumentType: [addDocumentType],
  saveLesson: [addLesson],
  saveModule: [addModule],
  saveProgramme: [addProgramme],
  setDocumentTypeArchived: [
    addDocumentType,
    createStep('setDocumentTypeArchived', { typeId, archived: true }),
  ],
  setLessonStatus: [addLesson, createStep('setLessonStatus', { lessonId: id, status: 'draft' })],
  setModuleArchived: [addModule, createStep('setModuleArchived', { moduleId: id, archived: true })],
  setModuleStatus: [
    addModule,
    createStep('setModuleStatus', { moduleId: id, status: 'published' }),
  ],
  setProgrammeArchived: [createStep('setProgrammeArchived', { programmeId, archived: true })],
  setUserRole: [createStep('setUserRole', { userId, role: 'mentor' })],
  submitEvidence: [addEvidence],
  submitLogEntry: [addEntry],
  submitRegister: [scheduleSession, submitMarks],
  updateEnrolment: [createStep('updateEnrolment', { enrolmentId, enrolment: buildNewEnrolment() })],
  updateProvider: [createStep('updateProvider', { name: 'Karoo Skills', accreditationNo: '07-1' })],
  updateSession: [
    scheduleSession,
    createStep('updateSession', {
      sessionId,
      scope: 'single',
      details: buildSessionDetails({ venue: 'Workshop 1' }),
    }),
  ],
  updateUser: [createStep('updateUser', buildUserUpdate(learner, { fullName: 'Thandi Dube' }))],
  uploadDocument: [addDocumentType, addDocument],
  verifyDocument: [
    addDocumentType,
    addDocument,
    createStep('verifyDocument', { documentId: id, expiresOn: '2027-12-31' }),
  ],
};
