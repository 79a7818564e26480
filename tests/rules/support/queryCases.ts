import { existsSync, readdirSync } from 'node:fs';
import { restrictQueryToProvider } from '@/domain/database/query';
import { ROLES } from '@/domain/people/types';
import { PROVIDER_ID } from './rulesEnvironment';

/** In these cases each user's id equals their role, and every other id is ID. */
export const ID = 'id';
const DATE = '2027-01-08';
const TIMESTAMP = '2027-01-08T07:00:00.000Z';
const ENROLMENT = { id: ID, learnerId: 'learner' };
const PERIOD = { fromDate: DATE, toDate: DATE };
const SEARCH_TEXTS = ['', 'thandi'];

const SERVER = [];
const ADMIN = ['admin'];
const COHORT_STAFF = ['facilitator', 'admin'];
const CONTENT_STAFF = ['facilitator', 'assessor', 'admin'];
const ASSESSMENT_READERS = ['learner', 'assessor', 'admin'];

/** Returns an object for each combination of the listed values. */
function combineValues(valuesByField) {
  return Object.entries(valuesByField).reduce(
    (objects, [field, values]) =>
      objects.flatMap((object) => values.map((value) => ({ ...object, [field]: value }))),
    [{}],
  );
}

function createViewerCases(roles) {
  return roles.map((role) => [[role], ID, { id: role, role }]);
}

const REGISTER_EXPORT_CASES = [
  [['facilitator'], { cohortId: ID, facilitatorId: 'facilitator', ...PERIOD }],
  [ADMIN, { cohortId: ID, facilitatorId: null, ...PERIOD }],
];

const SCHEDULE_CASES = [
  [['learner', 'admin'], { cohortId: ID }, DATE],
  [['facilitator'], { facilitatorId: 'facilitator' }, DATE],
];

/** One case for each shape of query that a builder returns: `[roles that send it, ...arguments]`. */
export const CASES_BY_BUILDER_NAME = {
  buildActiveAdminsQuery: [[SERVER]],
  buildActiveEnrolmentsQuery: [[ADMIN]],
  buildActiveStaffQuery: [[ADMIN]],
  buildAttemptsQuery: [
    [ASSESSMENT_READERS, { learnerId: 'learner', enrolmentId: ID, moduleId: ID }],
  ],
  buildAttendanceHistoryQuery: createViewerCases(['learner', ...COHORT_STAFF]),
  buildAttendanceWeeksQuery: [[COHORT_STAFF, ID, DATE]],
  buildAuditLogQuery: combineValues({
    person: [null, { id: ID }],
    entity: [null, 'users'],
    period: [null, PERIOD],
  }).map((filter) => [ADMIN, filter]),
  buildChainQuery: [[ADMIN]],
  buildCohortEnrolmentsQuery: combineValues({
    cohortId: [ID],
    status: [null, 'active'],
    searchText: SEARCH_TEXTS,
  }).map((filter) => [ADMIN, filter]),
  buildCohortLearnersQuery: SEARCH_TEXTS.map((searchText) => [COHORT_STAFF, ID, searchText]),
  buildCohortMarksQuery: [[ADMIN, ID]],
  buildCohortsQuery: [[ADMIN]],
  buildCohortSummariesQuery: [[ADMIN, ID]],
  buildDocumentQueueQuery: [[ADMIN]],
  buildDocumentsOfTypeQuery: [[SERVER, ID]],
  buildDocumentTypesQuery: [[['learner', 'admin']]],
  buildEnrolmentEvidenceQuery: [[ASSESSMENT_READERS, ENROLMENT]],
  buildEnrolmentsByLearnerQuery: [[SERVER, [ID]]],
  buildEnrolmentSearchQuery: SEARCH_TEXTS.flatMap((searchText) => [
    [['assessor'], null, searchText],
    [['assessor'], 'active', searchText],
  ]),
  buildEvidenceQueueQuery: [[['assessor']]],
  buildEvidenceVersionsQuery: [[ASSESSMENT_READERS, { itemId: ID, learnerId: 'learner' }]],
  buildExpiredUploadsQuery: [[SERVER, TIMESTAMP]],
  buildExpiringDocumentsQuery: [[SERVER, DATE, DATE]],
  buildFacilitatorCohortSessionsQuery: [[SERVER, 'facilitator', ID]],
  buildFacilitatorWeekQuery: [[['facilitator'], 'facilitator', DATE]],
  buildFutureSessionsQuery: [
    [SERVER, 'facilitatorId', 'facilitator', TIMESTAMP],
    [SERVER, 'cohortId', ID, TIMESTAMP],
  ],
  buildIdentitiesByNumberQuery: [[SERVER, ['0101015009083']]],
  buildIdentitiesQuery: [[ADMIN, [ID]]],
  buildIncompleteAccountsQuery: [[ADMIN]],
  buildLaterSeriesSessionsQuery: [[SERVER, ID, TIMESTAMP]],
  buildLearnerEnrolmentsQuery: [[['learner', 'admin'], 'learner']],
  buildLearnersAtRiskQuery: [[ADMIN], [COHORT_STAFF, ID]],
  buildLearnerStatementsQuery: [[ASSESSMENT_READERS, 'learner']],
  buildLessonProgressQuery: [[SERVER, ID]],
  buildLogEntriesOnDateQuery: [[['learner'], 'learner', DATE]],
  buildLogEntriesQuery: [[['learner', 'admin'], ENROLMENT]],
  buildMentorEnrolmentsQuery: [[ADMIN, 'mentor']],
  buildMentorshipsQuery: [[['mentor', 'admin'], 'mentor']],
  buildMentorsToReassignQuery: [[ADMIN]],
  buildModuleEvidenceQuery: [[ASSESSMENT_READERS, ENROLMENT, ID]],
  buildModuleLessonsQuery: [[COHORT_STAFF, ID]],
  buildModuleRecordsQuery: [[SERVER, 'evidence', ID]],
  buildNewNotificationsQuery: ROLES.map((role) => [[role], role, TIMESTAMP]),
  buildNextSessionsQuery: [[['learner'], ID, TIMESTAMP]],
  buildNotificationsQuery: ROLES.map((role) => [[role], role]),
  buildOverdueRegistersQuery: [
    [ADMIN, DATE],
    [['facilitator'], DATE, 'facilitator'],
  ],
  buildPastSessionsQuery: SCHEDULE_CASES,
  buildPendingEntriesQuery: [[['mentor', 'admin'], 'mentor']],
  buildPendingEventsQuery: [[SERVER]],
  buildPendingMentorshipEntriesQuery: [[ADMIN, 'mentor', ID]],
  buildPeopleQuery: combineValues({
    role: [undefined, 'mentor'],
    active: [undefined, true],
    searchText: SEARCH_TEXTS,
  }).map((filter) => [ADMIN, filter]),
  buildPortfolioQuery: [null, 'submitted'].map((status) => [['learner'], ENROLMENT, status]),
  buildProgrammeCohortsQuery: [[ADMIN, ID]],
  buildProgrammeModulesQuery: [[CONTENT_STAFF, ID]],
  buildProgrammesQuery: [[CONTENT_STAFF, { archived: false }]],
  buildPublishedModulesQuery: [[['learner'], ID]],
  buildRegisterMarksQuery: REGISTER_EXPORT_CASES,
  buildRegisterQuery: createViewerCases(['learner', ...COHORT_STAFF]),
  buildRegisterSessionsQuery: REGISTER_EXPORT_CASES,
  buildRejectedLogEntriesQuery: [[['learner'], ENROLMENT]],
  buildRosterQuery: [[COHORT_STAFF, ID]],
  buildScheduleQuery: SCHEDULE_CASES,
  buildSessionsOnDateQuery: [[SERVER, DATE]],
  buildSignedEntriesQuery: combineValues({
    mentorId: ['mentor'],
    statuses: [['approved', 'rejected']],
    enrolmentId: [undefined, ID],
  }).map((filter) => [['mentor'], filter]),
  buildStatementSearchQuery: SEARCH_TEXTS.map((searchText) => [['assessor'], searchText]),
  buildUnattachedUploadsQuery: [[SERVER, 'learner']],
  buildUnreadNotificationsQuery: ROLES.map((role) => [[role], role]),
  buildUserByEmailQuery: [[SERVER, 'thandi@example.org']],
  buildUsersByEmailQuery: [[SERVER, ['thandi@example.org']]],
  buildVerifyCodeQuery: [[SERVER, ID]],
};

/** The server runs these without the providerId filter. */
const CROSS_PROVIDER_BUILDER_NAMES = ['buildExpiredUploadsQuery', 'buildVerifyCodeQuery'];

/** Every exported `build…Query` function of every `domain/AREA/queries.ts`. */
export const BUILDER_BY_NAME = Object.fromEntries(
  readdirSync('domain')
    .filter((area) => existsSync(`domain/${area}/queries.ts`))
    .flatMap((area) => Object.entries(jest.requireActual(`@/domain/${area}/queries`)))
    .filter(([name]) => /^build\w+Query$/.test(name)),
);

/** Returns each case with its query as Firestore receives it. */
export function listQueryCases(builderName) {
  return CASES_BY_BUILDER_NAME[builderName].map(([roles, ...builderArguments]) => {
    const query = BUILDER_BY_NAME[builderName](...builderArguments);
    const isCrossProvider = CROSS_PROVIDER_BUILDER_NAMES.includes(builderName);
    return { roles, query: isCrossProvider ? query : restrictQueryToProvider(query, PROVIDER_ID) };
  });
}
