import { createSampleEnrolment } from '@/demo/sampleData/enrolments';
import { sampleModules } from '@/demo/sampleData/modules';
import { sampleProgramme } from '@/demo/sampleData/provider';
import { sampleUserByRole } from '@/demo/sampleData/users';
import { createId } from '@/domain/common/random';
import { createLessonProgressWrite } from '@/domain/learning/createLessonProgressWrite';
import { NOW, testRandom } from '../testServer';

export function buildModuleInput(overrides = {}) {
  return {
    id: createId(testRandom),
    programmeId: sampleProgramme.id,
    moduleCode: 'PM-11',
    title: 'Steering systems',
    kind: 'practical',
    credits: 6,
    tasks: [],
    ...overrides,
  };
}

/** Saves a published lesson in Brake systems, and returns the command's input. */
export async function saveLesson(server, overrides = {}, author = sampleUserByRole.facilitator) {
  const input = {
    id: createId(testRandom),
    moduleId: sampleModules.brakeSystems.id,
    title: 'Inspecting pads',
    body: 'Measure the lining.',
    status: 'published',
    media: [],
    ...overrides,
  };
  await server.runCommand(author, 'saveLesson', input);
  return input;
}

export function completeLesson(server, lesson) {
  const enrolment = createSampleEnrolment(sampleUserByRole.learner, NOW);
  return server.applyOwnerWrite(createLessonProgressWrite(enrolment, lesson.id, NOW), NOW);
}
