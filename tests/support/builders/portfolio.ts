import { getSampleEnrolmentId } from '@/demo/sampleData/enrolments';
import { sampleModules } from '@/demo/sampleData/modules';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { createId } from '@/domain/common/random';
import { testRandom } from '../testServer';
import { uploadTestFile } from './media';

export function uploadPhotos(server, photoCount, owner = sampleUserByRole.learner) {
  return Promise.all(
    Array.from({ length: photoCount }, () => uploadTestFile(server, owner, { name: 'photo.jpg' })),
  );
}

/** fields must include enrolmentId and media. */
export function buildEvidenceInput({ id = createId(testRandom), ...fields }) {
  return {
    id,
    itemId: id,
    moduleId: sampleModules.brakeSystems.id,
    task: 'Replace brake pads',
    title: 'Front pad replacement',
    description: 'Fitted new pads.',
    ownWorkDeclared: true,
    ...fields,
  };
}

/** Submits evidence with one photo for Brake systems, and returns the command's input. */
export async function submitEvidence(server, overrides = {}, learner = sampleUserByRole.learner) {
  const input = buildEvidenceInput({
    enrolmentId: getSampleEnrolmentId(learner),
    media: overrides.media ?? (await uploadPhotos(server, 1, learner)),
    ...overrides,
  });
  await server.runCommand(learner, 'submitEvidence', input);
  return input;
}

export function acceptEvidence(server, evidence, assessor = sampleUserByRole.assessor) {
  return server.runCommand(assessor, 'assessEvidence', {
    evidenceId: evidence.id,
    outcome: 'competent',
    comment: '',
  });
}

export function returnEvidence(server, evidence, comment = 'Show the torque setting.') {
  return server.runCommand(sampleUserByRole.assessor, 'assessEvidence', {
    evidenceId: evidence.id,
    outcome: 'not_yet_competent',
    comment,
  });
}

export async function addSecondAssessor(server) {
  const assessor = { ...sampleUserByRole.assessor, id: 'zanele', fullName: 'Zanele Dube' };
  await server.setDocument('users', assessor);
  return assessor;
}
