import { sampleDocumentTypes } from '@/demo/sampleData/documents';
import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { createId } from '@/domain/common/random';
import { createTestServer, testRandom, type TestServer } from '../testServer';
import { uploadTestFile } from './media';

/** Holds three required document types and an optional one, with no uploads. */
export async function createServerWithDocumentTypes() {
  const server = await createTestServer();
  for (const documentType of Object.values(sampleDocumentTypes)) {
    await server.runCommand(sampleUserByRole.admin, 'saveDocumentType', documentType);
  }
  return server;
}

/** The input of uploadDocument, without media, for a medical certificate. */
export function buildDocumentInput(learner = sampleUserByRole.learner) {
  return {
    id: createId(testRandom),
    enrolmentId: getSampleEnrolmentId(learner),
    typeId: sampleDocumentTypes.medicalCertificate.id,
  };
}

/** Returns the id of the new document. */
export async function uploadTestDocument(
  server: TestServer,
  { learner = sampleUserByRole.learner, fileName = 'scan.jpg', ...overrides } = {},
) {
  const media = [await uploadTestFile(server, learner, { name: fileName })];
  const input = { ...buildDocumentInput(learner), media, ...overrides };
  await server.runCommand(learner, 'uploadDocument', input);
  return input.id;
}

export async function addVerifiedDocument(
  server: TestServer,
  expiresOn: string | null,
  overrides = {},
) {
  const documentId = await uploadTestDocument(server, overrides);
  await server.runCommand(sampleUserByRole.admin, 'verifyDocument', { documentId, expiresOn });
  return documentId;
}
