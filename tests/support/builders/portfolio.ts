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

/** Submits evidence with one photo for Brake systems, and returns the command's input. */
export async function submitEvidence(server, overrides = {}, learner = sampleUserByRole.learner) {
  const id = overrides.id ?? createId(testRandom);
  const input = {
    id,
    itemId: id,
    enrolmentId: getSampleEnrolmentId(learner),
    moduleId: sampleModules.brakeSystems.id,
    task: 'Replace brake pads',
    title: 'Front pad replacement',
    description: 'Fitted new pads.',
    ownWorkDeclared: true,
    media: overrides.media ?? (await uploadPhotos(server, 1, learner)),
    ...overrides,
  };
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
