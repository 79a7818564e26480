import { findLessonToContinue } from './lessonOrder';

const modules = [
  { publishedLessons: [{ id: 'a1' }, { id: 'a2' }] },
  { publishedLessons: [] },
  { publishedLessons: [{ id: 'b1' }, { id: 'b2' }] },
];

describe('findLessonToContinue', () => {
  it.each([
    ['the first lesson when none is complete', [], 'a1'],
    ['the lesson after the one completed last', ['a1', 'b1'], 'b2'],
    ['the first lesson of the next module that has lessons', ['a1', 'a2'], 'b1'],
    ['a skipped lesson after the final lesson', ['a1', 'b1', 'b2'], 'a2'],
    ['the successor of the last completed lesson that is still published', ['b1', 'removed'], 'b2'],
    ['undefined when all are complete', ['a1', 'a2', 'b1', 'b2'], undefined],
  ])('returns %s', (_, completedLessonIds, expectedId) => {
    expect(findLessonToContinue(modules, new Set(completedLessonIds))?.lesson.id).toBe(expectedId);
  });
});
