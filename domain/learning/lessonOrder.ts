import type { LessonReference, Module } from './types';

/** A published lesson with its index in its module. */
export interface LessonPosition {
  lesson: LessonReference;
  lessonIndex: number;
  module: Module;
}

export function listLessonIds(modules: readonly Module[]): string[] {
  return modules.flatMap((module) => module.publishedLessons.map((lesson) => lesson.id));
}

/** In study order: by module, then by lesson. */
export function listLessonPositions(modules: readonly Module[]): LessonPosition[] {
  return modules.flatMap((module) =>
    module.publishedLessons.map((lesson, lessonIndex) => ({ lesson, lessonIndex, module })),
  );
}

/**
 * Returns the first incomplete lesson after the one completed last, wrapping around to skipped
 * lessons; undefined when all are complete. completedLessonIds is in order of completion.
 */
export function findLessonToContinue(
  modules: readonly Module[],
  completedLessonIds: ReadonlySet<string>,
): LessonPosition | undefined {
  const positions = listLessonPositions(modules);
  const indexByLessonId = new Map(positions.map(({ lesson }, index) => [lesson.id, index]));
  const startIndex =
    [...completedLessonIds].flatMap((id) => indexByLessonId.get(id) ?? []).at(-1) ?? 0;
  return [...positions.slice(startIndex), ...positions.slice(0, startIndex)].find(
    ({ lesson }) => !completedLessonIds.has(lesson.id),
  );
}
