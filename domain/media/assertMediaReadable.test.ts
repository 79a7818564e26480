import { sampleProgramme } from '@/demo/sampleData/provider';
import { sampleLearners, sampleUserByRole } from '@/demo/sampleData/users';
import { ROLES } from '@/domain/people/types';
import { uploadTestFile } from '@/tests/support/builders/media';
import { createTestServer } from '@/tests/support/testServer';
import { assertMediaReadable } from './assertMediaReadable';

/** Returns the roles whose sample user can read an upload that none of them owns. */
async function listReaderRoles(purpose, lessonFields = {}) {
  const server = await createTestServer();
  const { key } = await uploadTestFile(server, sampleLearners.riaan);
  await server.updateDocument('mediaUploads', key, { purpose, recordId: purpose && 'record' });
  await server.setDocument('lessons', {
    id: 'record',
    providerId: sampleProgramme.providerId,
    programmeId: sampleProgramme.id,
    status: 'published',
    moduleStatus: 'published',
    ...lessonFields,
  });
  const results = await Promise.allSettled(
    ROLES.map((role) => assertMediaReadable(key, sampleUserByRole[role], server.database)),
  );
  return ROLES.filter((_, index) => results[index].status === 'fulfilled');
}

it.each([
  [null, []],
  ['evidence', ['assessor', 'admin']],
  ['document', ['admin']],
  ['attachment', ['learner', 'facilitator', 'assessor', 'admin']],
])('grants an upload with purpose %s to %j', async (purpose, expectedRoles) => {
  expect(await listReaderRoles(purpose)).toEqual(expectedRoles);
});

it.each([{ status: 'draft' }, { moduleStatus: 'draft' }, { programmeId: 'other' }])(
  'denies learners the attachment of a lesson with %j',
  async (lessonFields) => {
    expect(await listReaderRoles('attachment', lessonFields)).toEqual([
      'facilitator',
      'assessor',
      'admin',
    ]);
  },
);
