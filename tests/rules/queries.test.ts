import { getDocsFromServer } from 'firebase/firestore';
import { ROLES } from '@/domain/people/types';
import { toFirestoreQuery } from '@/services/database/toFirestoreQuery';
import { CASES_BY_BUILDER_NAME, ID, listQueryCases } from './support/queryCases';
import {
  buildUser,
  connectAs,
  isAllowed,
  setUpRulesEnvironment,
  storeDocuments,
} from './support/rulesEnvironment';

const appQueries = Object.keys(CASES_BY_BUILDER_NAME).flatMap((builderName) =>
  listQueryCases(builderName).flatMap(({ roles, query }) =>
    roles.map((role) => [builderName, role, query]),
  ),
);

const clientByRole = {};

setUpRulesEnvironment();

beforeAll(async () => {
  for (const role of ROLES) {
    const user = buildUser(role, role, { programmeIds: [ID], cohortIds: [ID] });
    await storeDocuments([['users', user]]);
    clientByRole[role] = connectAs(user);
  }
});

describe('the security rules', () => {
  it.each(appQueries)('allow %s for role %s', async (_, role, query) => {
    const firestoreQuery = toFirestoreQuery(clientByRole[role], query);
    expect(await isAllowed(getDocsFromServer(firestoreQuery))).toBe(true);
  });
});
