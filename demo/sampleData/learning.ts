import { createLessonProgressWrite } from '@/domain/learning/createLessonProgressWrite';
import type { Module } from '@/domain/learning/types';
import type { User } from '@/domain/people/types';
import { createSampleEnrolment } from './enrolments';
import { engineLessons, foundationLessons, workplaceLessons } from './lessons/knowledgeLessons';
import {
  brakeLessons,
  coolingLessons,
  electricalLessons,
  toolLessons,
} from './lessons/practicalLessons';
import type { SampleLesson } from './lessons/SampleLesson';
import { createSampleUploads } from './media';
import { sampleModules } from './modules';
import { SAMPLE_COHORT_AGE_DAYS } from './provider';
import {
  createCommandStep,
  createOwnerWriteStep,
  getTimestampBefore,
  type SampleStep,
} from './steps';
import { sampleLearners, sampleUserByRole } from './users';

const DAYS_BETWEEN_LESSONS = 14;

/** completedCount is the number of lessons that the demo's learner has completed. */
const MODULE_OUTLINES = [
  { module: sampleModules.workplaceFundamentals, lessons: workplaceLessons, completedCount: 3 },
  { module: sampleModules.foundationalConcepts, lessons: foundationLessons, completedCount: 2 },
  { module: sampleModules.engineSystems, lessons: engineLessons, completedCount: 3 },
  { module: sampleModules.tools, lessons: toolLessons, completedCount: 2 },
  { module: sampleModules.coolingSystems, lessons: coolingLessons, completedCount: 2 },
  { module: sampleModules.brakeSystems, lessons: brakeLessons, completedCount: 3 },
  { module: sampleModules.electricalSystems, lessons: electricalLessons, completedCount: 0 },
];

export function getSampleLessonId(module: Module, lessonIndex: number): string {
  return `lesson-${module.moduleCode}-${lessonIndex + 1}`;
}

function createLessonSteps(
  module: Module,
  lesson: SampleLesson,
  id: string,
  now: Date,
): SampleStep[] {
  const { title, body, isDraft, hasAttachments } = lesson;
  const author = sampleUserByRole.facilitator;
  const at = getTimestampBefore(now, SAMPLE_COHORT_AGE_DAYS, '10:00');
  const { step, media } = createSampleUploads(
    at,
    author,
    id,
    hasAttachments ? ['checklist', 'brakeDisc'] : [],
  );
  const status = isDraft ? 'draft' : 'published';
  return [
    step,
    createCommandStep(at, author, 'saveLesson', {
      id,
      moduleId: module.id,
      title,
      body,
      status,
      media,
    }),
  ];
}

function createCompletionSteps(learner: User, lessonIds: string[], now: Date): SampleStep[] {
  const enrolment = createSampleEnrolment(learner, now);
  return lessonIds.map((lessonId, index) => {
    const at = getTimestampBefore(now, (lessonIds.length - index) * DAYS_BETWEEN_LESSONS, '19:30');
    return createOwnerWriteStep(at, createLessonProgressWrite(enrolment, lessonId, new Date(at)));
  });
}

export function createLearningSteps(now: Date): SampleStep[] {
  const authoringSteps = MODULE_OUTLINES.flatMap(({ module, lessons }) =>
    lessons.flatMap((lesson, index) =>
      createLessonSteps(module, lesson, getSampleLessonId(module, index), now),
    ),
  );
  const completedLessonIds = MODULE_OUTLINES.flatMap(({ module, completedCount }) =>
    Array.from({ length: completedCount }, (_, index) => getSampleLessonId(module, index)),
  );
  // Each further learner is one lesson behind the previous one.
  const completionSteps = Object.values(sampleLearners).flatMap((learner, index) =>
    createCompletionSteps(
      learner,
      completedLessonIds.slice(0, completedLessonIds.length - index),
      now,
    ),
  );
  return [...authoringSteps, ...completionSteps];
}
